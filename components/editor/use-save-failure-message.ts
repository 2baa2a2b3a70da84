import { useVault } from "@/contexts/vault-context";
import { useObservable, useObservableSelector } from "@/hooks/use-observable";
import type { DocumentController } from "@/src/editor/document-controller";
import { getFailureMessage } from "@/src/services/app-error";

/** A document also counts as unsaved while the write queue holds changes, as from before a lock. */
export function useSaveFailureMessage(controller: DocumentController): string | undefined {
	const pendingFailure = useObservable(useVault().writeQueue.pendingFailure);
	return useObservableSelector(controller.saveState, (saveState) => {
		const failure = saveState.status === "failed" ? saveState.failure : pendingFailure;
		return failure && getFailureMessage(failure);
	});
}
