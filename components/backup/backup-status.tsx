import Archive from "lucide-react-native/icons/archive";
import FileLock from "lucide-react-native/icons/file-lock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { StatusCard } from "@/components/ui/status-card";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useSettings } from "@/hooks/use-records";
import { getFailureMessage } from "@/src/services/app-error";
import type { BackupSummary } from "@/src/sync/backup/backup-stream";
import { useBackupFlows } from "./backup-flows-context";
import { formatBackupTime, formatPercentage } from "./backup-labels";
import { OmissionNotice } from "./omission-notice";
import { useFlowState } from "./use-flow-state";

export function BackupStatus({ onStart }: { onStart(): void }): ReactNode {
	const { backupFlow } = useBackupFlows();
	const state = useFlowState(backupFlow.state);

	switch (state.status) {
		case "idle":
			return <LastBackupCard onStart={onStart} />;
		case "writing":
			return (
				<StatusCard
					icon={Archive}
					tone="accent"
					title="Making your backup"
					message="Keep Carrel open. You choose where it goes next."
					progress={{
						label: `Encrypting · ${formatPercentage(state.fraction)}`,
						fraction: state.fraction,
					}}
				>
					<Button label="Cancel" variant="secondary" onPress={() => backupFlow.resetFlow()} />
				</StatusCard>
			);
		case "shared":
			return <SaveConfirmation summary={state.summary} />;
		case "failed":
			return (
				<StatusCard
					icon={TriangleAlert}
					tone="error"
					title="No backup was made"
					message={getFailureMessage(state.failure)}
				>
					<Button label="Try again" onPress={onStart} />
				</StatusCard>
			);
	}
}

function LastBackupCard({ onStart }: { onStart(): void }): ReactNode {
	const { lastBackupTime } = useSettings();
	const labels =
		lastBackupTime === null
			? {
					title: "No backup yet",
					message: "Put everything in one encrypted file, in case this device is lost or broken.",
				}
			: { title: "Last backup", message: formatBackupTime(lastBackupTime) };
	return (
		<StatusCard icon={Archive} {...labels}>
			<Button label="Back up now" onPress={onStart} />
		</StatusCard>
	);
}

function SaveConfirmation({ summary }: { summary: BackupSummary }): ReactNode {
	const vault = useVault();
	const { backupFlow } = useBackupFlows();
	const confirmation = useAction(() => backupFlow.confirmSaved(vault, summary));
	return (
		<>
			<StatusCard
				icon={FileLock}
				tone="info"
				title="Did you save the file?"
				message="Carrel cannot see where it went, and keeps no copy. It is safest away from this device."
			>
				<Button label="Yes, it is saved" onPress={confirmation.runAction} />
				<Button label="No" variant="secondary" onPress={() => backupFlow.resetFlow()} />
			</StatusCard>
			<OmissionNotice omittedCount={summary.omittedCount} />
		</>
	);
}
