import type { ReactNode } from "react";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useSheet } from "@/hooks/use-sheet";
import { enableSync, pickSyncDirectory, resumeSync } from "@/src/actions/sync";
import type { PickedDirectory } from "@/src/services/sync-directory";
import { MergeVaultSheet } from "./merge-vault-sheet";
import { PassphraseSheet } from "./passphrase-sheet";

interface DirectoryPicker {
	pickDirectory(): void;
	readonly isPending: boolean;
	/** The caller renders these. */
	readonly sheets: ReactNode;
}

/** Shows the system picker, then asks for the passphrases that the directory's contents require. */
export function useDirectoryPicker(): DirectoryPicker {
	const vault = useVault();
	const enableSheet = useSheet<PickedDirectory>();
	const mergeSheet = useSheet<PickedDirectory>();
	const emptyDirectory = enableSheet.value;
	const pick = useAction(async () => {
		mergeSheet.closeSheet();
		const choice = await pickSyncDirectory(vault);
		if (choice?.contents === "noVault") enableSheet.openSheet(choice.directory);
		if (choice?.contents === "otherVault") mergeSheet.openSheet(choice.directory);
		if (choice?.contents === "thisVault") await resumeSync(vault, choice.directory);
	});

	const sheets = (
		<>
			{emptyDirectory && (
				<PassphraseSheet
					isOpen={enableSheet.isOpen}
					onClose={enableSheet.closeSheet}
					title="Sync with this folder?"
					message={`An encrypted copy of your vault will be kept in “${emptyDirectory.name}”. Enter your passphrase, which locks that copy too.`}
					submitLabel="Start sync"
					onSubmit={(passphrase) => enableSync(vault, emptyDirectory, passphrase)}
				/>
			)}
			{mergeSheet.value && (
				<MergeVaultSheet
					isOpen={mergeSheet.isOpen}
					onClose={mergeSheet.closeSheet}
					directory={mergeSheet.value}
					onPickAnother={pick.runAction}
				/>
			)}
		</>
	);
	return { pickDirectory: pick.runAction, isPending: pick.isPending, sheets };
}
