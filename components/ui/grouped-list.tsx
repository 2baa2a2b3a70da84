import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";
import { GUTTER, RADII } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";
import { formatNumber } from "./format";
import { VirtualList } from "./scrolling";
import { SectionLabel } from "./section";
import { IsOnCardContext } from "./surface";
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
	const styles = useStyles();
	const items = groups.flatMap((group) => {
		const length = group.rows.length || (group.emptyMessage ? 1 : 0);
		return Array.from({ length }, (_, index) => ({ group, index, isLast: index === length - 1 }));
	});
	return (
		<VirtualList
			data={items}
			keyExtractor={({ group, index }) => `${group.label}/${index}`}
			renderItem={({ item: { group, index, isLast } }) => (
				<>
					{index === 0 && (
						<View style={styles.label}>
							<SectionLabel label={`${group.label} · ${formatNumber(group.rows.length)}`} />
						</View>
					)}
					<View style={[styles.row, index === 0 && styles.first, isLast && styles.last]}>
						{index > 0 && <Divider />}
						<IsOnCardContext value>
							{group.rows[index] ?? (
								<Text variant="callout" color="textSecondary" style={styles.empty}>
									{group.emptyMessage}
								</Text>
							)}
						</IsOnCardContext>
					</View>
				</>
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

const useStyles = createStylesHook((colors) => ({
	content: { gap: 0, paddingTop: 12 },
	header: { gap: 10 },
	label: { paddingTop: 12, paddingBottom: 8 },
	row: { paddingHorizontal: GUTTER, backgroundColor: colors.surface },
	first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
	last: {
		borderBottomLeftRadius: RADII.card,
		borderBottomRightRadius: RADII.card,
		marginBottom: 8,
	},
	empty: { paddingVertical: GUTTER },
	footnote: { paddingHorizontal: 6, paddingTop: 4 },
}));
