import { type ReactNode, useContext, useId } from "react";
import { StyleSheet, View } from "react-native";
import { Defs, RadialGradient, Rect, Stop, Svg } from "react-native-svg";
import { GLOW_COLORS } from "@/theme/colors";
import { ColorSchemeContext } from "@/theme/theme";

const [CORE_COLOR, INNER_COLOR, MIDDLE_COLOR, OUTER_COLOR] = GLOW_COLORS;

/** The dark outer colours fade into black, but would form a visible band on white. */
const STOP_OPACITIES = {
	light: { inner: 0.75, middle: 0.42, outer: 0.1 },
	dark: { inner: 0.85, middle: 0.8, outer: 0.45 },
};

interface GlowProps {
	opacity: number;
	/** The share of the parent's height that the glow covers, from its bottom edge. */
	height: `${number}%`;
}

/** The radial glow behind a screen's content. Render it as the first child. */
export function Glow({ opacity, height }: GlowProps): ReactNode {
	const gradientId = useId();
	const { inner, middle, outer } = STOP_OPACITIES[useContext(ColorSchemeContext)];
	return (
		<View aria-hidden style={[styles.glow, { opacity, height }]}>
			<Svg width="100%" height="100%" viewBox="-30 0 60 88" preserveAspectRatio="none">
				<Defs>
					<RadialGradient id={gradientId} cx={0} cy={100} r={100} gradientUnits="userSpaceOnUse">
						<Stop offset={0.1} stopColor={CORE_COLOR} stopOpacity={0.9} />
						<Stop offset={0.34} stopColor={INNER_COLOR} stopOpacity={inner} />
						<Stop offset={0.54} stopColor={MIDDLE_COLOR} stopOpacity={middle} />
						<Stop offset={0.72} stopColor={OUTER_COLOR} stopOpacity={outer} />
						<Stop offset={1} stopColor={OUTER_COLOR} stopOpacity={0} />
					</RadialGradient>
				</Defs>
				<Rect x={-30} width={60} height={88} fill={`url(#${gradientId})`} />
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create({
	glow: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "none" },
});
