import { router } from "expo-router";
import { useShowToast } from "@/contexts/toast-context";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { clipSelectionToNote } from "@/src/actions/clips";
import type { DocumentController } from "@/src/editor/document-controller";

/** Returns a function that saves the editor's selection as a note and offers to open it. */
export function useClipSelection(controller: DocumentController): () => Promise<void> {
	const vault = useVault();
	const showToast = useShowToast();

	function openNote(sourceId: string): void {
		controller.sendCommand({ type: "blur" });
		router.push(`/sources/${sourceId}`);
	}

	return useAction(async () => {
		const sourceId = await clipSelectionToNote(vault, controller);
		showToast({
			message: "Saved to Research as a note.",
			action: { label: "Open", onPress: () => openNote(sourceId) },
		});
	}).runAction;
}
