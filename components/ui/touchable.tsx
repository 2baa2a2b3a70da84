import type { ReactNode } from "react";
import {
	Pressable,
	type PressableProps,
	type StyleProp,
	StyleSheet,
	type ViewStyle,
} from "react-native";

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
	style?: StyleProp<ViewStyle>;
	onPress?(): void;
}

/** The base of every control. It dims while pressed. */
export function Touchable({
	style,
	role = "button",
	onPress,
	...props
}: TouchableProps): ReactNode {
	return (
		<Pressable
			{...props}
			role={role}
			onPress={() => onPress?.()}
			style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
		/>
	);
}

const styles = StyleSheet.create({
	pressed: { opacity: 0.6 },
	disabled: { opacity: 0.38 },
});
