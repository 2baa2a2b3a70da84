import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Spinner } from "@/components/ui/spinner";
import { SummaryCard } from "./summary-card";

interface ProgressCardProps {
	icon: LucideIcon;
	title: string;
	/** Names the current stage. */
	description: string;
	fraction: number;
}

/** A conversion reports no fraction of its own, so a spinner shows activity while the bar is static. */
export function ProgressCard({ fraction, ...summary }: ProgressCardProps): ReactNode {
	return (
		<SummaryCard {...summary} tone="accent">
			<View style={styles.row}>
				<View style={styles.bar}>
					<ProgressBar label={summary.description} fraction={fraction} />
				</View>
				<View aria-hidden>
					<Spinner size={16} color="accent" />
				</View>
			</View>
		</SummaryCard>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 10 },
	bar: { flex: 1 },
});
