import { router } from "expo-router";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactNode } from "react";
import { ScreenHeader } from "@/components/ui/headers";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { FallbackState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useRecord } from "@/hooks/use-records";
import { createBranch } from "@/src/actions/branches";
import type { Branch, BranchContent } from "@/src/stores/schemas/branch";
import { BranchFailure } from "./branch-failure";
import { getBranchLabel } from "./branch-labels";
import { BranchReview } from "./branch-review";
import { BranchRun } from "./branch-run";
import { InventedPlaceholderForm } from "./invented-placeholder-form";
import { formatRoute } from "./route-badge";
import { UnsentBranch } from "./unsent-branch";

export function BranchScreen({ branchId }: { branchId: string }): ReactNode {
	const { store } = useVault();
	const { record } = useRecord("branches", branchId);
	// The record is loaded with its content, so a new state never shows the previous state's text.
	const { value, failure, reloadValue } = useAsyncValue(JSON.stringify([record]), async () => ({
		branch: await store.loadRecord("branches", branchId),
		content: await store.loadContent("branches", branchId),
	}));

	if (value?.branch.state === "unsent") return <UnsentBranch branch={value.branch} />;
	return (
		<Screen>
			{value ? <BranchHeader branch={value.branch} /> : <ScreenHeader title="Branch" />}
			{value ? (
				<BranchBody {...value} />
			) : (
				<FallbackState
					errorTitle="This branch cannot be opened"
					failure={failure}
					onRetry={reloadValue}
				/>
			)}
		</Screen>
	);
}

function BranchHeader({ branch }: { branch: Branch }): ReactNode {
	const vault = useVault();
	const repeat = useAction(async () =>
		router.replace(`/branches/${await createBranch(vault, branch)}`),
	);
	const { title } = getBranchLabel(branch);
	if (branch.state === "running" || branch.error)
		return <ScreenHeader title={title} subtitle="Your page stays as it is" />;
	return (
		<ScreenHeader
			title={title}
			subtitle={formatRoute(branch)}
			trailing={
				!branch.isAnswer && (
					<IconButton icon={RotateCw} label="Write another" onPress={repeat.runAction} />
				)
			}
		/>
	);
}

function BranchBody({ branch, content }: { branch: Branch; content: BranchContent }): ReactNode {
	if (branch.state === "running") return <BranchRun branch={branch} content={content} />;
	if (branch.state === "failed" && branch.error?.code === "placeholderInvented")
		return <InventedPlaceholderForm branch={branch} content={content} />;
	if (branch.error)
		return <BranchFailure branch={branch} content={content} failure={branch.error} />;
	return <BranchReview branch={branch} content={content} />;
}
