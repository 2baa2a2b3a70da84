import { router } from "expo-router";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactNode } from "react";
import { Button, ButtonRow } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Notice } from "@/components/ui/notice";
import { ScreenFooter } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { ErrorState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { offerBranchDraft, retryBranch } from "@/src/actions/branches";
import { isStageComplete } from "@/src/ai/branch-state";
import { type ErrorCode, type Failure, getFailureMessage } from "@/src/services/app-error";
import { type Branch, type BranchContent, STAGES } from "@/src/stores/schemas/branch";
import { STAGE_LABELS } from "./branch-labels";
import { DiscardButton } from "./discard-button";
import { RouteBadge } from "./route-badge";
import { StageTimeline } from "./stage-timeline";

/** The failures that no other model would have avoided. */
const INTERRUPTION_CODES: ErrorCode[] = ["aborted", "vaultLocked", "jobInterrupted"];

interface BranchFailureProps {
	branch: Branch;
	content: BranchContent;
	failure: Failure;
}

/** A branch that did not finish, before or after it is discarded. */
export function BranchFailure(props: BranchFailureProps): ReactNode {
	const { branch, content, failure } = props;
	const vault = useVault();
	const retry = useAction(() => retryBranch(vault, branch.id));
	const hasStarted =
		STAGES.some((stage) => content[stage]) || INTERRUPTION_CODES.includes(failure.code);
	return (
		<>
			{hasStarted ? (
				<PartialRun {...props} />
			) : (
				<ErrorState title="The co-author could not start" failure={failure}>
					<Button label="Model settings" variant="secondary" onPress={openModelSettings} />
				</ErrorState>
			)}
			{branch.state === "failed" ? (
				<ScreenFooter>
					<ButtonRow>
						<DiscardButton branch={branch} />
						<Button
							label="Retry"
							icon={RotateCw}
							isPending={retry.isPending}
							onPress={retry.runAction}
						/>
					</ButtonRow>
				</ScreenFooter>
			) : (
				<ScreenFooter hint="You discarded this branch." />
			)}
		</>
	);
}

function PartialRun({ branch, content, failure }: BranchFailureProps): ReactNode {
	const vault = useVault();
	const offerDraft = useAction(() => offerBranchDraft(vault, branch.id));
	const message =
		failure.code === "vaultLocked"
			? "Carrel locked while it was running."
			: getFailureMessage(failure);
	return (
		<ScrollArea>
			<Notice tone="error" title={`${STAGE_LABELS[branch.stage]} did not finish`} message={message}>
				{branch.state === "failed" && (
					<ChipGroup>
						{isStageComplete(branch, "draft") && (
							<Chip label="Review the draft" onPress={offerDraft.runAction} />
						)}
						{!INTERRUPTION_CODES.includes(failure.code) && (
							<Chip label="Model settings" onPress={openModelSettings} />
						)}
					</ChipGroup>
				)}
			</Notice>
			<ChipGroup>
				<RouteBadge modelRoute={branch.modelRoute} provider={branch.provider} />
			</ChipGroup>
			<StageTimeline branch={branch} content={content} />
		</ScrollArea>
	);
}

function openModelSettings(): void {
	router.push("/settings/model");
}
