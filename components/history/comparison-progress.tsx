import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";

export function ComparisonProgress({ fraction }: { fraction: number }): ReactNode {
	return (
		<View style={styles.container}>
			<Text variant="callout" color="textSecondary" isCentered>
				Comparing with your page…
			</Text>
			<ProgressBar label="Comparing" fraction={fraction} />
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flexGrow: 1, width: 240, alignSelf: "center", justifyContent: "center", gap: 12 },
});
