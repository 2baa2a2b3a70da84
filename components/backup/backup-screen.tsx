import { router } from "expo-router";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import KeyRound from "lucide-react-native/icons/key-round";
import Library from "lucide-react-native/icons/library";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { PassphraseSheet } from "@/components/sync/passphrase-sheet";
import { ScreenHeader } from "@/components/ui/headers";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Section } from "@/components/ui/section";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useObservableSelector } from "@/hooks/use-observable";
import { useSheet } from "@/hooks/use-sheet";
import { useBackupFlows } from "./backup-flows-context";
import { BackupStatus } from "./backup-status";

export function BackupScreen(): ReactNode {
	const vault = useVault();
	const { backupFlow, restoreFlow } = useBackupFlows();
	const isWriting = useObservableSelector(backupFlow.state, ({ status }) => status === "writing");
	const passphraseSheet = useSheet();
	const filePick = useAction(async () => {
		if (await restoreFlow.pickFile()) router.push("/restore");
	});

	return (
		<Screen>
			<ScreenHeader title="Backup" />
			<ScrollArea>
				<BackupStatus onStart={passphraseSheet.openSheet} />
				<ListGroup>
					<ListRow
						icon={ArchiveRestore}
						title="Restore from a backup"
						description="Brings back what is missing and keeps your newer work"
						isDisabled={isWriting}
						onPress={filePick.runAction}
					/>
				</ListGroup>
				<Section label="What is in a backup">
					<ListGroup>
						<ListRow
							icon={Library}
							title="Every project"
							description="Documents with their history, research, recordings and knowledge, privileged ones too."
						/>
						<ListRow
							icon={KeyRound}
							title="Locked with your passphrase"
							description="A backup opens only with the passphrase that you had when you made it."
						/>
						<ListRow
							icon={Smartphone}
							title="Not this device’s settings"
							description="Cloud keys, models, paired devices and your choices in Settings stay here."
						/>
					</ListGroup>
				</Section>
			</ScrollArea>
			<PassphraseSheet
				isOpen={passphraseSheet.isOpen}
				onClose={passphraseSheet.closeSheet}
				title="Enter your passphrase"
				message="It locks the backup. Nobody can open the file without it."
				submitLabel="Continue"
				onSubmit={(passphrase) => backupFlow.startBackup(vault, passphrase)}
			/>
		</Screen>
	);
}
