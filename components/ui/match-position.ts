import { formatCount, formatNumber } from "./format";

/** For example "2 of 14". `matchNumber` starts at 1, and is 0 while no match is active. */
export function formatMatchPosition(matchNumber: number, matchCount: number): string {
	if (matchCount === 0) return "No matches";
	if (matchNumber === 0) return formatCount(matchCount, "match", "matches");
	return `${formatNumber(matchNumber)} of ${formatNumber(matchCount)}`;
}
