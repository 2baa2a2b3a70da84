import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { PromptSheet } from "@/components/ui/prompt-sheet";
import { useVault } from "@/contexts/vault-context";
import { useSheet } from "@/hooks/use-sheet";
import { createDocument } from "@/src/actions/documents";
import { documentSchema } from "@/src/stores/schemas/document";

interface NewDocumentButtonProps {
	projectId: string;
	onCreated(documentId: string): void;
}

export function NewDocumentButton({ projectId, onCreated }: NewDocumentButtonProps): ReactNode {
	const vault = useVault();
	const sheet = useSheet();
	return (
		<>
			<Button label="New document" icon={Plus} onPress={sheet.openSheet} />
			<PromptSheet
				isOpen={sheet.isOpen}
				onClose={sheet.closeSheet}
				title="New document"
				label="Title"
				submitLabel="Create"
				schema={documentSchema.shape.title}
				draftKey={{ ownerId: projectId, formName: "newDocument" }}
				onSubmit={(title) => createDocument(vault, projectId, title).then(onCreated)}
			/>
		</>
	);
}
