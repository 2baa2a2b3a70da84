import type { ReactNode } from "react";
import { PendingReview } from "@/components/remote/pending-review";
import { useVault } from "@/contexts/vault-context";
import { cancelUnsentQuestion, sendQuestion } from "@/src/actions/conversation";
import { loadQuestionForReview } from "@/src/actions/conversation-prompt";
import type { Answer } from "@/src/stores/schemas/conversation";

interface UnsentQuestionProps {
	answer: Answer;
	onQuestionDeleted(text: string): void;
}

/** The screen of a question for a nearby or cloud model that waits for the user's review. */
export function UnsentQuestion({ answer, onQuestionDeleted }: UnsentQuestionProps): ReactNode {
	const vault = useVault();

	async function cancelReview(): Promise<void> {
		const text = await cancelUnsentQuestion(vault, answer);
		if (text !== undefined) onQuestionDeleted(text);
	}

	return (
		<PendingReview
			ownerId={answer.id}
			loadPrompt={() => loadQuestionForReview(vault, answer)}
			onApprove={(approvedPrompt) => sendQuestion(vault, answer.id, approvedPrompt)}
			onCancel={cancelReview}
		/>
	);
}
