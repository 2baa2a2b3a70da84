import { useWindowDimensions } from "react-native";
import { MIN_WIDE_LAYOUT_WIDTH } from "@/theme/metrics";

export function useIsWideLayout(): boolean {
	return useWindowDimensions().width >= MIN_WIDE_LAYOUT_WIDTH;
}
