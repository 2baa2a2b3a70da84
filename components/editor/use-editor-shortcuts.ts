import { router, useIsFocused } from "expo-router";
import { useContext } from "react";
import { LayoutContext } from "@/contexts/layout-context";
import { useShortcuts } from "@/contexts/shortcut-context";
import type { EditorContext } from "./editor-tool";

/** Registers the editor's shortcuts while it is visible. The page handles the formatting keys. */
export function useEditorShortcuts(context: EditorContext): void {
	const { controller, openSheet, showBar } = context;
	const isBesidePanel = useContext(LayoutContext)?.panelRootKey !== undefined;
	const isVisible = useIsFocused() || isBesidePanel;

	useShortcuts(
		{
			findText: () => showBar("find"),
			openAiActions: () => openSheet("ai"),
			createSnapshot: () => openSheet("snapshot"),
			openBranches: () => router.navigate(`/documents/${controller.documentId}/branches`),
			openHistory: () => router.navigate(`/documents/${controller.documentId}/history`),
		},
		{ isEnabled: isVisible },
	);
}
