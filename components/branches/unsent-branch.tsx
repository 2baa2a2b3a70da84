import type { ReactNode } from "react";
import { PendingReview } from "@/components/remote/pending-review";
import { useVault } from "@/contexts/vault-context";
import { loadPromptForReview } from "@/src/actions/branches-prompt";
import { cancelUnsentBranch, sendBranch } from "@/src/actions/branches-remote";
import type { Branch } from "@/src/stores/schemas/branch";
import { leaveBranch } from "./editor-navigation";

/** The screen of a nearby or cloud branch that waits for the user's review. */
export function UnsentBranch({ branch }: { branch: Branch }): ReactNode {
	const vault = useVault();

	async function cancelReview(): Promise<void> {
		await cancelUnsentBranch(vault, branch.id);
		if (!branch.error) leaveBranch(branch);
	}

	return (
		<PendingReview
			ownerId={branch.id}
			loadPrompt={() => loadPromptForReview(vault, branch)}
			onApprove={(approvedPrompt) => sendBranch(vault, branch.id, approvedPrompt)}
			onCancel={cancelReview}
		/>
	);
}
