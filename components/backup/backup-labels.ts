import { format } from "date-fns/format";

/** For example "9 January 2027 at 14:32". */
export function formatBackupTime(time: number): string {
	return format(time, "d MMMM yyyy 'at' HH:mm");
}

/** For example "42%". */
export function formatPercentage(fraction: number): string {
	return `${Math.round(fraction * 100)}%`;
}
