import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useQueuedLinkCount } from "@/components/sources/use-queued-link-count";
import { Banner } from "@/components/ui/banner";
import { formatCount } from "@/components/ui/format";
import { useRecords } from "@/hooks/use-records";

/** Counts the project's links and searches that wait for a connection. */
export function OfflineBanner({ projectId }: { projectId: string }): ReactNode {
	const linkCount = useQueuedLinkCount(projectId);
	const { records: searches } = useRecords("searchRequests", projectId);
	const queueStatus = describeQueue(
		linkCount,
		searches.filter(({ state }) => state === "queued").length,
	);
	return <Banner tone="warning" icon={WifiOff} message={`You are offline. ${queueStatus}`} />;
}

function describeQueue(linkCount: number, searchCount: number): string {
	const subjects = [
		linkCount > 0 && formatCount(linkCount, "link"),
		searchCount > 0 && formatCount(searchCount, "search", "searches"),
	].filter(Boolean);
	if (subjects.length === 0) return "Links and searches will wait.";
	return `${subjects.join(" and ")} ${linkCount + searchCount === 1 ? "is" : "are"} waiting.`;
}
