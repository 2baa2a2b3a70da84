import FileLock from "lucide-react-native/icons/file-lock";
import { type ReactNode, useState } from "react";
import { SummaryCard } from "@/components/import/summary-card";
import { Button } from "@/components/ui/button";
import { SecretField } from "@/components/ui/secret-field";
import { useAction } from "@/hooks/use-action";
import type { PickedBackup } from "@/src/actions/backup-restore-flow";
import { formatByteCount } from "@/src/services/byte-count";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { useBackupFlows } from "./backup-flows-context";

/** The parts of the passphrase form, which setup and the restore screen lay out differently. */
export function useRestoreForm(
	backup: PickedBackup,
	onVaultCreated?: (vault: UnlockedVault) => void,
): Record<"fileCard" | "passphraseField" | "submitButton", ReactNode> {
	const { restoreFlow } = useBackupFlows();
	const [passphrase, setPassphrase] = useState("");
	const { runAction, isPending, errorMessage } = useAction(
		() => restoreFlow.startRestore(backup, passphrase, onVaultCreated),
		"inline",
	);
	const { name, byteCount } = backup.file;
	return {
		fileCard: (
			<SummaryCard
				icon={FileLock}
				title={name}
				description={`Encrypted · ${formatByteCount(byteCount)}`}
			/>
		),
		passphraseField: (
			<SecretField
				label="Backup’s passphrase"
				autoFocus
				value={passphrase}
				onChangeText={setPassphrase}
				returnKeyType="go"
				onSubmitEditing={runAction}
				errorMessage={errorMessage}
			/>
		),
		submitButton: <Button label="Restore" isPending={isPending} onPress={runAction} />,
	};
}
