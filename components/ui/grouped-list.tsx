import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { GUTTER } from "@/theme/metrics";
import { CardSegment } from "./card-segment";
import { formatNumber } from "./format";
import { VirtualList } from "./scrolling";
import { SectionLabel } from "./section";
import { Text } from "./text";

interface RowGroup {
	readonly label: string;
	readonly rows: readonly ReactElement[];
	/** Shown in place of the rows if there are none. Without it, an empty group is omitted. */
	readonly emptyMessage?: string;
}

interface GroupedListProps {
	groups: readonly RowGroup[];
	header: ReactNode;
	footnote: string;
}

/** Looks like a `ListGroup` under a counted label for each group, but is virtualized. */
export function GroupedList({ groups, header, footnote }: GroupedListProps): ReactNode {
	const items = groups.flatMap((group) => {
		const length = group.rows.length || (group.emptyMessage ? 1 : 0);
		return Array.from({ length }, (_, index) => ({ group, index, isLast: index === length - 1 }));
	});
	return (
		<VirtualList
			data={items}
			keyExtractor={({ group, index }) => `${group.label}/${index}`}
			renderItem={({ item: { group, index, isLast } }) => (
				<View style={isLast && styles.lastItem}>
					{index === 0 && (
						<View style={styles.label}>
							<SectionLabel label={`${group.label} · ${formatNumber(group.rows.length)}`} />
						</View>
					)}
					<CardSegment isFirst={index === 0} isLast={isLast}>
						{index > 0 && <Divider />}
						{group.rows[index] ?? (
							<Text variant="callout" color="textSecondary" style={styles.empty}>
								{group.emptyMessage}
							</Text>
						)}
					</CardSegment>
				</View>
			)}
			ListHeaderComponent={<View style={styles.header}>{header}</View>}
			ListFooterComponent={
				<Text variant="caption" color="textSecondary" style={styles.footnote}>
					{footnote}
				</Text>
			}
			contentContainerStyle={styles.content}
		/>
	);
}

const styles = StyleSheet.create({
	content: { gap: 0, paddingTop: 12 },
	header: { gap: 10 },
	label: { paddingTop: 12, paddingBottom: 8 },
	lastItem: { paddingBottom: 8 },
	empty: { paddingVertical: GUTTER },
	footnote: { paddingHorizontal: 6, paddingTop: 4 },
});
