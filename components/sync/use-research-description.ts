import { useIsSyncOn } from "./use-sync-status";

/** Qualifies the `description` of a `keepResearchLocal` switch, which does not restrict sync. */
export function useResearchDescription(description: string): string {
	return useIsSyncOn() ? `${description}. Research still syncs, encrypted.` : description;
}
