import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { StatusText } from "@/components/ui/announced-text";
import { formatCount, formatNumber } from "@/components/ui/format";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { CONTENT_COLUMN, GUTTER } from "@/theme/metrics";

interface SearchStatusProps {
	resultCount: number;
	fraction: number;
	isComplete: boolean;
}

/** Screen readers are told only the final count. */
export function SearchStatus({ resultCount, fraction, isComplete }: SearchStatusProps): ReactNode {
	return (
		<View style={styles.row}>
			<StatusText variant="overline" color="textSecondary">
				{isComplete ? formatCount(resultCount, "result") : "Searching"}
			</StatusText>
			{!isComplete && (
				<>
					<View style={styles.bar}>
						<ProgressBar label="Search progress" fraction={fraction} />
					</View>
					<Text variant="overline" color="textSecondary" style={styles.count}>
						{formatNumber(resultCount)} found
					</Text>
				</>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		...CONTENT_COLUMN,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: 12,
		paddingHorizontal: GUTTER + 6,
		paddingTop: GUTTER,
		paddingBottom: 10,
	},
	bar: { flex: 1, minWidth: 48 },
	count: { fontVariant: ["tabular-nums"] },
});
