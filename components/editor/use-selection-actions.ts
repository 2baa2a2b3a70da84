import { router } from "expo-router";
import { useStartWebSearch } from "@/components/web-search/use-start-web-search";
import { useShowToast } from "@/contexts/toast-context";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { clipSelectionToNote } from "@/src/actions/clips";
import { getPlainText } from "@/src/documents/body";
import type { DocumentController } from "@/src/editor/document-controller";
import type { SelectionActions } from "./editor-tool";

export function useSelectionActions(controller: DocumentController): SelectionActions {
	const vault = useVault();
	const showToast = useShowToast();
	const startWebSearch = useStartWebSearch();

	async function searchSelection(): Promise<void> {
		const { body, selection } = await controller.readState();
		controller.sendCommand({ type: "blur" });
		await startWebSearch(controller.projectId, getPlainText(body, selection));
	}

	function openNote(sourceId: string): void {
		controller.sendCommand({ type: "blur" });
		router.push(`/sources/${sourceId}`);
	}

	const { runAction: clipSelection } = useAction(async () => {
		const sourceId = await clipSelectionToNote(vault, controller);
		showToast({
			message: "Saved to Research as a note.",
			action: { label: "Open", onPress: () => openNote(sourceId) },
		});
	});

	return { searchSelection, clipSelection };
}
