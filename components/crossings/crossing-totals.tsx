import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/card";
import { formatNumber } from "@/components/ui/format";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/hooks/use-text-space";
import type { CrossingStatus } from "@/src/actions/crossings";
import { STATUSES } from "./crossing-labels";

const STATUS_ORDER = ["sent", "received", "blocked"] as const;

/** `totals` is `undefined` while the log is being counted. */
export function CrossingTotals({
	totals,
}: {
	totals: Record<CrossingStatus, number> | undefined;
}): ReactNode {
	const isLargeText = useIsLargeText();
	return (
		<View style={styles.row}>
			{STATUS_ORDER.map((status) => {
				const { label, tone } = STATUSES[status];
				const total = totals && formatNumber(totals[status]);
				return (
					<View
						key={status}
						accessible
						role="group"
						aria-label={`${label}: ${total ?? "counting"}`}
						style={isLargeText ? styles.wrappingTotal : styles.total}
					>
						<Card style={styles.card}>
							<Text variant="title" color={tone}>
								{total ?? "…"}
							</Text>
							<Text variant="caption" color="textSecondary">
								{label}
							</Text>
						</Card>
					</View>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	total: { flex: 1 },
	wrappingTotal: { flexGrow: 1 },
	card: { paddingVertical: 12, paddingRight: 8, gap: 0 },
});
