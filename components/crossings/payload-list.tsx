import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CardSegment } from "@/components/ui/card-segment";
import { VirtualList } from "@/components/ui/scrolling";
import { Section, SectionLabel } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { splitIntoChunks } from "@/src/documents/text-chunks";
import { GUTTER } from "@/theme/metrics";

/** One native text view cannot lay out megabytes, so a payload is a list of chunks. */
const CHUNK_LENGTH = 2_000;

interface PayloadListProps {
	label: string;
	payload: string;
	header: ReactNode;
}

export function PayloadList({ label, payload, header }: PayloadListProps): ReactNode {
	const chunks = splitIntoChunks(payload, CHUNK_LENGTH);

	function renderChunk(chunk: string, index: number): ReactElement {
		const isFirst = index === 0;
		const isLast = index === chunks.length - 1;
		return (
			<CardSegment isFirst={isFirst} isLast={isLast}>
				<Text variant="code" selectable style={[isFirst && styles.top, isLast && styles.bottom]}>
					{/* The next chunk starts on a new line anyway. */}
					{isLast ? chunk : chunk.replace(/\n$/, "")}
				</Text>
			</CardSegment>
		);
	}

	return (
		<VirtualList
			data={chunks}
			renderItem={({ item, index }) => renderChunk(item, index)}
			initialNumToRender={2}
			contentContainerStyle={styles.list}
			ListHeaderComponent={
				<View style={styles.header}>
					{header}
					<SectionLabel label={label} />
				</View>
			}
			ListEmptyComponent={<Section footnote="It was empty." />}
		/>
	);
}

const styles = StyleSheet.create({
	list: { gap: 0 },
	header: { gap: 20, paddingBottom: 8 },
	top: { paddingTop: GUTTER },
	bottom: { paddingBottom: GUTTER },
});
