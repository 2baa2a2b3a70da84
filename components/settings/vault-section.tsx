import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";
import Timer from "lucide-react-native/icons/timer";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { BackupRow } from "@/components/backup/backup-row";
import { SyncRow } from "@/components/sync/sync-row";
import { formatCount } from "@/components/ui/format";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { EraseSheet } from "@/components/vault/erase-sheet";
import { useSession } from "@/contexts/session-context";
import { useSettings } from "@/hooks/use-records";
import { useSheet } from "@/hooks/use-sheet";
import { AutoLockSheet } from "./auto-lock-sheet";
import { BiometricRow } from "./biometric-row";

export function VaultSection(): ReactNode {
	const session = useSession();
	const { autoLockMinutes } = useSettings();
	const autoLockSheet = useSheet();
	const eraseSheet = useSheet();
	return (
		<Section label="Vault">
			<ListGroup>
				<SyncRow />
				<BackupRow />
				<BiometricRow />
				<ListRow
					icon={Timer}
					title="Auto-lock"
					value={formatCount(autoLockMinutes, "minute")}
					onPress={autoLockSheet.openSheet}
				/>
				<ListRow
					icon={KeyRound}
					title="Change passphrase"
					onPress={() => router.push("/settings/passphrase")}
				/>
				<ListRow icon={Lock} title="Lock now" trailing={null} onPress={() => session.lockVault()} />
				<ListRow
					icon={Trash}
					title="Erase and start over"
					isDestructive
					trailing={null}
					onPress={eraseSheet.openSheet}
				/>
			</ListGroup>
			<AutoLockSheet isOpen={autoLockSheet.isOpen} onClose={autoLockSheet.closeSheet} />
			<EraseSheet isOpen={eraseSheet.isOpen} onClose={eraseSheet.closeSheet} />
		</Section>
	);
}
