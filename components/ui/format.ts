import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

const numberFormat = new Intl.NumberFormat("en-GB");

export function formatNumber(value: number): string {
	return numberFormat.format(value);
}

/** For example "1 word" or "2,418 words". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
	return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** For example "14:32". */
export function formatTime(time: number): string {
	return format(time, "HH:mm");
}

/** For example "Today", "Yesterday", "Monday", "28 Dec" or "28 Dec 2025". */
export function formatDay(time: number, currentTime: number): string {
	const dayCount = differenceInCalendarDays(currentTime, time);
	if (dayCount === 0) return "Today";
	if (dayCount === 1) return "Yesterday";
	if (dayCount > 1 && dayCount < 7) return format(time, "EEEE");
	return format(time, isSameYear(time, currentTime) ? "d MMM" : "d MMM yyyy");
}

/** For example "Yesterday, 14:32". */
export function formatDayAndTime(time: number, currentTime: number): string {
	return `${formatDay(time, currentTime)}, ${formatTime(time)}`;
}

/** For example "Just now", "2 min ago" or "14:32", and the day for anything before today. */
export function formatRelativeTime(time: number, currentTime: number): string {
	const minuteCount = differenceInMinutes(currentTime, time);
	if (minuteCount === 0) return "Just now";
	if (minuteCount > 0 && minuteCount < 60) return `${minuteCount} min ago`;
	return differenceInCalendarDays(currentTime, time) === 0
		? formatTime(time)
		: formatDay(time, currentTime);
}
