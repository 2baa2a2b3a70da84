import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { AlertText, StatusText } from "@/components/ui/announced-text";

const { announceForAccessibility, announceForAccessibilityWithOptions } = AccessibilityInfo;

test("AlertText is announced when it appears", () => {
	render(<AlertText>The disk is full.</AlertText>);

	expect(announceForAccessibility).toHaveBeenCalledWith("The disk is full.");
});

test("StatusText is not announced when it appears", () => {
	render(<StatusText>{2} matches</StatusText>);

	expect(announceForAccessibilityWithOptions).not.toHaveBeenCalled();
});

test("StatusText is announced on iOS when it changes", () => {
	render(<StatusText>{2} matches</StatusText>);

	screen.rerender(<StatusText>{3} matches</StatusText>);

	expect(announceForAccessibilityWithOptions).toHaveBeenCalledWith("3 matches", { queue: true });
});
