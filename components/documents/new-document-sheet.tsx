import type { ReactNode } from "react";
import { PromptSheet } from "@/components/ui/prompt-sheet";
import type { SheetControlProps } from "@/components/ui/sheet";
import { useVault } from "@/contexts/vault-context";
import { createDocument } from "@/src/actions/documents";
import { documentSchema } from "@/src/stores/schemas/document";

export interface NewDocumentProps {
	projectId: string;
	onCreated(documentId: string): void;
}

export function NewDocumentSheet({
	projectId,
	onCreated,
	...sheet
}: NewDocumentProps & SheetControlProps): ReactNode {
	const vault = useVault();
	return (
		<PromptSheet
			{...sheet}
			title="New document"
			label="Title"
			submitLabel="Create"
			schema={documentSchema.shape.title}
			draftKey={{ ownerId: projectId, formName: "newDocument" }}
			onSubmit={(title) => createDocument(vault, projectId, title).then(onCreated)}
		/>
	);
}
