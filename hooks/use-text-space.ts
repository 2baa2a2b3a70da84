import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;
const MIN_LARGE_FONT_SCALE = 1.5;

/** True on a small phone or with enlarged text, where labels need the space of decorative icons. */
export function useIsNarrow(): boolean {
	const { width, fontScale } = useWindowDimensions();
	return width / fontScale < MIN_REGULAR_WIDTH;
}

/** True at accessibility text sizes, where two labels do not fit side by side. */
export function useIsLargeText(): boolean {
	return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
