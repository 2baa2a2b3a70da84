import type { ReactNode } from "react";
import { Sheet, type SheetControlProps } from "@/components/ui/sheet";
import { useVault } from "@/contexts/vault-context";
import { useRecord } from "@/hooks/use-records";
import { loadDocumentItem, loadNoteItem } from "@/src/actions/export-items";
import type { DocumentController } from "@/src/editor/document-controller";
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
	return (
		<Sheet {...sheet} title={document ? `Export “${document.title}”` : "Export"}>
			<ExportOptions
				{...sheet}
				itemId={controller.documentId}
				loadItem={() => loadDocumentItem(vault, controller)}
			/>
		</Sheet>
	);
}

function NoteExportSheet({ note, ...sheet }: NoteExportProps): ReactNode {
	const vault = useVault();
	return (
		<Sheet {...sheet} title={`Export “${note.title}”`}>
			<ExportOptions {...sheet} itemId={note.id} loadItem={() => loadNoteItem(vault, note.id)} />
		</Sheet>
	);
}
