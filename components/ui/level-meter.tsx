import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { formatDuration } from "@/src/documents/timestamps";
import type { ColorName } from "@/theme/colors";
import { MAX_CONTENT_WIDTH } from "@/theme/metrics";
import { useColors } from "@/theme/theme";
import { Text } from "./text";

const SAMPLE_INTERVAL_MS = 100;
const HEIGHT = 32;
const BAR_WIDTH = 3;
const BAR_SPACING = 7;
const MAX_BAR_COUNT = Math.floor(MAX_CONTENT_WIDTH / BAR_SPACING);

interface LevelMeterProps {
	input: { getLevel(): number; getDurationMs(): number };
	color: ColorName;
	isActive: boolean;
}

/** The duration so far, and the recent input levels with the newest on the right. */
export function LevelMeter({ input, color, isActive }: LevelMeterProps): ReactNode {
	const colors = useColors();
	const [width, setWidth] = useState(0);
	const [levels, setLevels] = useState<number[]>([]);
	const [durationMs, setDurationMs] = useState(() => input.getDurationMs());

	useEffect(() => {
		if (!isActive) return;
		const timerId = setInterval(() => {
			const level = input.getLevel();
			setLevels((previousLevels) => [level, ...previousLevels].slice(0, MAX_BAR_COUNT));
			setDurationMs(input.getDurationMs());
		}, SAMPLE_INTERVAL_MS);
		return () => clearInterval(timerId);
	}, [input, isActive]);

	return (
		<>
			<Text role="timer" variant="caption" color="textSecondary" style={styles.duration}>
				{formatDuration(durationMs)}
			</Text>
			<View
				aria-hidden
				style={styles.bars}
				onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
			>
				<Svg width="100%" height={HEIGHT}>
					<Path
						d={createBarPath(levels, width)}
						stroke={isActive ? colors[color] : colors.switchOff}
						strokeWidth={BAR_WIDTH}
						strokeLinecap="round"
					/>
				</Svg>
			</View>
		</>
	);
}

/** `levels` starts with the newest level. */
function createBarPath(levels: number[], width: number): string {
	return Array.from({ length: Math.floor(width / BAR_SPACING) }, (_, index) => {
		// Squaring flattens background noise, which the logarithmic level exaggerates.
		const length = Math.max(1, (levels[index] ?? 0) ** 2 * (HEIGHT - BAR_WIDTH));
		return `M${width - (index + 0.5) * BAR_SPACING} ${(HEIGHT - length) / 2}v${length}`;
	}).join("");
}

const styles = StyleSheet.create({
	duration: { marginStart: 8, fontVariant: ["tabular-nums"] },
	bars: { flex: 1 },
});
