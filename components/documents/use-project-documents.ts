import { useJobs, useRecords, useRecordsSelector } from "@/hooks/use-records";
import { orderDocuments } from "@/src/actions/documents";
import type { DocumentRecord } from "@/src/stores/schemas/document";

/** Like `useRecords`, in the user's order and without the documents whose deletion is pending. */
export function useProjectDocuments(projectId: string): ReturnType<typeof useRecords<"documents">> {
	const documents = useRecords("documents", projectId);
	const jobs = useJobs();
	return { ...documents, records: orderDocuments(documents.records, jobs) };
}

/** Like `useProjectDocuments`, but compares ids and titles as JSON, so an autosave renders nothing. */
export function useDocumentTitles(projectId: string): Pick<DocumentRecord, "id" | "title">[] {
	const jobs = useJobs();
	const json = useRecordsSelector("documents", projectId, (records) =>
		JSON.stringify(orderDocuments(records, jobs), ["id", "title"]),
	);
	return JSON.parse(json);
}
