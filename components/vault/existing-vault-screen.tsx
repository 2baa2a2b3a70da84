import FolderSync from "lucide-react-native/icons/folder-sync";
import { type ReactNode, useState } from "react";
import { useSetupRestore } from "@/components/backup/use-setup-restore";
import { JoinScreen } from "@/components/sync/join-screen";
import { IconTile } from "@/components/ui/icon-tile";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Spinner } from "@/components/ui/spinner";
import { ErrorText } from "@/components/ui/text-field";
import { useServices } from "@/contexts/services-context";
import { useAction } from "@/hooks/use-action";
import { pickVaultDirectory } from "@/src/actions/sync";
import type { PickedDirectory } from "@/src/services/sync-directory";
import { SetupStep } from "./setup-step";

/** Lists the ways to bring an existing vault to a fresh install. */
export function ExistingVaultScreen({ onBack }: { onBack(): void }): ReactNode {
	const services = useServices();
	const [directory, setDirectory] = useState<PickedDirectory>();
	const directoryPick = useAction(() => pickVaultDirectory(services).then(setDirectory), "inline");
	const { restoreRow, restoreScreen } = useSetupRestore();

	if (restoreScreen) return restoreScreen;
	if (directory) return <JoinScreen directory={directory} onBack={() => setDirectory(undefined)} />;
	return (
		<SetupStep
			title="Where is your vault?"
			message="Bring your work to this device. You will need the vault’s passphrase."
			onBack={onBack}
		>
			<Section footnote="Not syncing yet? On your other device, open Settings and turn on Sync.">
				<ListGroup>
					<ListRow
						leading={<IconTile icon={FolderSync} />}
						title="Join from a sync folder"
						description="Choose the folder that your other device syncs with"
						trailing={directoryPick.isPending ? <Spinner /> : undefined}
						onPress={directoryPick.runAction}
					/>
				</ListGroup>
				<ErrorText message={directoryPick.errorMessage} />
			</Section>
			{restoreRow}
		</SetupStep>
	);
}
