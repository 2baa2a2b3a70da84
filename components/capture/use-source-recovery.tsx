import type { ReactNode } from "react";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useSheet } from "@/hooks/use-sheet";
import { getRecoveryStep, type RecoveryStep, retrySource } from "@/src/actions/capture";
import { deleteSource } from "@/src/actions/sources";
import type { Source } from "@/src/stores/schemas/source";
import { showLinkReview } from "./link-navigation";
import { PasswordSheet } from "./password-sheet";

interface RecoveryAction {
	readonly label: string;
	onPress(): void;
}

/** Returns the next step for a source, if it has failed, and the sheet that the caller renders. */
export function useSourceRecovery(source: Source): { action?: RecoveryAction; sheet: ReactNode } {
	const vault = useVault();
	const { id: sourceId, projectId } = source;
	const url = source.pendingLink?.url ?? source.origin;
	const { isOpen, openSheet, closeSheet } = useSheet();
	const retry = useAction(() => retrySource(vault, sourceId));
	const review = useAction(() =>
		showLinkReview(vault, { projectId, purpose: "capture", url, sourceId }),
	);
	const dismissal = useAction(() => deleteSource(vault, sourceId));
	const actions: Record<RecoveryStep, RecoveryAction> = {
		retry: { label: "Retry", onPress: retry.runAction },
		enterPassword: { label: "Enter password", onPress: openSheet },
		review: { label: "Review", onPress: review.runAction },
		dismiss: { label: "Dismiss", onPress: dismissal.runAction },
	};
	return {
		action: source.state === "failed" ? actions[getRecoveryStep(source)] : undefined,
		sheet: <PasswordSheet source={source} isOpen={isOpen} onClose={closeSheet} />,
	};
}
