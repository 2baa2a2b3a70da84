import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { MenuSheet } from "@/components/ui/menu-sheet";
import type { SheetControlProps } from "@/components/ui/sheet";
import { useShowToast } from "@/contexts/toast-context";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useSheet } from "@/hooks/use-sheet";
import { deleteDocument, duplicateDocument, undoDocumentDeletion } from "@/src/actions/documents";
import type { DocumentRecord } from "@/src/stores/schemas/document";
import { RenameDocumentSheet } from "./rename-document-sheet";

interface DocumentMenuProps extends SheetControlProps {
	document: DocumentRecord;
	/** Omit it if the project has no other document. */
	onMove?(): void;
	onDeleted(successorId: string): void;
}

/** The actions on one document, with the sheets that they lead to. */
export function DocumentMenu({
	document,
	onMove,
	onDeleted,
	...menu
}: DocumentMenuProps): ReactNode {
	const { id, title } = document;
	const vault = useVault();
	const showToast = useShowToast();
	const renameSheet = useSheet();
	const deleteSheet = useSheet();
	const duplication = useAction(() => duplicateDocument(vault, id));
	const undo = useAction(async () => {
		await undoDocumentDeletion(vault, id);
		showToast({ message: `“${title}” is back among your documents` });
	});

	async function confirmDeletion(): Promise<void> {
		onDeleted(await deleteDocument(vault, id));
		showToast({ message: "Document deleted", action: { label: "Undo", onPress: undo.runAction } });
	}

	return (
		<>
			<MenuSheet
				{...menu}
				title={title}
				items={[
					{ label: "Rename", icon: Pencil, onPress: renameSheet.openSheet },
					{ label: "Duplicate", icon: Copy, onPress: duplication.runAction },
					...(onMove ? [{ label: "Move", icon: ArrowUpDown, onPress: onMove }] : []),
					{ label: "Delete", icon: Trash, isDestructive: true, onPress: deleteSheet.openSheet },
				]}
			/>
			<RenameDocumentSheet
				document={document}
				isOpen={renameSheet.isOpen}
				onClose={renameSheet.closeSheet}
			/>
			<ConfirmSheet
				isOpen={deleteSheet.isOpen}
				onClose={deleteSheet.closeSheet}
				title="Delete this document?"
				message={`“${title}” will be erased with its history and branches. You have a few seconds to undo it.`}
				confirmLabel="Delete"
				isDestructive
				onConfirm={confirmDeletion}
			/>
		</>
	);
}
