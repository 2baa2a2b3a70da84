import GitMerge from "lucide-react-native/icons/git-merge";
import type { ReactNode } from "react";
import { Notice } from "@/components/ui/notice";
import { addSurroundingText, diffProposal, type Merge } from "@/src/ai/proposal";
import { DiffCard } from "./diff-cards";

/** Says what changed since the branch began, and shows where its text goes. */
export function MergeSummary({ merge }: { merge: Merge }): ReactNode {
	const hasEditedPassage = !merge.isPassageUnchanged && merge.passageMarkup !== "";
	if (hasEditedPassage) {
		return (
			<>
				<Notice
					tone="warning"
					icon={GitMerge}
					title="You have edited this passage"
					message="The text below will replace it, so bring in the edits that you want to keep."
				/>
				<DiffCard label="Your edits" segments={merge.editSegments} />
			</>
		);
	}
	const mergedSegments = diffProposal(merge).filter(({ kind }) => kind !== "deleted");
	return (
		<>
			<Notice
				tone={merge.isPassageUnchanged ? "info" : "warning"}
				icon={GitMerge}
				title="Your page has changed"
				message={
					merge.isPassageUnchanged
						? "This passage is untouched, and your other edits stay. Check that the text still fits."
						: "The text at this point is different now, so the branch will be added and nothing replaced."
				}
			/>
			<DiffCard label="With the branch" segments={addSurroundingText(merge, mergedSegments)} />
		</>
	);
}
