import { fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { useState } from "react";
import { TextInput } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { Sheet } from "@/components/ui/sheet";
import { SheetHost } from "@/components/ui/sheet-host";

function NoteForm({ initialText }) {
	const [text, setText] = useState(initialText);
	return <TextInput aria-label="Note" value={text} onChangeText={setText} />;
}

function createScreen({ isOpen, initialText }) {
	return (
		<SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
			<SheetHost>
				<Sheet title="Edit" isOpen={isOpen} onClose={jest.fn()}>
					<NoteForm initialText={initialText} />
				</Sheet>
			</SheetHost>
		</SafeAreaInsetsContext>
	);
}

test("a sheet that reopens during its closing animation starts with a new form", async () => {
	await renderAsync(createScreen({ isOpen: true, initialText: "First note" }));
	fireEvent.changeText(screen.getByLabelText("Note"), "Discarded edit");

	await screen.rerenderAsync(createScreen({ isOpen: false, initialText: "First note" }));
	await screen.rerenderAsync(createScreen({ isOpen: true, initialText: "Second note" }));

	expect(screen.getByLabelText("Note")).toHaveDisplayValue("Second note");
});
