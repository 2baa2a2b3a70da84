import { omitDeletedProjects } from "@/src/actions/project-deletion-job";
import type { Project } from "@/src/stores/schemas/project";
import { ROOT_ID } from "@/src/stores/tables";
import { useProjects } from "./use-projects";
import { useJobs, useRecordsSelector, useSettings } from "./use-records";

/** Returns the project that the tabs share: the one last opened or chosen, else the newest. */
export function useActiveProject(): { project: Project | undefined; isLoading: boolean } {
	const { activeProjectId } = useSettings();
	const { records, isLoading } = useProjects();
	return { project: selectProject(records, activeProjectId), isLoading };
}

/** Like `useActiveProject`, but does not render when an autosave updates the project. */
export function useActiveProjectId(): string | undefined {
	const { activeProjectId } = useSettings();
	const jobs = useJobs();
	return useRecordsSelector(
		"projects",
		ROOT_ID,
		(records) => selectProject(omitDeletedProjects(records, jobs), activeProjectId)?.id,
	);
}

function selectProject(projects: Project[], activeProjectId: string | null): Project | undefined {
	return projects.find(({ id }) => id === activeProjectId) ?? projects.at(-1);
}
