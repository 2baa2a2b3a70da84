import { collapseWhitespace, listLowerCaseWords } from "@/src/documents/words";

const MIN_SHARED_WORD_RATIO = 0.6;
const MAX_AUTHOR_LENGTH = 200;
const TITLE_SEPARATOR_PATTERN = /\s[|·•»/–—-]\s/;
const DATELINE_PATTERN =
	/[\s,|·•-]*(?:(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day,|Published|Updated).*/;
const DATE_SELECTORS = [
	"meta[name=citation_publication_date], meta[name=citation_date]",
	"[itemprop~=datePublished]",
	"meta[name=date i], meta[name=pubdate i], meta[name^='dc.date' i]",
	"article time[datetime], time[pubdate]",
];

/** Returns the candidates for the headline, the most prominent first. */
export function listHeadings(page: Document): string[] {
	return [...page.querySelectorAll("h1"), ...page.querySelectorAll("h2")].map((heading) =>
		collapseWhitespace(heading.textContent),
	);
}

/** Prefers the visible headline to `pageTitle`, which is often reworded or names the site. */
export function selectTitle(
	pageTitle: string,
	headings: readonly string[],
	siteName: string,
): string {
	if (pageTitle === "") return headings[0] ?? "";
	const parts = pageTitle.split(TITLE_SEPARATOR_PATTERN);
	const ownParts = parts.filter((part) => part.toLowerCase() !== siteName.toLowerCase());
	const [longestPart = pageTitle] = [...ownParts].sort((left, right) => right.length - left.length);
	const titleWords = new Set(listLowerCaseWords(longestPart));
	const headline = headings.find((heading) => {
		const words = new Set(listLowerCaseWords(heading));
		const sharedCount = [...words].filter((word) => titleWords.has(word)).length;
		return sharedCount > MIN_SHARED_WORD_RATIO * titleWords.size && sharedCount >= words.size / 3;
	});
	return headline ?? (ownParts.length === 1 ? longestPart : pageTitle);
}

export function parseAuthor(byline: string): string {
	const [firstLine = ""] = byline
		.trim()
		.replace(/^(?:written by|by)[\s:]+/i, "")
		.split("\n");
	const isName = firstLine.length <= MAX_AUTHOR_LENGTH && !firstLine.startsWith("http");
	return isName ? collapseWhitespace(firstLine.replace(DATELINE_PATTERN, "")) : "";
}

/** Reads the markup that Readability does not. Returns an empty string if there is none. */
export function findPublicationDate(page: Document): string {
	const element = DATE_SELECTORS.map((selector) => page.querySelector(selector)).find(Boolean);
	return element?.getAttribute("content") ?? element?.getAttribute("datetime") ?? "";
}

/** Drops the time. A conversion to the device's time zone could change the publisher's day. */
export function formatDate(date: string): string {
	const text = collapseWhitespace(date);
	const numericDay = /^\d{4}[-/]\d\d[-/]\d\d/.exec(text)?.[0];
	return numericDay?.replaceAll("/", "-") ?? text.replace(/(?<=\d{4}),? \d\d?:\d\d.*/, "");
}
