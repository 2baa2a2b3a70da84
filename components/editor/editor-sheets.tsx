import type { ComponentType, ReactNode } from "react";
import { AiActionSheet } from "@/components/branches/ai-action-sheet";
import { EditorDictationSheet } from "@/components/dictation/editor-dictation-sheet";
import { DocumentSwitcherSheet } from "@/components/documents/document-switcher-sheet";
import { useDocumentTitle } from "@/components/documents/use-document-title";
import { ExportSheet } from "@/components/export/export-sheet";
import { SnapshotSheet } from "@/components/history/snapshot-sheet";
import { MenuSheet } from "@/components/ui/menu-sheet";
import { CitationSheet } from "./citation-sheet";
import type { EditorSheetProps } from "./editor-sheet-props";
import type { EditorContext, SheetName } from "./editor-tool";
import { MENU_TOOLS } from "./editor-tools";
import { FootnoteSheet } from "./footnote-sheet";
import { OutlineSheet } from "./outline-sheet";
import { TextSizeSheet } from "./text-size-sheet";

const SHEETS: Record<Exclude<SheetName, "menu">, ComponentType<EditorSheetProps>> = {
	ai: AiActionSheet,
	citation: CitationSheet,
	dictation: EditorDictationSheet,
	documents: DocumentSwitcherSheet,
	export: ExportSheet,
	footnote: FootnoteSheet,
	outline: OutlineSheet,
	snapshot: SnapshotSheet,
	textSize: TextSizeSheet,
};

interface EditorSheetsProps {
	context: EditorContext;
	openSheetName: SheetName | undefined;
	onClose(): void;
}

export function EditorSheets({ context, openSheetName, onClose }: EditorSheetsProps): ReactNode {
	const { controller } = context;
	const title = useDocumentTitle(controller.documentId);
	return (
		<>
			<MenuSheet
				title={title}
				items={MENU_TOOLS.map((tool) => ({ ...tool, onPress: () => tool.onPress(context) }))}
				isOpen={openSheetName === "menu"}
				onClose={onClose}
			/>
			{Object.entries(SHEETS).map(([name, EditorSheet]) => (
				<EditorSheet
					key={name}
					controller={controller}
					isOpen={openSheetName === name}
					onClose={onClose}
				/>
			))}
		</>
	);
}
