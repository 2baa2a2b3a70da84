import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import type { ViewerState } from "@/src/research/pdf-protocol";
import { GUTTER, RADII } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";

const ZOOM_STEP = 1.5;

interface PdfControlsProps {
	viewerState: ViewerState;
	onZoom(factor: number): void;
}

export function PdfControls({ viewerState, onZoom }: PdfControlsProps): ReactNode {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const { pageIndex, pageCount, canZoomIn, canZoomOut } = viewerState;
	return (
		<View style={[styles.controls, { bottom: insets.bottom + GUTTER }]}>
			<IconButton
				icon={ZoomOut}
				label="Zoom out"
				isDisabled={!canZoomOut}
				onPress={() => onZoom(1 / ZOOM_STEP)}
			/>
			<Text variant="label" isCentered style={styles.pageNumber}>
				{`Page ${pageIndex + 1} of ${pageCount}`}
			</Text>
			<IconButton
				icon={ZoomIn}
				label="Zoom in"
				isDisabled={!canZoomIn}
				onPress={() => onZoom(ZOOM_STEP)}
			/>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	controls: {
		position: "absolute",
		alignSelf: "center",
		maxWidth: "90%",
		flexDirection: "row",
		alignItems: "center",
		gap: 4,
		padding: 4,
		borderRadius: RADII.pill,
		borderWidth: 1,
		borderColor: colors.outline,
		backgroundColor: colors.surfaceRaised,
		boxShadow: `0 4px 16px ${colors.shadow}`,
	},
	pageNumber: { flexShrink: 1, fontVariant: ["tabular-nums"] },
}));
