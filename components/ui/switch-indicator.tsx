import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { RADII } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";

const THUMB_TRAVEL = 20;

/** The picture of a switch. The row around it is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
	const styles = useStyles();
	const thumbStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
	}));
	return (
		<View style={[styles.track, isOn && styles.trackOn]}>
			<Animated.View style={[styles.thumb, thumbStyle]} />
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	track: { width: 50, padding: 2, borderRadius: RADII.pill, backgroundColor: colors.switchOff },
	trackOn: { backgroundColor: colors.switchOn },
	thumb: { width: 26, height: 26, borderRadius: RADII.pill, backgroundColor: colors.switchThumb },
}));
