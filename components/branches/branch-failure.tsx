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
import { useRecord, useStoreSnapshot } from "@/hooks/use-records";
import { offerBranchDraft, retryBranch } from "@/src/actions/branches";
import { isStageComplete } from "@/src/ai/branch-state";
import { type ErrorCode, type Failure, getFailureMessage } from "@/src/services/app-error";
import { type Branch, type BranchContent, STAGES } from "@/src/stores/schemas/branch";
import { STAGE_LABELS } from "./branch-labels";
import { DiscardButton } from "./discard-button";
import { RouteBadge } from "./route-badge";
import { isInterruption, listSettingsLinks, type SettingsLink } from "./settings-links";
import { StageTimeline } from "./stage-timeline";

const INTERRUPTION_MESSAGES: Partial<Record<ErrorCode, string>> = {
	aborted: "You stopped it. Retry carries on from this stage.",
	vaultLocked: "Carrel locked while it was running.",
};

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
	const settingsLinks = useSettingsLinks(branch, failure);
	const hasStarted = STAGES.some((stage) => content[stage]) || isInterruption(failure);
	return (
		<>
			{hasStarted ? (
				<PartialRun {...props} />
			) : (
				<ErrorState title="The co-author could not start" failure={failure}>
					{settingsLinks.map((link) => (
						<Button key={link.label} {...link} variant="secondary" />
					))}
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
	const settingsLinks = useSettingsLinks(branch, failure);
	return (
		<ScrollArea>
			<Notice
				tone={isInterruption(failure) ? "warning" : "error"}
				title={`${STAGE_LABELS[branch.stage]} did not finish`}
				message={INTERRUPTION_MESSAGES[failure.code] ?? getFailureMessage(failure)}
			>
				{branch.state === "failed" && (
					<ChipGroup>
						{isStageComplete(branch, "draft") && (
							<Chip label="Review the draft" onPress={offerDraft.runAction} />
						)}
						{settingsLinks.map((link) => (
							<Chip key={link.label} {...link} />
						))}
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

function useSettingsLinks({ documentId, modelRoute }: Branch, failure: Failure): SettingsLink[] {
	const { record: document } = useRecord("documents", documentId);
	const project = useStoreSnapshot(
		"projects",
		(store) => document && store.getRecord("projects", document.projectId),
	);
	return listSettingsLinks(failure, modelRoute, project);
}
