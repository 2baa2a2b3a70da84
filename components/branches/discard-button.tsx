import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { discardBranch } from "@/src/actions/branches";
import type { Branch } from "@/src/stores/schemas/branch";
import { returnToEditor } from "./editor-navigation";

export function DiscardButton({ branch }: { branch: Branch }): ReactNode {
	const vault = useVault();
	const { runAction, isPending } = useAction(async () => {
		await discardBranch(vault, branch.id);
		if (router.canGoBack()) router.back();
		else returnToEditor(branch);
	});
	return <Button label="Discard" variant="secondary" isPending={isPending} onPress={runAction} />;
}
