import type { ReactNode } from "react";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { FallbackState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { loadMerge } from "@/src/actions/branches-review";
import { getBranchLabel } from "./branch-labels";
import { MergeForm } from "./merge-form";

export function MergeScreen({ branchId }: { branchId: string }): ReactNode {
	const vault = useVault();
	const { value, failure, reloadValue } = useAsyncValue(branchId, async () => {
		const branch = await vault.store.loadRecord("branches", branchId);
		return { branch, merge: await loadMerge(vault, branch) };
	});
	return (
		<Screen>
			<ScreenHeader title="Merge by hand" subtitle={value && getBranchLabel(value.branch).title} />
			{value ? (
				<MergeForm branch={value.branch} initialMerge={value.merge} />
			) : (
				<FallbackState
					errorTitle="This branch cannot be merged"
					failure={failure}
					onRetry={reloadValue}
				/>
			)}
		</Screen>
	);
}
