import type { ReactNode } from "react";
import { RenameDocumentSheet } from "@/components/documents/rename-document-sheet";
import { Chip } from "@/components/ui/chip";
import { Sheet, type SheetControlProps } from "@/components/ui/sheet";
import { useVault } from "@/contexts/vault-context";
import { useRecord } from "@/hooks/use-records";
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
	const { record: document } = useRecord("documents", controller.documentId);
	const renameSheet = useSheet();
	const isUntitled = document?.title === DEFAULT_DOCUMENT_TITLE;
	return (
		<Sheet
			{...sheet}
			title={document ? `Export “${document.title}”` : "Export"}
			trailing={isUntitled && <Chip label="Rename" onPress={renameSheet.openSheet} />}
		>
			<ExportOptions
				{...sheet}
				itemKey={`${controller.documentId}/${document?.title}`}
				loadItem={() => loadDocumentItem(vault, controller)}
			/>
			{document && (
				<RenameDocumentSheet
					document={document}
					isOpen={renameSheet.isOpen}
					onClose={renameSheet.closeSheet}
				/>
			)}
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
