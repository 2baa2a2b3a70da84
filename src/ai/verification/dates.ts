import type { TextMatch } from "@/src/documents/text-search";

/** A date or a figure. */
export interface ValueMatch extends TextMatch {
	/** Equal for all ways of writing the value. */
	readonly key: string;
	/** The keys of less exact statements that this one supports, as "1 May 2024" does "May 2024". */
	readonly impliedKeys: readonly string[];
}

const MONTH_PREFIXES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const MONTH = String.raw`(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\b`;
const DAY = String.raw`([0-3]?\d)(?:st|nd|rd|th)?`;
const YEAR = String.raw`((?:1[5-9]|2[01])\d\d)`;
const OPTIONAL_YEAR = String.raw`(?:\.?,?[\s-]+${YEAR})?`;
/** A two-digit year above this is in the 1900s. */
const MAX_SHORT_YEAR = 40;

/** `fields` names the groups of `source` in order: day, month or year. */
const DATE_FORMATS = [
	{ fields: "ymd", source: String.raw`${YEAR}[-/]([01]\d)[-/]([0-3]\d)` },
	{ fields: "dmy", source: `${DAY}[./-]${DAY}[./-]${YEAR}` },
	{ fields: "dmy", source: String.raw`${DAY}/${DAY}/(\d\d)` },
	{ fields: "dmy", source: String.raw`${DAY}[\s-]+(?:(?:day\s+)?of\s+)?${MONTH}${OPTIONAL_YEAR}` },
	{ fields: "my", source: String.raw`${MONTH}\.?,?\s+(?:of\s+)?${YEAR}` },
	{ fields: "mdy", source: String.raw`${MONTH}\.?\s+${DAY}${OPTIONAL_YEAR}` },
];
const GROUP_FIELDS = DATE_FORMATS.flatMap(({ fields }) => [...fields]);
const DATE_PATTERN = new RegExp(
	String.raw`\b(?<!\d[.,])(?:${DATE_FORMATS.map(({ source }) => source).join("|")})(?![.,]?\d)`,
	"gi",
);

/** A date in digits is read day first, unless that is impossible. */
export function findDates(text: string): ValueMatch[] {
	return [...text.matchAll(DATE_PATTERN)].flatMap((match) => {
		const [year, dayField, monthField] = [..."ydm"].map((field) =>
			match.slice(1).find((group, index) => group && GROUP_FIELDS[index] === field),
		);
		const [day = "", month = ""] =
			Number(monthField) > 12 ? [monthField, dayField] : [dayField, monthField];
		const monthNumber =
			Number(month) || MONTH_PREFIXES.indexOf(month.slice(0, 3).toLowerCase()) + 1;
		// In lower case these are verbs, as in "clause 3 may apply".
		if (month === "may" || month === "march" || monthNumber < 1 || monthNumber > 12) return [];

		const fullYear = expandYear(year ?? "");
		const dayNumber = Number(day) || "";
		return {
			start: match.index,
			end: match.index + match[0].length,
			key: `${fullYear}/${monthNumber}/${dayNumber}`,
			impliedKeys: [`/${monthNumber}/${dayNumber}`, `${fullYear}/${monthNumber}/`, fullYear],
		};
	});
}

function expandYear(year: string): string {
	if (year.length !== 2) return year;
	return `${Number(year) > MAX_SHORT_YEAR ? 19 : 20}${year}`;
}
