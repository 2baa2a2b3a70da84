import { useRecords, useStoreSnapshot } from "@/hooks/use-records";
import { orderDocuments } from "@/src/actions/documents";
import { ANY_PARENT_ID } from "@/src/stores/record-cache";

/** Like `useRecords`, in the user's order and without the documents whose deletion is pending. */
export function useProjectDocuments(projectId: string): ReturnType<typeof useRecords<"documents">> {
	const documents = useRecords("documents", projectId);
	const jobs = useStoreSnapshot("jobs", (store) => store.getRecords("jobs", ANY_PARENT_ID));
	return { ...documents, records: orderDocuments(documents.records, jobs) };
}
