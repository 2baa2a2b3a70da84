import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { StatusText } from "@/components/ui/announced-text";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/theme/colors";

interface SummaryCardProps extends PropsWithChildren {
	icon: LucideIcon;
	tone?: Tone;
	title: string;
	description: string;
}

/** The header of each step of an import. Its children go below the description. */
export function SummaryCard({
	icon,
	tone,
	title,
	description,
	children,
}: SummaryCardProps): ReactNode {
	return (
		<Card style={styles.card}>
			<IconTile icon={icon} tone={tone} />
			<View style={styles.content}>
				<View>
					<Text role="heading" aria-level={2} variant="rowTitle" numberOfLines={3}>
						{title}
					</Text>
					<StatusText variant="caption" color="textSecondary">
						{description}
					</StatusText>
				</View>
				{children}
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", gap: 12 },
	content: { flex: 1, gap: 10 },
});
