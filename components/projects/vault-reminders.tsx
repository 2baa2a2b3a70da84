import type { ReactNode } from "react";
import { BackupReminder } from "@/components/backup/backup-reminder";
import { PracticeReminder } from "@/components/backup/practice-reminder";
import { SyncFailureBanner } from "@/components/sync/sync-failure-banner";
import type { Project } from "@/src/stores/schemas/project";

/** The banners above the projects. Each renders nothing unless the user has something to do. */
export function VaultReminders({ projects }: { projects: Project[] }): ReactNode {
	return (
		<>
			<SyncFailureBanner />
			<BackupReminder projects={projects} />
			<PracticeReminder />
		</>
	);
}
