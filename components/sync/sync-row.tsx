import { router } from "expo-router";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { formatRelativeTime } from "@/components/ui/format";
import { ListRow } from "@/components/ui/list-row";
import { useCurrentTime } from "@/hooks/use-current-time";
import type { SyncStatus } from "@/src/sync/sync-status";
import { describeSyncStatus } from "./sync-labels";
import { useSyncStatus } from "./use-sync-status";

export function SyncRow(): ReactNode {
	const value = summarizeStatus(useSyncStatus(), useCurrentTime());
	return (
		<ListRow
			icon={RefreshCw}
			title="Sync"
			value={value}
			onPress={() => router.push("/settings/sync")}
		/>
	);
}

function summarizeStatus(status: SyncStatus, currentTime: number): string {
	if (status.state === "off") return "Off";
	if (status.failure) return "Paused";
	if (status.state === "idle" && !status.waitingFileCount && status.lastSyncTime !== undefined)
		return formatRelativeTime(status.lastSyncTime, currentTime);
	return describeSyncStatus(status).title;
}
