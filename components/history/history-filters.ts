import type { Version } from "@/src/stores/schemas/version";

export interface HistoryFilter {
	readonly label: string;
	/** The first kind supplies the empty state's icon. */
	readonly kinds: readonly [Version["kind"], ...Version["kind"][]];
	readonly emptyTitle: string;
	readonly emptyMessage: string;
}

export const HISTORY_FILTERS: readonly [HistoryFilter, ...HistoryFilter[]] = [
	{
		label: "All",
		kinds: ["edit", "snapshot", "adopted", "restore"],
		emptyTitle: "No versions yet",
		emptyMessage: "Carrel keeps a version whenever you pause, and never removes one.",
	},
	{
		label: "Snapshots",
		kinds: ["snapshot"],
		emptyTitle: "No snapshots yet",
		emptyMessage: "Name the page as it is now, so that it is easy to come back to.",
	},
	{
		label: "Adopted",
		kinds: ["adopted"],
		emptyTitle: "Nothing adopted yet",
		emptyMessage: "When you adopt a branch from the co-author, it appears here.",
	},
	{
		label: "Edits",
		kinds: ["edit", "restore"],
		emptyTitle: "No edits yet",
		emptyMessage: "Carrel keeps a version whenever you pause or leave the page.",
	},
];
