import { router } from "expo-router";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import { describeSyncStatus } from "./sync-labels";
import { useSyncStatus } from "./use-sync-status";

/** Reports a stopped sync outside Settings, where it could go unnoticed for weeks. */
export function SyncFailureBanner(): ReactNode {
	const status = useSyncStatus();
	if (!status.failure) return null;
	const { icon, tone = "error", title } = describeSyncStatus(status);
	const message =
		status.state === "failed" || status.state === "off"
			? title
			: `Sync is paused: ${title.toLowerCase()}`;
	return (
		<Banner
			tone={tone}
			icon={icon}
			message={message}
			action={{ label: "Review", onPress: () => router.push("/settings/sync") }}
		/>
	);
}
