import { type ReactNode, useRef, useState } from "react";
import { type GestureResponderEvent, View } from "react-native";
import { Text } from "@/components/ui/text";
import { formatDuration } from "@/src/documents/timestamps";
import { MIN_TOUCH_SIZE, RADII } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";

const ACCESSIBILITY_STEP_MS = 10_000;
const THUMB_SIZE = 12;
const TRACK_HEIGHT = 4;

interface SeekBarProps {
	positionMs: number;
	durationMs: number;
	markerOffsetsMs: number[];
	onSeek(positionMs: number): void;
}

export function SeekBar({
	positionMs,
	durationMs,
	markerOffsetsMs,
	onSeek,
}: SeekBarProps): ReactNode {
	const styles = useStyles();
	const [width, setWidth] = useState(1);
	const [dragPositionMs, setDragPositionMs] = useState<number>();
	const leftEdgeRef = useRef(0);
	const shownMs = dragPositionMs ?? positionMs;
	const toLength = (offsetMs: number): number => (width * offsetMs) / Math.max(1, durationMs);

	function getTouchPositionMs({ nativeEvent }: GestureResponderEvent): number {
		const fraction = (nativeEvent.pageX - leftEdgeRef.current) / width;
		return durationMs * Math.min(1, Math.max(0, fraction));
	}

	function startDrag(event: GestureResponderEvent): void {
		// On Android, `locationX` is relative to whichever view the touch has moved over.
		leftEdgeRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
		setDragPositionMs(getTouchPositionMs(event));
	}

	function endDrag(event: GestureResponderEvent): void {
		onSeek(getTouchPositionMs(event));
		setDragPositionMs(undefined);
	}

	return (
		<View
			accessible
			role="slider"
			aria-label="Position"
			aria-valuemin={0}
			aria-valuemax={Math.floor(durationMs / 1000)}
			aria-valuenow={Math.floor(shownMs / 1000)}
			aria-valuetext={`${formatDuration(shownMs)} of ${formatDuration(durationMs)}`}
			accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
			onAccessibilityAction={({ nativeEvent: { actionName } }) =>
				onSeek(positionMs + (actionName === "increment" ? 1 : -1) * ACCESSIBILITY_STEP_MS)
			}
			onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
			onStartShouldSetResponder={() => true}
			onResponderGrant={startDrag}
			onResponderMove={(event) => setDragPositionMs(getTouchPositionMs(event))}
			onResponderRelease={endDrag}
			onResponderTerminate={() => setDragPositionMs(undefined)}
			style={styles.bar}
		>
			<View style={styles.track}>
				<View style={[styles.fill, { width: toLength(shownMs) }]} />
				{markerOffsetsMs.map((offsetMs) => (
					<View
						key={offsetMs}
						style={[styles.thumb, styles.marker, { left: toLength(offsetMs) }]}
					/>
				))}
				<View style={[styles.thumb, { left: toLength(shownMs) - THUMB_SIZE / 2 }]} />
			</View>
			<View style={styles.times}>
				<Text variant="caption" style={styles.time}>
					{formatDuration(shownMs)}
				</Text>
				<Text variant="caption" color="textSecondary" style={styles.time}>
					{formatDuration(durationMs)}
				</Text>
			</View>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	bar: {
		flex: 1,
		minHeight: MIN_TOUCH_SIZE,
		justifyContent: "flex-end",
		gap: 7,
		pointerEvents: "box-only",
	},
	track: { height: TRACK_HEIGHT, borderRadius: RADII.pill, backgroundColor: colors.switchOff },
	fill: { height: TRACK_HEIGHT, borderRadius: RADII.pill, backgroundColor: colors.primary },
	thumb: {
		position: "absolute",
		top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
		width: THUMB_SIZE,
		height: THUMB_SIZE,
		borderRadius: RADII.pill,
		backgroundColor: colors.primary,
	},
	marker: { width: 3, backgroundColor: colors.warning },
	times: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
	time: { fontVariant: ["tabular-nums"] },
}));
