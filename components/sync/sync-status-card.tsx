import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import type { SyncStatus } from "@/src/sync/sync-status";
import { CONTROL_HEIGHT } from "@/theme/metrics";
import { describeSyncStatus, PHASE_LABELS } from "./sync-labels";

/** Its children are the buttons for the next step. */
export function SyncStatusCard({
	status,
	children,
}: PropsWithChildren<{ status: SyncStatus }>): ReactNode {
	const { icon, tone, title, message } = describeSyncStatus(status);
	const { progress } = status;
	return (
		<Card>
			<View style={styles.summary}>
				<IconTile icon={icon} tone={tone} size="large" />
				<Text role="heading" aria-level={2} aria-live="polite" variant="title" isCentered>
					{title}
				</Text>
				<Text variant="callout" color="textSecondary" isCentered>
					{message}
				</Text>
			</View>
			{progress && (
				<View style={styles.progress}>
					<ProgressBar label={PHASE_LABELS[progress.phase]} fraction={progress.fraction} />
					<Text variant="caption" color="textSecondary" isCentered>
						{PHASE_LABELS[progress.phase]}
					</Text>
				</View>
			)}
			{!progress && children}
		</Card>
	);
}

const styles = StyleSheet.create({
	summary: { alignItems: "center", gap: 8, padding: 8 },
	progress: { minHeight: CONTROL_HEIGHT, justifyContent: "center", gap: 8, paddingHorizontal: 8 },
});
