import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, RADII } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";

interface ToolPillProps {
	icon: LucideIcon;
	label: string;
	isPrimary: boolean;
	isDisabled: boolean;
	isLabelHidden?: boolean;
	onPress(): void;
}

/** A button of the bottom bar that shows its label. */
export function ToolPill({
	icon,
	label,
	isPrimary,
	isDisabled,
	isLabelHidden,
	onPress,
}: ToolPillProps): ReactNode {
	const styles = useStyles();
	const color = isPrimary ? "onPrimary" : "text";
	return (
		<Touchable
			aria-label={label}
			disabled={isDisabled}
			onPress={onPress}
			style={[styles.pill, isPrimary && styles.primary, isLabelHidden && styles.round]}
		>
			<Icon icon={icon} size={19} color={color} />
			{!isLabelHidden && (
				<Text variant={isPrimary ? "button" : "rowTitle"} color={color} maxFontSizeMultiplier={1.2}>
					{label}
				</Text>
			)}
		</Touchable>
	);
}

const useStyles = createStylesHook((colors) => ({
	pill: {
		minHeight: MIN_TOUCH_SIZE,
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
		paddingHorizontal: 10,
		borderRadius: RADII.pill,
	},
	primary: { paddingHorizontal: 16, backgroundColor: colors.primary },
	round: { width: MIN_TOUCH_SIZE, justifyContent: "center", paddingHorizontal: 0 },
}));
