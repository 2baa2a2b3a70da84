import { router } from "expo-router";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { useSyncStatus } from "@/components/sync/use-sync-status";
import { Banner } from "@/components/ui/banner";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useObservableSelector } from "@/hooks/use-observable";
import { useSettings } from "@/hooks/use-records";
import { isBackupDue } from "@/src/actions/backup-reminders";
import type { Project } from "@/src/stores/schemas/project";
import { useBackupFlows } from "./backup-flows-context";

export function BackupReminder({ projects }: { projects: Project[] }): ReactNode {
	const settings = useSettings();
	const isDue = isBackupDue(projects, settings, useSyncStatus(), useCurrentTime());
	const { restoreFlow } = useBackupFlows();
	const isRestoring = useObservableSelector(
		restoreFlow.state,
		({ status }) => status === "running",
	);

	if (settings.isRestoreUnfinished && !isRestoring) {
		return (
			<Banner
				tone="warning"
				icon={ArchiveRestore}
				message="A restore did not finish"
				action={{ label: "Review", onPress: () => router.push("/restore") }}
			/>
		);
	}
	if (!isDue) return null;
	return (
		<Banner
			tone="warning"
			icon={Smartphone}
			message="Only on this device"
			action={{ label: "Back up", onPress: () => router.push("/settings/backup") }}
		/>
	);
}
