import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, RADII } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";
import { FONTS } from "@/theme/typography";

interface SidebarItemProps {
	label: string;
	icon: LucideIcon;
	role?: "button" | "tab";
	isSelected?: boolean;
	isRecording?: boolean;
	onPress(): void;
}

export function SidebarItem({
	label,
	icon,
	role = "button",
	isSelected,
	isRecording,
	onPress,
}: SidebarItemProps): ReactNode {
	const styles = useStyles();
	const isTab = role === "tab";
	const details = [label, isSelected && !isTab && "open", isRecording && "recording"];
	return (
		<Touchable
			role={role}
			aria-label={details.filter(Boolean).join(", ")}
			aria-selected={isTab ? isSelected : undefined}
			onPress={onPress}
			style={[styles.item, isSelected && styles.selected]}
		>
			<Icon icon={icon} size={19} color={isSelected ? "text" : "textSecondary"} />
			<Text variant="callout" numberOfLines={2} maxFontSizeMultiplier={1.6} style={styles.label}>
				{label}
			</Text>
			{isRecording && <View style={styles.recordingDot} />}
		</Touchable>
	);
}

const useStyles = createStylesHook((colors) => ({
	item: {
		minHeight: MIN_TOUCH_SIZE,
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		paddingHorizontal: 13,
		paddingVertical: 6,
		borderRadius: MIN_TOUCH_SIZE / 2,
	},
	selected: { backgroundColor: colors.surfaceRaised },
	label: { flex: 1, minWidth: 0, fontFamily: FONTS.medium },
	recordingDot: { width: 9, height: 9, borderRadius: RADII.pill, backgroundColor: colors.error },
}));
