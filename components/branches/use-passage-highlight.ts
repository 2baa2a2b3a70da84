import { useIsFocused } from "expo-router";
import { useContext, useEffect } from "react";
import { LayoutContext } from "@/contexts/layout-context";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { locatePassage } from "@/src/actions/branches-review";
import type { Branch } from "@/src/stores/schemas/branch";

/** Marks the passage of a ready branch in the editor, while the side panel shows the branch. */
export function usePassageHighlight(branch: Branch): void {
	const vault = useVault();
	const isInPanel = useContext(LayoutContext)?.panelRootKey !== undefined;
	const isEnabled = useIsFocused() && isInPanel && branch.state === "ready";
	const { value: passage } = useAsyncValue(`${branch.id}/${isEnabled}`, async () => {
		if (!isEnabled) return undefined;
		const controller = await vault.documents.openDocument(branch.documentId);
		return { controller, range: await locatePassage(vault, branch) };
	});

	useEffect(() => {
		if (!passage) return;
		const { controller, range } = passage;
		const showHighlight = (): void => controller.sendCommand({ type: "highlightPassage", range });
		showHighlight();
		// After an unlock, the page can load later than the panel.
		const unsubscribe = controller.pageLoadCount.subscribe(showHighlight);
		return () => {
			unsubscribe();
			controller.sendCommand({ type: "highlightPassage", range: null });
		};
	}, [passage]);
}
