import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./text";

/** A read-only row for a `ListGroup`. Unlike in a `ListRow`, `value` wraps and is never truncated. */
export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
	return (
		<View accessible style={styles.row}>
			<Text variant="callout" color="textSecondary">
				{label}
			</Text>
			<Text variant="callout" style={styles.value}>
				{value}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		columnGap: 12,
		paddingVertical: 13,
	},
	value: { maxWidth: "100%" },
});
