import { omitDeletedProjects } from "@/src/actions/project-deletion-job";
import { ROOT_ID } from "@/src/stores/tables";
import { useJobs, useRecords } from "./use-records";

/** Follows the projects, without those whose deletion is pending. */
export function useProjects(): ReturnType<typeof useRecords<"projects">> {
	const list = useRecords("projects", ROOT_ID);
	return { ...list, records: omitDeletedProjects(list.records, useJobs()) };
}
