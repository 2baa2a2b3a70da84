import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import FolderOpen from "lucide-react-native/icons/folder-open";
import FolderSync from "lucide-react-native/icons/folder-sync";
import FolderX from "lucide-react-native/icons/folder-x";
import HardDrive from "lucide-react-native/icons/hard-drive";
import KeyRound from "lucide-react-native/icons/key-round";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { formatCount } from "@/components/ui/format";
import { getFailureMessage } from "@/src/services/app-error";
import type { SyncProgress, SyncState, SyncStatus } from "@/src/sync/sync-status";
import type { Tone } from "@/theme/colors";

interface StatusDescription {
	readonly title: string;
	readonly icon: LucideIcon;
	readonly tone?: Tone;
	readonly message?: string;
}

/** A state without a `message` shows that of its failure. */
const STATE_DESCRIPTIONS: Record<SyncState, StatusDescription> = {
	off: {
		title: "Write on all your devices",
		icon: FolderSync,
		message:
			"Choose a folder in your own cloud storage, such as iCloud Drive or Nextcloud. Carrel keeps an encrypted copy there.",
	},
	idle: {
		title: "Up to date",
		icon: Check,
		tone: "success",
		message: "Your storage service carries the folder’s changes to your other devices.",
	},
	syncing: {
		title: "Syncing…",
		icon: RefreshCw,
		tone: "accent",
		message: "You can leave this screen and keep writing while Carrel syncs.",
	},
	offline: {
		title: "Offline",
		icon: WifiOff,
		tone: "warning",
		message: "Your work is saved on this device, and will sync when you are back online.",
	},
	accessLost: { title: "Access lost", icon: FolderX, tone: "error" },
	emptied: { title: "Folder emptied", icon: FolderOpen, tone: "warning" },
	storageFull: { title: "Storage full", icon: HardDrive, tone: "error" },
	passphraseChanged: { title: "Passphrase changed", icon: KeyRound, tone: "warning" },
	failed: { title: "Could not sync", icon: TriangleAlert, tone: "error" },
};

export const PHASE_LABELS: Record<SyncProgress["phase"], string> = {
	receiving: "Receiving changes",
	merging: "Merging changes",
	sending: "Sending changes",
	blobs: "Copying PDFs and recordings",
};

export function describeSyncStatus({
	state,
	failure,
	waitingFileCount,
}: SyncStatus): StatusDescription {
	if (failure)
		return {
			...STATE_DESCRIPTIONS[state === "off" ? "failed" : state],
			message: getFailureMessage(failure),
		};
	if (state !== "idle" || !waitingFileCount) return STATE_DESCRIPTIONS[state];
	return {
		title: `Waiting for ${formatCount(waitingFileCount, "file")}`,
		icon: Clock,
		tone: "info",
		message: "Some changes have not finished arriving in the folder. Carrel will keep trying.",
	};
}
