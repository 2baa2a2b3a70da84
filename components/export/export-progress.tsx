import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import type { ExportStage } from "@/src/actions/export";

const STAGES: Record<ExportStage, { label: string; fraction: number }> = {
	preparing: { label: "Preparing the text…", fraction: 0.25 },
	encoding: { label: "Writing the file…", fraction: 0.5 },
	sharing: { label: "Opening the share sheet…", fraction: 1 },
};

export function ExportProgress({ stage }: { stage: ExportStage }): ReactNode {
	const { label, fraction } = STAGES[stage];
	return (
		<View style={styles.container}>
			<Text variant="caption" color="textSecondary">
				{label}
			</Text>
			<ProgressBar label="Exporting" fraction={fraction} />
		</View>
	);
}

const styles = StyleSheet.create({
	container: { gap: 6 },
});
