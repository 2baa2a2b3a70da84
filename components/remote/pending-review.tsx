import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { ErrorState, LoadingState } from "@/components/ui/states";
import { useAction } from "@/hooks/use-action";
import { useAsyncValue } from "@/hooks/use-async-value";
import type { RemotePrompt } from "@/src/stores/schemas/remote-prompt";
import { RemoteReview, type RemoteReviewProps } from "./remote-review";

interface PendingReviewProps extends Omit<RemoteReviewProps, "prompt"> {
	loadPrompt(): Promise<RemotePrompt>;
}

/** Loads a prompt and shows its review, or why it cannot be sent. */
export function PendingReview({ loadPrompt, onCancel, ...props }: PendingReviewProps): ReactNode {
	const { value: prompt, failure } = useAsyncValue(props.ownerId, loadPrompt);
	const cancellation = useAction(onCancel);

	if (prompt) return <RemoteReview {...props} prompt={prompt} onCancel={cancellation.runAction} />;
	return (
		<Screen>
			<ScreenHeader title="Before it leaves" />
			{failure ? (
				<ErrorState title="This cannot be sent" failure={failure}>
					<Button label="Cancel request" variant="secondary" onPress={cancellation.runAction} />
				</ErrorState>
			) : (
				<LoadingState message="Checking for protected names…" />
			)}
		</Screen>
	);
}
