import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { ExportSheet } from "@/components/export/export-sheet";
import { ExportOriginalSheet } from "@/components/source-detail/export-original-sheet";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import type { MenuItem } from "@/components/ui/menu-sheet";
import { PromptSheet } from "@/components/ui/prompt-sheet";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useSheet } from "@/hooks/use-sheet";
import { listCitingDocuments } from "@/src/actions/clips-citations";
import { deleteSource, hasOriginalPdf, renameSource } from "@/src/actions/sources";
import type { DocumentRecord } from "@/src/stores/schemas/document";
import { type Source, sourceSchema } from "@/src/stores/schemas/source";

/** Returns a source's menu items and the sheets that they open, which the caller renders. */
export function useSourceActions(
	source: Source,
	onDeleted?: () => void,
): { menuItems: MenuItem[]; sheets: ReactNode } {
	const vault = useVault();
	const renameSheet = useSheet();
	const deleteSheet = useSheet();
	const [citingDocuments, setCitingDocuments] = useState<DocumentRecord[]>([]);
	const exportSheet = useSheet();
	const deletionCheck = useAction(() =>
		listCitingDocuments(vault, source).then(setCitingDocuments),
	);

	// The check decrypts every document of the project, so the sheet does not wait for it.
	function startDeletion(): void {
		deleteSheet.openSheet();
		void deletionCheck.runAction();
	}

	const isNote = source.kind === "note";
	const exportItem = { label: "Export", icon: Share, onPress: exportSheet.openSheet };
	const exportProps = { isOpen: exportSheet.isOpen, onClose: exportSheet.closeSheet };
	return {
		menuItems: [
			{ label: "Rename", icon: Pencil, onPress: renameSheet.openSheet },
			...(isNote || hasOriginalPdf(source) ? [exportItem] : []),
			{ label: "Delete", icon: Trash, isDestructive: true, onPress: startDeletion },
		],
		sheets: (
			<>
				<PromptSheet
					isOpen={renameSheet.isOpen}
					onClose={renameSheet.closeSheet}
					title="Rename source"
					label="Title"
					submitLabel="Rename"
					initialText={source.title}
					schema={sourceSchema.shape.title}
					draftKey={{ ownerId: source.id, formName: "renameSource" }}
					onSubmit={(title) => renameSource(vault, source.id, title)}
				/>
				{isNote ? (
					<ExportSheet note={source} {...exportProps} />
				) : (
					<ExportOriginalSheet source={source} {...exportProps} />
				)}
				<ConfirmSheet
					isOpen={deleteSheet.isOpen}
					onClose={deleteSheet.closeSheet}
					title={`Delete “${source.title}”?`}
					message={
						deletionCheck.isPending
							? "Checking which documents cite it…"
							: describeDeletion(citingDocuments)
					}
					confirmLabel="Delete"
					isDestructive
					isConfirmDisabled={deletionCheck.isPending}
					onConfirm={() => deleteSource(vault, source.id).then(onDeleted)}
				/>
			</>
		),
	};
}

function describeDeletion(citingDocuments: DocumentRecord[]): string {
	const titles = citingDocuments.map(({ title }) => `“${title}”`);
	if (titles.length === 0)
		return "It will be removed from this project’s research. This cannot be undone.";
	const titleList = [titles.slice(0, -1).join(", "), titles.at(-1)].filter(Boolean).join(" and ");
	return `It is cited in ${titleList}. Your quotations and citations will stay, but they will no longer open this source. This cannot be undone.`;
}
