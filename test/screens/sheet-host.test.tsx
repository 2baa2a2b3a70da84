import { renderAsync, screen } from "@testing-library/react-native";
import { Platform, Text } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { Sheet } from "@/components/ui/sheet";
import { SheetHost } from "@/components/ui/sheet-host";

function createScreen(...openTitles) {
	return (
		<SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
			<SheetHost>
				<Text role="heading">Screen</Text>
				{["Menu", "Confirmation"].map((title) => (
					<Sheet
						key={title}
						title={title}
						isOpen={openTitles.includes(title)}
						onClose={jest.fn()}
					/>
				))}
			</SheetHost>
		</SafeAreaInsetsContext>
	);
}

beforeAll(() => {
	jest.replaceProperty(Platform, "OS", "android");
});

test("a sheet hides the screen from TalkBack", async () => {
	await renderAsync(createScreen("Menu"));

	expect(screen.getByRole("heading")).toHaveTextContent("Menu");
});

test("a sheet hides the sheet below it from TalkBack", async () => {
	await renderAsync(createScreen("Menu"));

	await screen.rerenderAsync(createScreen("Menu", "Confirmation"));

	expect(screen.getByRole("heading")).toHaveTextContent("Confirmation");
});

test("closing the last sheet returns the screen to TalkBack", async () => {
	await renderAsync(createScreen("Menu"));

	await screen.rerenderAsync(createScreen());

	expect(screen.getByRole("heading")).toHaveTextContent("Screen");
});
