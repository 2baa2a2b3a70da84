import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useJobs, useStoreSnapshot } from "@/hooks/use-records";

/** Each queued link is the target of a job, so no other source is decrypted. */
export function useQueuedLinkCount(projectId: string): number {
	const { store } = useVault();
	const targetIds = useJobs().map(({ targetId }) => targetId);
	useAsyncValue(targetIds.join(), () => store.loadRecordsById("sources", targetIds));
	const sources = useStoreSnapshot("sources", () => store.getRecords("sources", projectId));
	return sources.filter(({ state, pendingLink }) => state === "queued" && pendingLink).length;
}
