import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Card } from "@/components/ui/card";
import { DiffText } from "@/components/ui/diff-text";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import type { DiffSegment } from "@/src/documents/text-diff";
import { PANEL_WIDTH } from "@/theme/metrics";

/** In points at normal text size. Narrower columns would break words, so they are stacked. */
const MIN_SIDE_BY_SIDE_WIDTH = 290;

interface DiffCardProps {
	label: string;
	segments: readonly DiffSegment[];
	footnote?: string;
}

export function DiffCard({ label, segments, footnote }: DiffCardProps): ReactNode {
	return (
		<Section label={label} footnote={footnote}>
			<Card style={styles.card}>
				{segments.some(({ text }) => text) ? (
					<DiffText segments={segments} variant="excerpt" />
				) : (
					<Text variant="callout" color="textSecondary">
						No text
					</Text>
				)}
			</Card>
		</Section>
	);
}

export function SideBySideDiff({ segments }: Pick<DiffCardProps, "segments">): ReactNode {
	const { width, fontScale } = useWindowDimensions();
	const screenWidth = useIsWideLayout() ? PANEL_WIDTH : width;
	const isSideBySide = screenWidth / fontScale >= MIN_SIDE_BY_SIDE_WIDTH;
	return (
		<View style={isSideBySide ? styles.columns : styles.stack}>
			<View style={isSideBySide && styles.column}>
				<DiffCard label="Your page" segments={segments.filter(({ kind }) => kind !== "inserted")} />
			</View>
			<View style={isSideBySide && styles.column}>
				<DiffCard label="Branch" segments={segments.filter(({ kind }) => kind !== "deleted")} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	card: { paddingHorizontal: 14 },
	columns: { flexDirection: "row", gap: 8 },
	column: { flex: 1 },
	stack: { gap: 20 },
});
