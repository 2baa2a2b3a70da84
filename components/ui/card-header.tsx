import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "@/hooks/use-text-space";
import type { Tone } from "@/theme/colors";
import { IconTile } from "./icon-tile";
import { Text } from "./text";

interface CardHeaderProps {
	icon: LucideIcon;
	tone?: Tone;
	title: string;
	titleVariant?: "headline" | "rowTitle";
	subtitle: string;
	/** A badge or a chip. With large text, it goes below the titles. */
	accessory?: ReactNode;
	/** An icon or an icon button, which stays at the end of the row. */
	trailing?: ReactNode;
}

/** The first row of a `Card`. With large text, the titles also take the width of the icon. */
export function CardHeader({
	icon,
	tone,
	title,
	titleVariant = "headline",
	subtitle,
	accessory,
	trailing,
}: CardHeaderProps): ReactNode {
	const isLargeText = useIsLargeText();
	return (
		<View style={styles.row}>
			{!isLargeText && <IconTile icon={icon} tone={tone} />}
			<View style={styles.titles}>
				<Text variant={titleVariant} numberOfLines={isLargeText ? 3 : 2}>
					{title}
				</Text>
				<Text variant="caption" color="textSecondary">
					{subtitle}
				</Text>
				{isLargeText && accessory && <View style={styles.accessoryLine}>{accessory}</View>}
			</View>
			{!isLargeText && accessory}
			{trailing}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 12 },
	titles: { flex: 1, gap: 1 },
	accessoryLine: { flexDirection: "row", marginTop: 6 },
});
