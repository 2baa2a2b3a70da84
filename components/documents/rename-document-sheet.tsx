import type { ReactNode } from "react";
import { PromptSheet } from "@/components/ui/prompt-sheet";
import type { SheetControlProps } from "@/components/ui/sheet";
import { useVault } from "@/contexts/vault-context";
import { renameDocument } from "@/src/actions/documents";
import { type DocumentRecord, documentSchema } from "@/src/stores/schemas/document";

export function RenameDocumentSheet({
	document: { id, title },
	...sheet
}: SheetControlProps & { document: Pick<DocumentRecord, "id" | "title"> }): ReactNode {
	const vault = useVault();
	return (
		<PromptSheet
			{...sheet}
			title="Rename document"
			label="Title"
			submitLabel="Rename"
			initialText={title}
			schema={documentSchema.shape.title}
			draftKey={{ ownerId: id, formName: "renameDocument" }}
			onSubmit={(newTitle) => renameDocument(vault, id, newTitle)}
		/>
	);
}
