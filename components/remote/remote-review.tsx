import { type ReactNode, useState } from "react";
import { OutboundReview } from "@/components/outbound-review/outbound-review";
import { useOutboundReview } from "@/components/outbound-review/use-outbound-review";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useFormDraft } from "@/hooks/use-form-draft";
import { useObservable } from "@/hooks/use-observable";
import { refreshRemotePrompt } from "@/src/ai/remote/remote-prompt";
import { getTargetChannel } from "@/src/ai/remote/remote-target";
import { formatPlaceholder } from "@/src/screening/placeholders/label-syntax";
import { findPlaceholderRanges } from "@/src/screening/placeholders/restore-placeholders";
import type { RemotePrompt } from "@/src/stores/schemas/remote-prompt";
import { PlaceholderSummary } from "./placeholder-summary";

export interface RemoteReviewProps {
	/** The record that keeps the edits across a lock. */
	ownerId: string;
	prompt: RemotePrompt;
	/** Receives the argument for `createRemoteRoute`. */
	onApprove(approvedPrompt: RemotePrompt): Promise<unknown>;
	onCancel(): Promise<unknown>;
}

/** The screen on which the user reads, edits and approves a prompt for a nearby or cloud model. */
export function RemoteReview({
	ownerId,
	prompt,
	onApprove,
	onCancel,
}: RemoteReviewProps): ReactNode {
	const vault = useVault();
	const isOnline = useObservable(vault.services.isOnline);
	const [placeholders, setPlaceholders] = useState(prompt.placeholders);
	const review = useOutboundReview({
		projectId: prompt.projectId,
		originalText: prompt.text,
		draftKey: { ownerId, formName: "remotePrompt" },
	});
	const { text, outbound } = review;
	const masking = useAction(async () => {
		const maskedPrompt = await refreshRemotePrompt(vault, { ...prompt, ...outbound, placeholders });
		setPlaceholders(maskedPrompt.placeholders);
		review.replaceText(maskedPrompt.text);
	});

	useFormDraft({
		ownerId,
		formName: "remotePlaceholders",
		getUnsavedValues: () => placeholders,
		restoreValues: (values) => setPlaceholders(values),
	});

	return (
		<OutboundReview
			review={review}
			target={{ channel: getTargetChannel(prompt.target), destination: prompt.destination }}
			appearance={{
				isLongText: true,
				placeholderRanges: findPlaceholderRanges(text, placeholders),
			}}
			summary={
				<PlaceholderSummary
					entries={placeholders.entries.filter(({ label }) =>
						text.includes(formatPlaceholder(label)),
					)}
				/>
			}
			blockReason={getBlockReason(outbound.text, isOnline)}
			onInsertPlaceholders={masking.runAction}
			onSend={({ content }) =>
				onApprove({
					...prompt,
					...content,
					placeholders,
					isEdited: prompt.isEdited || content.isEdited,
				})
			}
			onCancel={onCancel}
		/>
	);
}

function getBlockReason(text: string, isOnline: boolean): string | undefined {
	if (text === "") return "There is nothing to send.";
	return isOnline ? undefined : "You are offline. Reconnect to send.";
}
