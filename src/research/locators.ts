const PAGE_PATTERN = /^p\. (\d+)$/;

/** Returns the locator of a passage: a range such as "pp. 14–15" for pages, and otherwise `first`. */
export function joinLocators(first: string, last: string): string {
	const [firstPage, lastPage] = [first, last].map((locator) => PAGE_PATTERN.exec(locator)?.[1]);
	return firstPage && lastPage && first !== last ? `pp. ${firstPage}–${lastPage}` : first;
}

/** For example "Page 14" or "12:40". */
export function formatLocatorHeading(locator: string): string {
	return locator.replace(PAGE_PATTERN, "Page $1");
}
