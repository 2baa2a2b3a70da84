import type { ReactNode } from "react";
import { RenameDocumentSheet } from "@/components/documents/rename-document-sheet";
import { useDocumentTitle } from "@/components/documents/use-document-title";
import { Chip } from "@/components/ui/chip";
import { Sheet, type SheetControlProps } from "@/components/ui/sheet";
import { useVault } from "@/contexts/vault-context";
import { useSheet } from "@/hooks/use-sheet";
import { loadDocumentItem, loadNoteItem } from "@/src/actions/export-items";
import type { DocumentController } from "@/src/editor/document-controller";
import { DEFAULT_DOCUMENT_TITLE } from "@/src/stores/schemas/document";
import type { Source } from "@/src/stores/schemas/source";
import { ExportOptions } from "./export-options";

interface DocumentExportProps extends SheetControlProps {
	controller: DocumentController;
}

interface NoteExportProps extends SheetControlProps {
	note: Source;
}

/** Exports an open document, or a source of kind note. */
export function ExportSheet(props: DocumentExportProps | NoteExportProps): ReactNode {
	return "note" in props ? <NoteExportSheet {...props} /> : <DocumentExportSheet {...props} />;
}

function DocumentExportSheet({ controller, ...sheet }: DocumentExportProps): ReactNode {
	const vault = useVault();
	const title = useDocumentTitle(controller.documentId);
	const renameSheet = useSheet();
	const isUntitled = title === DEFAULT_DOCUMENT_TITLE;
	return (
		<Sheet
			{...sheet}
			title={`Export “${title}”`}
			trailing={isUntitled && <Chip label="Rename" onPress={renameSheet.openSheet} />}
		>
			<ExportOptions
				{...sheet}
				itemKey={`${controller.documentId}/${title}`}
				loadItem={() => loadDocumentItem(vault, controller)}
			/>
			<RenameDocumentSheet
				document={{ id: controller.documentId, title }}
				isOpen={renameSheet.isOpen}
				onClose={renameSheet.closeSheet}
			/>
		</Sheet>
	);
}

function NoteExportSheet({ note, ...sheet }: NoteExportProps): ReactNode {
	const vault = useVault();
	return (
		<Sheet {...sheet} title={`Export “${note.title}”`}>
			<ExportOptions {...sheet} itemKey={note.id} loadItem={() => loadNoteItem(vault, note.id)} />
		</Sheet>
	);
}
