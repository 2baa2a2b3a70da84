import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useShowToast } from "@/contexts/toast-context";
import type { ColorName } from "@/theme/colors";
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII } from "@/theme/metrics";
import { useColors } from "@/theme/theme";
import { Icon } from "./icon";
import { useSurfaceColor } from "./surface";
import { Touchable } from "./touchable";

interface IconButtonProps {
	icon: LucideIcon;
	/** Read by screen readers and shown on long press. */
	label: string;
	onPress(): void;
	variant?: "plain" | "secondary" | "primary";
	color?: ColorName;
	/** Makes the button a toggle. */
	isChecked?: boolean;
	isDisabled?: boolean;
}

export function IconButton({
	icon,
	label,
	onPress,
	variant = "plain",
	color = "text",
	isChecked,
	isDisabled,
}: IconButtonProps): ReactNode {
	const showToast = useShowToast();
	const colors = useColors();
	const surfaceColor = useSurfaceColor();
	const isInverted = variant === "primary" || isChecked;
	return (
		<Touchable
			role={isChecked === undefined ? "button" : "switch"}
			aria-label={label}
			aria-checked={isChecked}
			disabled={isDisabled}
			onPress={onPress}
			onLongPress={() => showToast({ message: label })}
			style={[
				styles.button,
				variant === "primary" && styles.large,
				variant === "secondary" && { backgroundColor: surfaceColor },
				isInverted && { backgroundColor: colors.primary },
			]}
		>
			<Icon icon={icon} size={22} color={isInverted ? "onPrimary" : color} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		width: MIN_TOUCH_SIZE,
		height: MIN_TOUCH_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.pill,
	},
	large: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
});
