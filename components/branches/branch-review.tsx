import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Info from "lucide-react-native/icons/info";
import Scissors from "lucide-react-native/icons/scissors";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import { Button, ButtonRow } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { ScreenFooter } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { ErrorState, LoadingState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useAsyncValue } from "@/hooks/use-async-value";
import { reopenBranch } from "@/src/actions/branches";
import { adoptBranch, loadBranchDiff } from "@/src/actions/branches-review";
import { getProposedStage } from "@/src/ai/pipeline";
import type { Branch, BranchContent } from "@/src/stores/schemas/branch";
import { BranchNotes } from "./branch-notes";
import { SideBySideDiff } from "./diff-cards";
import { DiscardButton } from "./discard-button";
import { useFinishAdoption } from "./editor-navigation";

/** The comparison of a finished branch: ready, adopted or discarded. */
export function BranchReview({
	branch,
	content,
}: {
	branch: Branch;
	content: BranchContent;
}): ReactNode {
	const vault = useVault();
	const diff = useAsyncValue(branch.id, () => loadBranchDiff(vault, branch));
	const reopen = useAction(() => reopenBranch(vault, branch.id));
	const proposedStage = getProposedStage(content);

	if (diff.failure) {
		return (
			<ErrorState
				title="This branch cannot be compared"
				failure={diff.failure}
				onRetry={diff.reloadValue}
			>
				{branch.state === "ready" && <DiscardButton branch={branch} />}
			</ErrorState>
		);
	}
	if (!diff.value) return <LoadingState />;
	return (
		<>
			<ScrollArea>
				{branch.state === "adopted" && (
					<Banner tone="success" icon={Check} message="You adopted this branch." />
				)}
				{content.truncatedStages.includes(proposedStage) && (
					<Notice
						tone="warning"
						icon={Scissors}
						title="This text was cut off"
						message="The model reached its length limit, so the ending is missing."
					/>
				)}
				{proposedStage === "draft" && (
					<Notice
						tone="info"
						icon={Info}
						title="This is the first draft"
						message="Revising gave nothing usable, so the critique has not been applied."
					/>
				)}
				<SideBySideDiff segments={diff.value} />
				<BranchNotes direction={branch.prompt} content={content} />
			</ScrollArea>
			{branch.state === "ready" && <DecisionFooter branch={branch} />}
			{branch.state === "discarded" && (
				<ScreenFooter hint="You discarded this branch.">
					<Button label="Bring it back" variant="secondary" onPress={reopen.runAction} />
				</ScreenFooter>
			)}
		</>
	);
}

function DecisionFooter({ branch }: { branch: Branch }): ReactNode {
	const vault = useVault();
	const finishAdoption = useFinishAdoption(branch);
	const adopt = useAction(async () => {
		if ((await adoptBranch(vault, branch)) === "adopted") finishAdoption();
		else router.push(`/branches/${branch.id}/merge`);
	});
	return (
		<ScreenFooter>
			<ButtonRow>
				<DiscardButton branch={branch} />
				<Button label="Adopt" icon={Check} isPending={adopt.isPending} onPress={adopt.runAction} />
			</ButtonRow>
		</ScreenFooter>
	);
}
