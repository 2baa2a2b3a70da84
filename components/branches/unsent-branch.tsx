import type { ReactNode } from "react";
import { CloudReview } from "@/components/cloud/cloud-review";
import { Button } from "@/components/ui/button";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { ErrorState, LoadingState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useAsyncValue } from "@/hooks/use-async-value";
import { cancelUnsentBranch, sendBranch } from "@/src/actions/branches-cloud";
import { loadPromptForReview } from "@/src/actions/branches-prompt";
import type { Branch } from "@/src/stores/schemas/branch";
import { leaveBranch } from "./editor-navigation";

/** The screen of a cloud branch that waits for the user's review. */
export function UnsentBranch({ branch }: { branch: Branch }): ReactNode {
	const vault = useVault();
	const { value: prompt, failure } = useAsyncValue(branch.id, () =>
		loadPromptForReview(vault, branch),
	);
	const cancellation = useAction(async () => {
		await cancelUnsentBranch(vault, branch.id);
		if (!branch.error) leaveBranch(branch);
	});

	if (prompt) {
		return (
			<CloudReview
				ownerId={branch.id}
				prompt={prompt}
				onApprove={(approvedPrompt) => sendBranch(vault, branch.id, approvedPrompt)}
				onCancel={cancellation.runAction}
			/>
		);
	}
	return (
		<Screen>
			<ScreenHeader title="Before it leaves" />
			{failure ? (
				<ErrorState title="This cannot be sent" failure={failure}>
					<Button label="Cancel request" variant="secondary" onPress={cancellation.runAction} />
				</ErrorState>
			) : (
				<LoadingState />
			)}
		</Screen>
	);
}
