import { formatRelativeTime } from "@/components/ui/format";
import { useCurrentTime } from "@/hooks/use-current-time";
import type { PairedDevice } from "@/src/nearby/pairing-store";

/** For example "Last seen: 2 min ago". */
export function useLastSeenLabel({ lastSeenAt }: PairedDevice): string {
	return `Last seen: ${formatRelativeTime(lastSeenAt, useCurrentTime())}`;
}
