import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/theme/colors";
import { RADII } from "@/theme/metrics";
import { Icon } from "./icon";
import { useSurfaceColor } from "./surface";
import { Text } from "./text";

interface BadgeProps {
	label: string;
	tone?: Tone;
	icon?: LucideIcon;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
	const color = tone ?? "textSecondary";
	return (
		<View style={[styles.badge, { backgroundColor: useSurfaceColor(tone) }]}>
			{icon && <Icon icon={icon} size={13} color={color} />}
			<Text variant="badge" color={color} numberOfLines={1} style={styles.label}>
				{label}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	badge: {
		flexDirection: "row",
		alignItems: "center",
		flexShrink: 1,
		gap: 5,
		paddingHorizontal: 9,
		paddingVertical: 4,
		borderRadius: RADII.pill,
	},
	label: { flexShrink: 1, fontVariant: ["tabular-nums"] },
});
