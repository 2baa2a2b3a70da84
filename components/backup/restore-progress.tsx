import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { StatusCard } from "@/components/ui/status-card";
import type { RestorePhase } from "@/src/actions/backup-restore-flow";
import { formatPercentage } from "./backup-labels";

const PHASE_LABELS: Record<RestorePhase, { title: string; message: string; label: string }> = {
	verifying: {
		title: "Checking the backup",
		message: "Nothing changes on this device until the whole file has been checked.",
		label: "Step 1 of 2",
	},
	merging: {
		title: "Restoring your work",
		message: "Keep Carrel open. If you cancel, what is restored so far stays.",
		label: "Step 2 of 2",
	},
};

interface RestoreProgressProps {
	phase: RestorePhase;
	fraction: number;
	onCancel(): void;
}

export function RestoreProgress({ phase, fraction, onCancel }: RestoreProgressProps): ReactNode {
	const { label, ...labels } = PHASE_LABELS[phase];
	const progress = { label: `${label} · ${formatPercentage(fraction)}`, fraction };
	return (
		<StatusCard icon={ArchiveRestore} tone="accent" {...labels} progress={progress}>
			<Button label="Cancel" variant="secondary" onPress={onCancel} />
		</StatusCard>
	);
}
