import { router } from "expo-router";
import { useShowToast } from "@/contexts/toast-context";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { openProject } from "@/src/actions/projects";

/** Returns a function that shows a project in the editor. */
export function useOpenProject(): (projectId: string) => Promise<void> {
	const vault = useVault();
	const showToast = useShowToast();
	return useAction(async (projectId: string) => {
		const { lastEditedDocumentId } = await vault.store.loadRecord("projects", projectId);
		const documentId = await openProject(vault, projectId);
		router.push(`/documents/${documentId}`);
		if (documentId !== lastEditedDocumentId)
			showToast({ message: "The document you last edited cannot be read, so another is open." });
	}).runAction;
}
