import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { ExportSheet } from "@/components/export/export-sheet";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import type { MenuItem } from "@/components/ui/menu-sheet";
import { PromptSheet } from "@/components/ui/prompt-sheet";
import { useVault } from "@/contexts/vault-context";
import { useSheet } from "@/hooks/use-sheet";
import { deleteSource, renameSource } from "@/src/actions/sources";
import { type Source, sourceSchema } from "@/src/stores/schemas/source";

/** Returns a source's menu items and the sheets that they open, which the caller renders. */
export function useSourceActions(
	source: Source,
	onDeleted?: () => void,
): { menuItems: MenuItem[]; sheets: ReactNode } {
	const vault = useVault();
	const renameSheet = useSheet();
	const deleteSheet = useSheet();
	const exportSheet = useSheet();
	const exportItem = { label: "Export", icon: Share, onPress: exportSheet.openSheet };
	return {
		menuItems: [
			{ label: "Rename", icon: Pencil, onPress: renameSheet.openSheet },
			...(source.kind === "note" ? [exportItem] : []),
			{ label: "Delete", icon: Trash, isDestructive: true, onPress: deleteSheet.openSheet },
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
				<ExportSheet isOpen={exportSheet.isOpen} onClose={exportSheet.closeSheet} note={source} />
				<ConfirmSheet
					isOpen={deleteSheet.isOpen}
					onClose={deleteSheet.closeSheet}
					title={`Delete “${source.title}”?`}
					message="It will be removed from this project’s research. This cannot be undone."
					confirmLabel="Delete"
					isDestructive
					onConfirm={() => deleteSource(vault, source.id).then(onDeleted)}
				/>
			</>
		),
	};
}
