import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/theme/colors";

interface ModelSummaryProps {
	icon: LucideIcon;
	tone?: Tone;
	title: string;
	subtitle: string;
	trailing?: ReactNode;
}

/** The first line of a card about a model. */
export function ModelSummary({
	icon,
	tone,
	title,
	subtitle,
	trailing,
}: ModelSummaryProps): ReactNode {
	return (
		<View style={styles.row}>
			<IconTile icon={icon} tone={tone} />
			<View style={styles.titles}>
				<Text variant="headline" numberOfLines={3}>
					{title}
				</Text>
				<Text variant="caption" color="textSecondary">
					{subtitle}
				</Text>
			</View>
			{trailing}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 12 },
	titles: { flex: 1, gap: 1 },
});
