import Clock from "lucide-react-native/icons/clock";
import Folder from "lucide-react-native/icons/folder";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { formatRelativeTime } from "@/components/ui/format";
import { ScreenHeader } from "@/components/ui/headers";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow, SwitchRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Spinner } from "@/components/ui/spinner";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useSheet } from "@/hooks/use-sheet";
import {
	disableSync,
	refillSyncDirectory,
	supplySyncPassphrase,
	syncVault,
} from "@/src/actions/sync";
import { PassphraseSheet } from "./passphrase-sheet";
import { SyncGuidance } from "./sync-guidance";
import { SyncStatusCard } from "./sync-status-card";
import { useDirectoryPicker } from "./use-directory-picker";
import { useSyncStatus } from "./use-sync-status";

export function SyncScreen(): ReactNode {
	const vault = useVault();
	const status = useSyncStatus();
	const { state, directoryName, lastSyncTime } = status;
	const isOn = state !== "off";
	const currentTime = useCurrentTime();
	const picker = useDirectoryPicker();
	const passphraseSheet = useSheet();
	const disableSheet = useSheet();
	const manualSync = useAction(() => syncVault(vault));
	const refill = useAction(() => refillSyncDirectory(vault));

	function renderMainButton(): ReactNode {
		switch (state) {
			case "off":
			case "accessLost":
				return (
					<Button
						label={isOn ? "Choose the folder again" : "Choose a folder"}
						isPending={picker.isPending}
						onPress={picker.pickDirectory}
					/>
				);
			case "emptied":
				return (
					<Button
						label="Refill from this device"
						isPending={refill.isPending}
						onPress={refill.runAction}
					/>
				);
			case "passphraseChanged":
				return <Button label="Enter the new passphrase" onPress={passphraseSheet.openSheet} />;
			default:
				return (
					<Button
						label={status.failure ? "Try again" : "Sync now"}
						isDisabled={state === "offline"}
						isPending={manualSync.isPending || state === "syncing"}
						onPress={manualSync.runAction}
					/>
				);
		}
	}

	return (
		<Screen>
			<ScreenHeader title="Sync" />
			<ScrollArea>
				<SyncStatusCard status={status}>{renderMainButton()}</SyncStatusCard>
				<ListGroup>
					<SwitchRow
						icon={RefreshCw}
						title="Sync this vault"
						isOn={isOn}
						onChange={() => (isOn ? disableSheet.openSheet() : picker.pickDirectory())}
					/>
					{isOn && (
						<ListRow
							icon={Folder}
							title="Folder"
							value={directoryName}
							trailing={picker.isPending ? <Spinner /> : undefined}
							onPress={picker.pickDirectory}
						/>
					)}
					{isOn && (
						<ListRow
							icon={Clock}
							title="Last synced"
							value={
								lastSyncTime === undefined
									? "Not yet"
									: formatRelativeTime(lastSyncTime, currentTime)
							}
						/>
					)}
				</ListGroup>
				<SyncGuidance />
			</ScrollArea>
			{picker.sheets}
			<PassphraseSheet
				isOpen={passphraseSheet.isOpen}
				onClose={passphraseSheet.closeSheet}
				title="Enter the new passphrase"
				message="From now on it will unlock this device too. What you wrote here in the meantime is kept."
				submitLabel="Resume"
				onSubmit={(passphrase) => supplySyncPassphrase(vault, passphrase)}
			/>
			<ConfirmSheet
				isOpen={disableSheet.isOpen}
				onClose={disableSheet.closeSheet}
				title="Turn off sync?"
				message="Your work stays on this device, and the encrypted copy stays in the folder. Your other devices will no longer get changes from this one."
				confirmLabel="Turn off"
				onConfirm={() => disableSync(vault)}
			/>
		</Screen>
	);
}
