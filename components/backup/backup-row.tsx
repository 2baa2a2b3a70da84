import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import type { ReactNode } from "react";
import { formatDay } from "@/components/ui/format";
import { ListRow } from "@/components/ui/list-row";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useSettings } from "@/hooks/use-records";

export function BackupRow(): ReactNode {
	const { lastBackupTime } = useSettings();
	const currentTime = useCurrentTime();
	return (
		<ListRow
			icon={Archive}
			title="Backup"
			value={lastBackupTime === null ? "None" : formatDay(lastBackupTime, currentTime)}
			onPress={() => router.push("/settings/backup")}
		/>
	);
}
