import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { discardBranch } from "@/src/actions/branches";
import type { Branch } from "@/src/stores/schemas/branch";
import { leaveBranch } from "./editor-navigation";

export function DiscardButton({ branch }: { branch: Branch }): ReactNode {
	const vault = useVault();
	const { runAction, isPending } = useAction(async () => {
		await discardBranch(vault, branch.id);
		leaveBranch(branch);
	});
	return <Button label="Discard" variant="secondary" isPending={isPending} onPress={runAction} />;
}
