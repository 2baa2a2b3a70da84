import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { SwipeRow } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";
import type { Source } from "@/src/stores/schemas/source";
import { describeSource } from "./source-labels";
import { useSourceActions } from "./use-source-actions";

export function SourceRow({ source }: { source: Source }): ReactNode {
	const { menuItems, sheets } = useSourceActions(source);
	return (
		<>
			<SwipeRow
				title={source.title}
				actions={menuItems}
				onPress={() => router.push(`/sources/${source.id}`)}
			>
				<Card style={styles.card}>
					<ListRow
						leading={<IconTile icon={FileText} />}
						title={source.title}
						description={describeSource(source)}
						trailing={<Icon icon={ChevronRight} size={18} color="textSecondary" />}
					/>
					{source.summary !== "" && (
						<Text variant="callout" color="textSecondary" numberOfLines={2} style={styles.summary}>
							{source.summary}
						</Text>
					)}
				</Card>
			</SwipeRow>
			{sheets}
		</>
	);
}

const styles = StyleSheet.create({
	card: { gap: 0, paddingVertical: 5 },
	summary: { marginBottom: 11 },
});
