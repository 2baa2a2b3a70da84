import type { PropsWithChildren, ReactNode } from "react";
import { StatusCard } from "@/components/ui/status-card";
import type { SyncStatus } from "@/src/sync/sync-status";
import { describeSyncStatus, PHASE_LABELS } from "./sync-labels";

/** Its children are the buttons for the next step. */
export function SyncStatusCard({
	status,
	children,
}: PropsWithChildren<{ status: SyncStatus }>): ReactNode {
	const { progress } = status;
	return (
		<StatusCard
			{...describeSyncStatus(status)}
			progress={progress && { label: PHASE_LABELS[progress.phase], fraction: progress.fraction }}
		>
			{!progress && children}
		</StatusCard>
	);
}
