import { Stack, useIsFocused } from "expo-router";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { ScreenHeader } from "@/components/ui/headers";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { ErrorState, LoadingState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useBackButton } from "@/hooks/use-back-button";
import { useDismissalGuard } from "@/hooks/use-dismissal-guard";
import { cancelOutboundText } from "@/src/actions/outbound-review";
import type { CrossingTarget } from "@/src/network/crossing-log";
import { loadTermIndex } from "@/src/screening/term-index-cache";
import { ReviewForm, type ReviewFormProps } from "./review-form";

interface OutboundReviewProps extends ReviewFormProps {
	target: CrossingTarget;
	/** Leaves the screen. Text that still has a match is logged as blocked first. */
	onCancel(): Promise<unknown>;
}

/** The screen that shows text before it leaves the device, on any channel. */
export function OutboundReview({ target, onCancel, ...formProps }: OutboundReviewProps): ReactNode {
	const vault = useVault();
	const { outbound } = formProps.review;
	const { projectId } = outbound;
	const {
		value: project,
		failure,
		reloadValue,
	} = useAsyncValue(projectId, async () => {
		await loadTermIndex(vault, projectId);
		return vault.store.loadRecord("projects", projectId);
	});
	const { runAction: cancelReview } = useAction(async () => {
		if (project) await cancelOutboundText(vault, outbound, target);
		await onCancel();
	});

	useBackButton(useIsFocused(), cancelReview);
	useDismissalGuard(true, "Send or cancel “Before it leaves” first.");

	return (
		<Screen>
			{/* Swiping back would skip Cancel and drop the edits. */}
			<Stack.Screen options={{ gestureEnabled: false }} />
			<ScreenHeader
				title="Before it leaves"
				subtitle={`To ${target.destination}`}
				leading={<IconButton icon={X} label="Close" color="textSecondary" onPress={cancelReview} />}
			/>
			{failure && (
				<ErrorState title="This cannot be checked" failure={failure} onRetry={reloadValue} />
			)}
			{!failure && !project && <LoadingState message="Checking for protected names…" />}
			{project && <ReviewForm {...formProps} project={project} onCancel={cancelReview} />}
		</Screen>
	);
}
