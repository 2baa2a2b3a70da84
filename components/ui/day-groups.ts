import { isSameDay } from "date-fns/isSameDay";
import { formatDay } from "./format";

interface DayRow<Item> {
	readonly item: Item;
	/** Set on the first row of each day. */
	readonly dayLabel: string | undefined;
}

/** Prepares chronological `items` for a flat list that has a heading above each day. */
export function groupByDay<Item>(
	items: readonly Item[],
	getTime: (item: Item) => number,
	currentTime: number,
): DayRow<Item>[] {
	return items.map((item, index) => {
		const previous = items[index - 1];
		const isFirstOfDay = previous === undefined || !isSameDay(getTime(previous), getTime(item));
		return { item, dayLabel: isFirstOfDay ? formatDay(getTime(item), currentTime) : undefined };
	});
}
