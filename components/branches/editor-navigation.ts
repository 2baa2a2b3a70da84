import { router } from "expo-router";
import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import type { Branch } from "@/src/stores/schemas/branch";

export function returnToEditor({ documentId }: Branch): void {
	router.dismissTo(`/documents/${documentId}`);
}

export function leaveBranch(branch: Branch): void {
	if (router.canGoBack()) router.back();
	else returnToEditor(branch);
}

/** Returns a function that confirms an adoption to the user and shows the changed document. */
export function useFinishAdoption(branch: Branch): () => void {
	const { systemUi } = useServices();
	const showToast = useShowToast();
	return () => {
		systemUi.playHaptic("light");
		showToast({ message: "Adopted. The earlier text is in History." });
		returnToEditor(branch);
	};
}
