import type { CrossingTarget } from "../crossing-log";

/** Without a search service, a query leaves by the clipboard for the user's browser. */
export function getSearchTarget(serviceUrl: string | null): CrossingTarget {
	return { channel: "search", destination: serviceUrl ? new URL(serviceUrl).host : "Clipboard" };
}
