import type { PropsWithChildren, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import type { Tone } from "@/theme/colors";
import { GUTTER, RADII } from "@/theme/metrics";
import { IsOnCardContext, useSurfaceColor } from "./surface";
import { Touchable } from "./touchable";

interface CardProps extends PropsWithChildren {
	tone?: Tone;
	style?: StyleProp<ViewStyle>;
	/** A pressable card must not contain other controls, which a screen reader could not reach. */
	onPress?(): void;
	onLongPress?(): void;
}

export function Card({ tone, style, onPress, onLongPress, children }: CardProps): ReactNode {
	const cardStyle = [styles.card, { backgroundColor: useSurfaceColor(tone) }, style];
	const content = <IsOnCardContext value={true}>{children}</IsOnCardContext>;
	if (!onPress) return <View style={cardStyle}>{content}</View>;
	return (
		<Touchable style={cardStyle} onPress={onPress} onLongPress={onLongPress}>
			{content}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	card: { borderRadius: RADII.card, padding: GUTTER, gap: 10 },
});
