import { render, screen } from "@testing-library/react-native";
import { DiffText } from "@/components/ui/diff-text";

test("the label says which words were removed and added", () => {
	const segments = [
		{ kind: "equal", text: "Take" },
		{ kind: "deleted", text: "4" },
		{ kind: "inserted", text: "9" },
	] as const;

	render(<DiffText segments={segments} />);

	expect(screen.getByLabelText("Take (removed: 4) (added: 9)")).toBeOnTheScreen();
});
