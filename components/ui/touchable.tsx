import { type ReactNode, useState } from "react";
import {
	Dimensions,
	type PointerEvent,
	Pressable,
	type PressableProps,
	type StyleProp,
	StyleSheet,
	type ViewStyle,
} from "react-native";
import { HOVER_COLOR } from "@/theme/colors";
import { MIN_WIDE_LAYOUT_WIDTH } from "@/theme/metrics";

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
	style?: StyleProp<ViewStyle>;
	onPress?(): void;
}

/**
 * The base of every control. It dims while pressed, and is tinted under a mouse in a wide window.
 * iOS dispatches no pointer events, and draws its own hover effect for `cursor: "pointer"`.
 */
export function Touchable({
	style,
	role = "button",
	onPress,
	...props
}: TouchableProps): ReactNode {
	const [isHovered, setIsHovered] = useState(false);

	function startHover({ nativeEvent }: PointerEvent): void {
		const isWide = Dimensions.get("window").width >= MIN_WIDE_LAYOUT_WIDTH;
		setIsHovered(isWide && nativeEvent.pointerType === "mouse");
	}

	return (
		<Pressable
			{...props}
			role={role}
			onPress={() => onPress?.()}
			onPointerEnter={startHover}
			onPointerLeave={() => setIsHovered(false)}
			style={({ pressed }) => [
				style,
				pressed && styles.pressed,
				props.disabled ? styles.disabled : [styles.enabled, isHovered && styles.hovered],
			]}
		/>
	);
}

const styles = StyleSheet.create({
	enabled: { cursor: "pointer" },
	// An inset shadow tints any background and follows the control's corner radius.
	hovered: { boxShadow: `inset 0 0 0 999px ${HOVER_COLOR}` },
	pressed: { opacity: 0.6 },
	disabled: { opacity: 0.38 },
});
