import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "./card";

/** One item's part of a card that spans several items of a `VirtualList` without a gap. */
export function CardSegment({
	isFirst,
	isLast,
	children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactNode {
	return (
		<Card style={[styles.segment, !isFirst && styles.squareTop, !isLast && styles.squareBottom]}>
			{children}
		</Card>
	);
}

const styles = StyleSheet.create({
	segment: { paddingVertical: 0, gap: 0 },
	squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
	squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
