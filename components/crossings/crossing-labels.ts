import type { LucideIcon } from "lucide-react-native";
import ArrowDownLeft from "lucide-react-native/icons/arrow-down-left";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import Ban from "lucide-react-native/icons/ban";
import { type CrossingStatus, getCrossingStatus } from "@/src/actions/crossings";
import type { Crossing } from "@/src/stores/schemas/crossing";
import type { Tone } from "@/theme/colors";

interface StatusAppearance {
	readonly label: string;
	readonly icon: LucideIcon;
	readonly tone: Tone;
	readonly destinationLabel: string;
	readonly payloadLabel: string;
}

export const STATUSES: Record<CrossingStatus, StatusAppearance> = {
	sent: {
		label: "Sent",
		icon: ArrowUpRight,
		tone: "warning",
		destinationLabel: "To",
		payloadLabel: "The exact words that left",
	},
	received: {
		label: "Received",
		icon: ArrowDownLeft,
		tone: "info",
		destinationLabel: "From",
		payloadLabel: "Exactly what came back",
	},
	blocked: {
		label: "Blocked",
		icon: Ban,
		tone: "error",
		destinationLabel: "Meant for",
		payloadLabel: "The words that were stopped",
	},
};

export const CHANNEL_LABELS: Record<Crossing["channel"], string> = {
	ai: "AI",
	nearby: "Nearby AI",
	search: "Search",
	fetch: "Link",
	export: "Export",
};

export const RESULT_BADGES: Record<Crossing["screenResult"], { label: string; tone?: Tone }> = {
	clean: { label: "Clean" },
	edited: { label: "Edited", tone: "warning" },
	blocked: { label: "Blocked", tone: "error" },
};

export type CrossingFilter = "all" | CrossingStatus | Crossing["channel"];

export const FILTERS: readonly { id: CrossingFilter; label: string }[] = [
	{ id: "all", label: "All" },
	{ id: "sent", label: "Sent" },
	{ id: "received", label: "Received" },
	{ id: "blocked", label: "Blocked" },
	{ id: "ai", label: "AI" },
	{ id: "search", label: "Search" },
	{ id: "fetch", label: "Links" },
	{ id: "export", label: "Exports" },
];

export function matchesFilter(crossing: Crossing, filter: CrossingFilter): boolean {
	const channel = crossing.channel === "nearby" ? "ai" : crossing.channel;
	return filter === "all" || filter === channel || filter === getCrossingStatus(crossing);
}

/** An export may hold protected names on purpose, so "Clean" would mislead. */
export function isScreened({ channel }: Crossing): boolean {
	return channel !== "export";
}
