import Equal from "lucide-react-native/icons/equal";
import Type from "lucide-react-native/icons/type";
import UnfoldVertical from "lucide-react-native/icons/unfold-vertical";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { Chip } from "@/components/ui/chip";
import { DiffText } from "@/components/ui/diff-text";
import { formatCount } from "@/components/ui/format";
import { VirtualList } from "@/components/ui/scrolling";
import { EmptyState, ErrorState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAbortableTask } from "@/hooks/use-abortable-task";
import { compareWithDocument } from "@/src/actions/versions";
import type { Body } from "@/src/documents/body";
import type { DiffSegment } from "@/src/documents/text-diff";
import type {
	CollapsedBlocks,
	ComparedBlock,
	ComparisonRow,
} from "@/src/documents/version-comparison";
import { createStylesHook } from "@/theme/theme";
import { ComparisonProgress } from "./comparison-progress";

const LEGEND: DiffSegment[] = [
	{ kind: "equal", text: "From this version to now: " },
	{ kind: "inserted", text: "added" },
	{ kind: "equal", text: " and " },
	{ kind: "deleted", text: "removed" },
];

/** Shows what has changed from `body` to the document as it is now. */
export function ComparisonList({
	documentId,
	body,
}: {
	documentId: string;
	body: Body;
}): ReactNode {
	const vault = useVault();
	const [fraction, setFraction] = useState(0);
	const comparison = useAbortableTask(documentId, (signal) =>
		compareWithDocument(vault, documentId, body, signal, setFraction),
	);
	const [expandedIndexes, setExpandedIndexes] = useState<number[]>([]);
	const { value: rows, failure, restartTask } = comparison;

	if (failure)
		return (
			<ErrorState title="Your page cannot be compared" failure={failure} onRetry={restartTask} />
		);
	if (!rows) return <ComparisonProgress fraction={fraction} />;
	if (rows.length === 0)
		return (
			<EmptyState
				icon={Equal}
				title="No changes"
				message="Your page is the same as this version."
			/>
		);
	return (
		<VirtualList
			data={rows.flatMap<ComparisonRow>((row) =>
				row.kind === "collapsed" && expandedIndexes.includes(row.index) ? row.blocks : row,
			)}
			keyExtractor={({ kind, index }) => `${kind}/${index}`}
			renderItem={({ item }) =>
				item.kind === "collapsed" ? (
					<CollapsedRow
						row={item}
						onExpand={() => setExpandedIndexes([...expandedIndexes, item.index])}
					/>
				) : (
					<BlockRow block={item} />
				)
			}
			windowSize={7}
			ListHeaderComponent={
				rows.some(({ kind }) => kind === "edited") ? (
					<DiffText
						segments={LEGEND}
						aria-label="Changes from this version to now"
						variant="caption"
						color="textSecondary"
					/>
				) : (
					<Banner
						tone="info"
						icon={Type}
						message="The words are the same. Only formatting or layout has changed."
					/>
				)
			}
		/>
	);
}

function CollapsedRow({ row, onExpand }: { row: CollapsedBlocks; onExpand(): void }): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.line}>
			<View style={styles.divider} />
			<Chip
				icon={UnfoldVertical}
				label={formatCount(row.blocks.length, "unchanged paragraph")}
				onPress={onExpand}
			/>
			<View style={styles.divider} />
		</View>
	);
}

function BlockRow({ block: { kind, segments } }: { block: ComparedBlock }): ReactNode {
	const styles = useStyles();
	return (
		<View style={kind === "reformatted" && styles.reformatted}>
			{kind === "reformatted" && (
				<View style={styles.line}>
					<Badge tone="info" icon={Type} label="Formatting changed" />
				</View>
			)}
			<DiffText
				segments={segments}
				variant="prose"
				color={kind === "unchanged" ? "textSecondary" : "text"}
			/>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	line: { flexDirection: "row", alignItems: "center", gap: 8 },
	divider: { flex: 1, height: 1, backgroundColor: colors.outline },
	reformatted: { gap: 4, paddingLeft: 12, borderLeftWidth: 3, borderLeftColor: colors.info },
}));
