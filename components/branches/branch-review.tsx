import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import FileText from "lucide-react-native/icons/file-text";
import Info from "lucide-react-native/icons/info";
import Scissors from "lucide-react-native/icons/scissors";
import { type ReactNode, useState } from "react";
import { GroundingReferences } from "@/components/grounding/grounding-references";
import { Banner } from "@/components/ui/banner";
import { Button, ButtonRow } from "@/components/ui/button";
import { formatCount } from "@/components/ui/format";
import { Notice } from "@/components/ui/notice";
import { ScreenFooter } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { ErrorState, LoadingState } from "@/components/ui/states";
import { VerificationSection } from "@/components/verification/verification-section";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useRecord } from "@/hooks/use-records";
import { reopenBranch } from "@/src/actions/branches";
import { adoptBranch, loadBranchDiff, loadProposedText } from "@/src/actions/branches-review";
import { getProposedStage } from "@/src/ai/pipeline";
import type { Branch, BranchContent } from "@/src/stores/schemas/branch";
import { BranchNotes } from "./branch-notes";
import { SideBySideDiff } from "./diff-cards";
import { DiscardButton } from "./discard-button";
import { useFinishAdoption } from "./editor-navigation";
import { usePassageHighlight } from "./use-passage-highlight";

/** The comparison of a finished branch: ready, adopted or discarded. */
export function BranchReview({
	branch,
	content,
}: {
	branch: Branch;
	content: BranchContent;
}): ReactNode {
	const vault = useVault();
	const comparison = useAsyncValue(branch.id, async () => ({
		segments: await loadBranchDiff(vault, branch),
		proposedText: await loadProposedText(vault, branch),
	}));
	const { record: document } = useRecord("documents", branch.documentId);
	const [problemCount, setProblemCount] = useState(0);
	const reopen = useAction(() => reopenBranch(vault, branch.id));
	const proposedStage = getProposedStage(content);

	usePassageHighlight(branch);

	if (comparison.failure) {
		return (
			<ErrorState
				title="This branch cannot be compared"
				failure={comparison.failure}
				onRetry={comparison.reloadValue}
			>
				{branch.state === "ready" && <DiscardButton branch={branch} />}
			</ErrorState>
		);
	}
	if (!comparison.value) return <LoadingState />;
	return (
		<>
			<ScrollArea>
				{branch.state === "adopted" && (
					<Banner tone="success" icon={Check} message="You adopted this branch." />
				)}
				{branch.isAnswer && branch.state === "ready" && document && (
					<Banner
						tone="accent"
						icon={FileText}
						message={`Adopt adds this to “${document.title}”.`}
					/>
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
				<SideBySideDiff segments={comparison.value.segments} />
				<VerificationSection {...comparison.value.proposedText} onVerified={setProblemCount}>
					{!branch.isAnswer && <BranchNotes direction={branch.prompt} content={content} />}
				</VerificationSection>
				<GroundingReferences
					references={content.grounding ?? []}
					isEdited={content.remote?.approvedPrompt.isEdited}
				/>
			</ScrollArea>
			{branch.state === "ready" && <DecisionFooter branch={branch} problemCount={problemCount} />}
			{branch.state === "discarded" && (
				<ScreenFooter hint="You discarded this branch.">
					<Button label="Bring it back" variant="secondary" onPress={reopen.runAction} />
				</ScreenFooter>
			)}
		</>
	);
}

/** It repeats the number of problems, because a long branch pushes the Checks card out of view. */
function DecisionFooter({
	branch,
	problemCount,
}: {
	branch: Branch;
	problemCount: number;
}): ReactNode {
	const vault = useVault();
	const finishAdoption = useFinishAdoption(branch);
	const adopt = useAction(async () => {
		if ((await adoptBranch(vault, branch)) === "adopted") finishAdoption();
		else router.push(`/branches/${branch.id}/merge`);
	});
	return (
		<ScreenFooter>
			{problemCount > 0 && (
				<Banner
					tone="warning"
					icon={CircleAlert}
					isAlert
					message={`${formatCount(problemCount, "check")} failed. Read Checks before you adopt.`}
				/>
			)}
			<ButtonRow>
				<DiscardButton branch={branch} />
				<Button label="Adopt" icon={Check} isPending={adopt.isPending} onPress={adopt.runAction} />
			</ButtonRow>
		</ScreenFooter>
	);
}
