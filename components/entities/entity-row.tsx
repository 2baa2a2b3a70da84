import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash from "lucide-react-native/icons/trash";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { Badge } from "@/components/ui/badge";
import { CardSegment } from "@/components/ui/card-segment";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { MatchSpans } from "@/components/ui/match-spans";
import { SectionLabel } from "@/components/ui/section";
import { SwipeRow } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";
import { useIsLargeText, useIsNarrow } from "@/hooks/use-text-space";
import { createExcerpt, findMatches } from "@/src/documents/text-search";
import { type EntityListItem, selectSummary } from "@/src/entities/entity-list";
import type { Entity } from "@/src/stores/schemas/entity";
import { getEntityIcon } from "./entity-icons";

interface EntityRowProps extends EntityListItem {
	query: string;
	onDelete(entity: Entity): void;
}

/** Saving one entity renders the whole list again, which would otherwise render every mounted row. */
export const EntityRow = memo(function EntityRow({
	entity,
	entityType,
	isFirstInGroup,
	isLastInGroup,
	query,
	onDelete,
}: EntityRowProps): ReactNode {
	const summary = selectSummary(entity, entityType, query);
	const isLargeText = useIsLargeText();
	return (
		<>
			{isFirstInGroup && (
				<View style={styles.groupLabel}>
					<SectionLabel label={entityType.pluralLabel} />
				</View>
			)}
			<SwipeRow
				title={entity.name}
				actions={[
					{ label: "Delete", icon: Trash, isDestructive: true, onPress: () => onDelete(entity) },
				]}
				onPress={() => router.push(`/entities/${entity.id}`)}
			>
				<CardSegment isFirst={isFirstInGroup} isLast={isLastInGroup}>
					{!isFirstInGroup && <Divider />}
					<View style={styles.row}>
						{!isLargeText && <IconTile icon={getEntityIcon(entity)} />}
						<View style={styles.labels}>
							<Text variant="rowTitle" numberOfLines={2}>
								<MatchSpans text={entity.name} matches={findMatches(entity.name, query)} />
							</Text>
							{summary !== "" && (
								<Text variant="caption" color="textSecondary" numberOfLines={query ? 3 : 1}>
									<MatchSpans {...createExcerpt(summary, findMatches(summary, query))} />
								</Text>
							)}
						</View>
						<EntityAccessory isProtected={entity.protected} />
					</View>
				</CardSegment>
			</SwipeRow>
		</>
	);
});

function EntityAccessory({ isProtected }: { isProtected: boolean }): ReactNode {
	const isNarrow = useIsNarrow();
	if (!isProtected) return <Icon icon={ChevronRight} size={18} color="textSecondary" />;
	if (!isNarrow) return <Badge label="Protected" tone="success" icon={ShieldCheck} />;
	return (
		<View role="img" aria-label="Protected">
			<IconTile icon={ShieldCheck} tone="success" size="small" />
		</View>
	);
}

const styles = StyleSheet.create({
	groupLabel: { paddingTop: 16, paddingBottom: 8 },
	row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 11 },
	labels: { flex: 1, gap: 1 },
});
