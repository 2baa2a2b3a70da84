import type { UnlockedVault, VaultJobHandler } from "@/src/session/unlocked-vault";
import { deleteRecord } from "@/src/stores/changes";
import type { Job } from "@/src/stores/schemas/job";
import type { Project } from "@/src/stores/schemas/project";
import { createSettingsChange, getSettings } from "@/src/stores/settings";
import { deleteProject } from "./projects";

/** Each record needs a tombstone, which takes seconds in a large project. */
export const PROJECT_DELETION_HANDLER: VaultJobHandler = {
	kind: "projectDeletion",
	isResumable: true,
	requiresNetwork: false,
	async runJob(vault, { targetId }) {
		await deleteProject(vault, targetId);
		return [];
	},
	// The user has been told that the project is deleted, so the deletion is still due.
	createFailureChanges: (projectId) => [deleteRecord(projectId)],
};

/** Resolves before the project is erased. Until then the job's record marks it as deleted. */
export function startProjectDeletion(
	{ store, jobs }: UnlockedVault,
	projectId: string,
): Promise<void> {
	const isActive = getSettings(store).activeProjectId === projectId;
	const changes = isActive ? [createSettingsChange(store, { activeProjectId: null })] : [];
	return jobs.startJob(PROJECT_DELETION_HANDLER, projectId, changes);
}

/** Returns `projects` without those that one of `jobs` is deleting. */
export function omitDeletedProjects(projects: Project[], jobs: Job[]): Project[] {
	const deletionJobs = jobs.filter(({ kind }) => kind === PROJECT_DELETION_HANDLER.kind);
	return projects.filter(({ id }) => !deletionJobs.some(({ targetId }) => targetId === id));
}
