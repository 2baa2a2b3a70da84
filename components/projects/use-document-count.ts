import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useStoreSnapshot } from "@/hooks/use-records";
import { getOrderedDocuments, listDocumentIds } from "@/src/actions/documents";

/** Follows the number of documents without decrypting any. It is `undefined` until first counted. */
export function useDocumentCount(projectId: string): number | undefined {
	const { store } = useVault();
	// Creating, deleting or restoring a document loads it, which changes one of these counts.
	const loadedCount = useStoreSnapshot(
		"documents",
		() => store.getRecords("documents", projectId).length,
	);
	const undeletedCount = useStoreSnapshot(
		"jobs",
		() => getOrderedDocuments(store, projectId).length,
	);
	const { value: documentIds } = useAsyncValue(
		`${projectId}/${loadedCount}/${undeletedCount}`,
		() => listDocumentIds(store, projectId),
	);
	return documentIds?.length;
}
