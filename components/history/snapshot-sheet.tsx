import type { ReactNode } from "react";
import { PromptSheet } from "@/components/ui/prompt-sheet";
import type { SheetControlProps } from "@/components/ui/sheet";
import { useShowToast } from "@/contexts/toast-context";
import { useVault } from "@/contexts/vault-context";
import { createSnapshot } from "@/src/actions/versions";
import type { DocumentController } from "@/src/editor/document-controller";
import { snapshotNameSchema } from "@/src/stores/schemas/version";

interface SnapshotSheetProps extends SheetControlProps {
	controller: Pick<DocumentController, "documentId">;
}

export function SnapshotSheet({ controller, isOpen, onClose }: SnapshotSheetProps): ReactNode {
	const vault = useVault();
	const showToast = useShowToast();

	async function saveSnapshot(name: string): Promise<void> {
		await createSnapshot(vault, controller.documentId, name);
		vault.services.systemUi.playHaptic("light");
		showToast({ message: "Snapshot saved" });
	}

	return (
		<PromptSheet
			isOpen={isOpen}
			onClose={onClose}
			title="New snapshot"
			label="Name (optional)"
			submitLabel="Save"
			schema={snapshotNameSchema}
			draftKey={{ ownerId: controller.documentId, formName: "snapshot" }}
			onSubmit={saveSnapshot}
		/>
	);
}
