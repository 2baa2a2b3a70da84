import { router } from "expo-router";
import type { ReactNode } from "react";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import type { SheetControlProps } from "@/components/ui/sheet";
import { useShowToast } from "@/contexts/toast-context";
import { useVault } from "@/contexts/vault-context";
import { restoreVersion } from "@/src/actions/versions";
import type { Version } from "@/src/stores/schemas/version";

interface RestoreSheetProps extends SheetControlProps {
	version: Version;
}

export function RestoreSheet({ version, isOpen, onClose }: RestoreSheetProps): ReactNode {
	const vault = useVault();
	const showToast = useShowToast();

	async function restoreAndOpenEditor(): Promise<void> {
		await restoreVersion(vault, version.id);
		showToast({ message: "Version restored" });
		router.dismissTo(`/documents/${version.documentId}`);
	}

	return (
		<ConfirmSheet
			isOpen={isOpen}
			onClose={onClose}
			title="Restore this version?"
			message="It becomes your page. What is on the page now stays in History, so nothing is lost."
			confirmLabel="Restore"
			onConfirm={restoreAndOpenEditor}
		/>
	);
}
