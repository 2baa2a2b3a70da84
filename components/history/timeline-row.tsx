import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { DiffText } from "@/components/ui/diff-text";
import { formatCount, formatNumber, formatTime } from "@/components/ui/format";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useIsLargeText } from "@/hooks/use-text-space";
import type { Version } from "@/src/stores/schemas/version";
import { GUTTER } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";
import { getVersionTitle, VERSION_KINDS } from "./version-kinds";

interface TimelineRowProps {
	version: Version;
	isCurrent: boolean;
	hasConflict: boolean;
	onRestore(): void;
}

export function TimelineRow({
	version,
	isCurrent,
	hasConflict,
	onRestore,
}: TimelineRowProps): ReactNode {
	const styles = useStyles();
	const isLargeText = useIsLargeText();
	const { icon, tone } = VERSION_KINDS[version.kind];

	function openVersion(): void {
		router.push(`/versions/${version.id}`);
	}

	return (
		<View style={styles.row}>
			<View style={styles.track}>
				<IconTile icon={icon} tone={tone} size="small" />
				<View style={styles.connector} />
			</View>
			<Card style={styles.card}>
				<Touchable onPress={openVersion} style={styles.summary}>
					<View style={!isLargeText && styles.titleLine}>
						<Text
							variant="rowTitle"
							numberOfLines={isLargeText ? 4 : 2}
							style={!isLargeText && styles.title}
						>
							{getVersionTitle(version)}
						</Text>
						<Text variant="caption" color="textSecondary">
							{formatTime(version.createdAt)}
						</Text>
					</View>
					{version.preview.segments.length > 0 && (
						<DiffText
							segments={version.preview.segments}
							variant="excerpt"
							color="textSecondary"
							numberOfLines={4}
						/>
					)}
					<View style={styles.details}>
						{isCurrent && <Badge label="Current" />}
						{hasConflict && <Badge label="Edited on two devices" tone="warning" />}
						<Text variant="caption" color="textSecondary">
							{describeChange(version)}
						</Text>
					</View>
				</Touchable>
				{version.kind === "snapshot" && !isCurrent && (
					<View style={styles.actions}>
						<ChipGroup>
							<Chip label="Preview" onPress={openVersion} />
							<Chip label="Restore" onPress={onRestore} />
						</ChipGroup>
					</View>
				)}
			</Card>
		</View>
	);
}

/** For example "+24 −11 words", "+1 word" or "Formatting changed". */
function describeChange({ preview, wordCount }: Version): string {
	const { change, addedWordCount, removedWordCount } = preview;
	if (addedWordCount > 0 && removedWordCount > 0)
		return `+${formatNumber(addedWordCount)} −${formatNumber(removedWordCount)} words`;
	if (addedWordCount > 0) return `+${formatCount(addedWordCount, "word")}`;
	if (removedWordCount > 0) return `−${formatCount(removedWordCount, "word")}`;
	if (change === "none" || wordCount === 0) return formatCount(wordCount, "word");
	return change === "text" ? "Punctuation changed" : "Formatting changed";
}

const useStyles = createStylesHook((colors) => ({
	row: { flexDirection: "row", gap: 10 },
	track: { alignItems: "center", gap: 4, paddingTop: 8 },
	connector: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.outline },
	card: { flex: 1, padding: 0, gap: 0 },
	summary: { gap: 6, paddingHorizontal: GUTTER, paddingVertical: 14 },
	titleLine: { flexDirection: "row", alignItems: "baseline", gap: 8 },
	title: { flex: 1, minWidth: 0 },
	details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
	actions: { marginTop: -8, paddingHorizontal: GUTTER, paddingBottom: 10 },
}));
