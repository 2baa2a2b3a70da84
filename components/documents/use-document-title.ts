import { useStoreSnapshot } from "@/hooks/use-records";

/** Follows the title of an open document. Unlike `useRecord`, it does not render on each autosave. */
export function useDocumentTitle(documentId: string): string {
	return useStoreSnapshot(
		"documents",
		(store) => store.getRecord("documents", documentId)?.title ?? "",
	);
}
