import type { ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "@/theme/colors";
import { RADII } from "@/theme/metrics";
import { createStylesHook, useColors } from "@/theme/theme";

interface ProgressBarProps {
	label: string;
	/** From 0 to 1. */
	fraction: number;
	tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = "accent" }: ProgressBarProps): ReactNode {
	const styles = useStyles();
	const percent = Math.round(fraction * 100);
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={styles.track}
		>
			<View style={[styles.fill, { width: `${percent}%`, backgroundColor: useColors()[tone] }]} />
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	track: { height: 5, borderRadius: RADII.pill, backgroundColor: colors.outline },
	fill: { height: "100%", borderRadius: RADII.pill },
}));
