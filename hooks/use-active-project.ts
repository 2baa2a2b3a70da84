import type { Project } from "@/src/stores/schemas/project";
import { ROOT_ID } from "@/src/stores/tables";
import { useRecords, useSettings } from "./use-records";

/** Returns the project that the tabs share: the one last opened or chosen, else the newest. */
export function useActiveProject(): { project: Project | undefined; isLoading: boolean } {
	const { activeProjectId } = useSettings();
	const { records, isLoading } = useRecords("projects", ROOT_ID);
	return { project: records.find(({ id }) => id === activeProjectId) ?? records.at(-1), isLoading };
}
