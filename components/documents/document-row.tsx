import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Check from "lucide-react-native/icons/check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Card } from "@/components/ui/card";
import { formatCount, formatRelativeTime } from "@/components/ui/format";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { DocumentRecord } from "@/src/stores/schemas/document";

const CONTENT_HEIGHT = 40;
const PADDING = 12;
const ROW_GAP = 8;

interface DocumentRowProps {
	document: DocumentRecord;
	currentTime: number;
	isCurrent: boolean;
	isMoving: boolean;
	onPress(): void;
	onOpenMenu?(): void;
}

/** Rows have one height, gap included, so that the list can start at any index. */
export function useRowHeight(): number {
	return CONTENT_HEIGHT * Math.max(1, useWindowDimensions().fontScale) + 2 * PADDING + ROW_GAP;
}

export function DocumentRow({
	document,
	currentTime,
	isCurrent,
	isMoving,
	onPress,
	onOpenMenu,
}: DocumentRowProps): ReactNode {
	const height = useRowHeight() - ROW_GAP;
	const details = `${formatCount(document.wordCount, "word")} · ${formatRelativeTime(document.updatedAt, currentTime)}`;
	return (
		<Card tone={isMoving ? "accent" : undefined} style={[styles.card, { height }]}>
			<Touchable
				aria-label={isCurrent ? `${document.title}, open, ${details}` : undefined}
				onPress={onPress}
				onLongPress={onOpenMenu}
				style={styles.button}
			>
				{isMoving && <IconTile icon={ArrowUpDown} />}
				{!isMoving &&
					(isCurrent ? <IconTile icon={Check} tone="success" /> : <IconTile icon={FileText} />)}
				<View style={styles.labels}>
					<Text variant="rowTitle" numberOfLines={1}>
						{document.title}
					</Text>
					<Text variant="caption" color="textSecondary" numberOfLines={1}>
						{details}
					</Text>
				</View>
			</Touchable>
			{onOpenMenu && (
				<IconButton
					icon={Ellipsis}
					label={`Actions for ${document.title}`}
					color="textSecondary"
					onPress={onOpenMenu}
				/>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: {
		flexDirection: "row",
		alignItems: "center",
		gap: 0,
		marginBottom: ROW_GAP,
		padding: 0,
		paddingRight: 6,
	},
	button: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		padding: PADDING,
		paddingRight: 0,
	},
	labels: { flex: 1, gap: 1 },
});
