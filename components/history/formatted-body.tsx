import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { View } from "react-native";
import { VirtualList } from "@/components/ui/scrolling";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useVault } from "@/contexts/vault-context";
import { useAbortableTask } from "@/hooks/use-abortable-task";
import { type Body, createBodyFromText } from "@/src/documents/body";
import {
	type LayoutBlock,
	layOutBody,
	type TableRowLayout,
	type TextLayout,
} from "@/src/documents/version-layout";
import { createTimeSlicer } from "@/src/services/time-slicing";
import { createStylesHook } from "@/theme/theme";
import { FONTS } from "@/theme/typography";
import { FormattedRuns } from "./formatted-runs";

const LIST_INDENT = 28;
const BLOCK_SPACING = 14;
const BLANK_BODY = createBodyFromText("");

/** A read-only body, laid out once per mount. Each footnote follows the paragraph that refers to it. */
export function FormattedBody({ body }: { body: Body }): ReactNode {
	const styles = useStyles();
	const { clock } = useVault().services;
	const { value: blocks, failure } = useAbortableTask("layout", (signal) =>
		layOutBody(body, createTimeSlicer(clock, signal)),
	);

	if (body.eq(BLANK_BODY))
		return <EmptyState icon={FileText} title="A blank page" message="This version has no text." />;
	if (failure) return <ErrorState title="This version cannot be shown" failure={failure} />;
	if (!blocks) return <LoadingState />;
	return (
		<VirtualList
			data={blocks}
			keyExtractor={({ id }) => String(id)}
			renderItem={({ item }) => <Block block={item} />}
			windowSize={7}
			contentContainerStyle={styles.documentBody}
		/>
	);
}

function Block({ block, isInCell }: { block: LayoutBlock; isInCell?: boolean }): ReactNode {
	const styles = useStyles();
	const { content, listDepth, listMarker, isQuoted } = block;
	return (
		<View style={[styles.row, isQuoted && styles.quotation]}>
			{listDepth > 0 && (
				<Text
					variant={isInCell ? "excerpt" : "prose"}
					style={[styles.marker, { minWidth: listDepth * LIST_INDENT }]}
				>
					{listMarker}
				</Text>
			)}
			<View style={styles.content}>
				{content.type === "text" && (
					<TextBlock text={content} isQuoted={isQuoted} isInCell={isInCell} />
				)}
				{content.type === "tableRow" && <TableRow row={content} />}
				{content.type === "rule" && <View style={styles.rule} />}
			</View>
		</View>
	);
}

interface TextBlockProps {
	text: TextLayout;
	isQuoted: boolean;
	isInCell?: boolean;
}

function TextBlock({ text, isQuoted, isInCell }: TextBlockProps): ReactNode {
	const styles = useStyles();
	const { runs, footnotes, headingLevel, isRightToLeft } = text;
	const isHeading = headingLevel !== undefined;
	return (
		<View style={styles.textBlock}>
			<Text
				role={isHeading ? "heading" : undefined}
				aria-level={headingLevel}
				variant={isInCell ? "excerpt" : "prose"}
				style={[
					isQuoted && styles.quotedText,
					isHeading && styles.heading,
					headingLevel === 1 && styles.heading1,
					headingLevel === 2 && styles.heading2,
					isRightToLeft && styles.rightToLeft,
				]}
			>
				{runs.length > 0 ? <FormattedRuns runs={runs} /> : " "}
			</Text>
			{footnotes.map((footnote) => (
				<Text key={footnote.number} variant="excerpt" color="textSecondary">
					{footnote.number}. <FormattedRuns runs={footnote.runs} />
				</Text>
			))}
		</View>
	);
}

function TableRow({ row }: { row: TableRowLayout }): ReactNode {
	const styles = useStyles();
	return (
		<View style={[styles.row, styles.tableRow, row.isLast && styles.lastTableRow]}>
			{row.cells.map(({ id, isHeader, columnSpan, blocks }) => (
				<View key={id} style={[styles.cell, isHeader && styles.headerCell, { flex: columnSpan }]}>
					{blocks.map((block) => (
						<Block key={block.id} block={block} isInCell />
					))}
				</View>
			))}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	documentBody: { gap: 0, paddingHorizontal: 22, paddingTop: 8 },
	row: { flexDirection: "row" },
	content: { flex: 1 },
	textBlock: { gap: 6, paddingVertical: BLOCK_SPACING / 2 },
	marker: { paddingTop: BLOCK_SPACING / 2, paddingRight: 8, textAlign: "right" },
	quotation: { paddingLeft: 14, borderLeftWidth: 3, borderLeftColor: colors.outline },
	quotedText: { fontFamily: FONTS.serifItalic },
	heading: { fontFamily: FONTS.serifSemibold },
	heading1: { fontSize: 27, lineHeight: 34 },
	heading2: { fontSize: 21, lineHeight: 29 },
	rightToLeft: { writingDirection: "rtl", textAlign: "right" },
	rule: { height: 1, marginVertical: BLOCK_SPACING, backgroundColor: colors.outline },
	tableRow: { borderTopWidth: 1, borderLeftWidth: 1, borderColor: colors.outline },
	lastTableRow: { marginBottom: BLOCK_SPACING / 2, borderBottomWidth: 1 },
	cell: { paddingHorizontal: 8, borderRightWidth: 1, borderColor: colors.outline },
	headerCell: { backgroundColor: colors.surface },
}));
