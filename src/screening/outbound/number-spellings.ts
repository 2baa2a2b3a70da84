import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { getTokenKeys } from "@/src/entities/tokenizer";

// Separators are spaces throughout, because matching ignores them.
const DATE_INPUT_FORMATS = [
	"d M yy",
	"M d yy",
	"d MMMM yy",
	"MMMM d yy",
	"d M yyyy",
	"M d yyyy",
	"yyyy M d",
	"d MMMM yyyy",
	"MMMM d yyyy",
	"yyyy MMMM d",
	"yyyyMMdd",
	"ddMMyyyy",
	"MMddyyyy",
	"ddMMyy",
];
const DAY_MONTH_FORMATS = ["d M", "d MM", "dd M", "dd MM", "M d", "M dd", "MM d", "MM dd"].concat(
	["MMM", "MMMM"].flatMap((month) => [
		`d ${month}`,
		`dd ${month}`,
		`do ${month}`,
		`do 'of' ${month}`,
		`do 'day of' ${month}`,
		`${month} d`,
		`${month} dd`,
		`${month} do`,
		`${month} 'the' do`,
	]),
);
const DATE_OUTPUT_FORMATS = DAY_MONTH_FORMATS.flatMap((dayMonth) => [
	`${dayMonth} yyyy`,
	`${dayMonth} yy`,
]).concat("yyyy MM dd", "yyyy M d", "yyyy MMM d", "yyyy MMMM d");
/** A two-digit year is read in both centuries: "28" as 1928 and as 2028. */
const REFERENCE_DATES = [new Date(1950, 0, 1), new Date(2000, 0, 1)];
/** The lookahead lets matches overlap, because a number such as an age can precede the date. */
const DATE_PATTERN = /\b(?=(\d+ (?:\d+|[a-z]+) \d+|[a-z]+ \d+ \d+|\d{8}|\d{6}\b))/g;

const MAGNITUDES = [
	{ factor: 1e3, units: ["k", "thousand"] },
	{ factor: 1e6, units: ["m", "mn", "mm", "million"] },
	{ factor: 1e9, units: ["b", "bn", "billion"] },
];
const AMOUNT_PATTERN = /(\d+(?:[,\s]\d{3})*(?:\.\d+)?)\s*([a-z]*)/gi;
const MIN_IDENTIFYING_AMOUNT = 1000;
const MIN_IDENTIFYING_DIGIT_COUNT = 5;

function parseDates(dateText: string): Date[] {
	return DATE_INPUT_FORMATS.flatMap((inputFormat) => {
		const referenceDates = inputFormat.includes("yyyy")
			? REFERENCE_DATES.slice(1)
			: REFERENCE_DATES;
		return referenceDates.map((referenceDate) => parse(dateText, inputFormat, referenceDate));
	}).filter((date) => isValid(date) && date.getFullYear() >= 1000);
}

/** Returns other spellings of the date in `value`. "03/04/1980" is read in both orders. */
export function listDateSpellings(value: string): string[] {
	const normalizedValue = getTokenKeys(value)
		.filter((key) => !/^(?:st|nd|rd|th|of)$/.test(key))
		.map((key) => (key === "sept" ? "sep" : key))
		.join(" ");
	const times = [...normalizedValue.matchAll(DATE_PATTERN)].flatMap(([, dateText = ""]) =>
		parseDates(dateText).map((date) => date.getTime()),
	);
	return [...new Set(times)]
		.flatMap((time) => DATE_OUTPUT_FORMATS.map((outputFormat) => format(time, outputFormat)))
		.flatMap((spelling) => [spelling, spelling.replace("Sep ", "Sept ")]);
}

/** Returns other spellings of each amount in `value`: "4,500,000" and "4.5 million" for "£4.5m". */
export function listAmountSpellings(value: string): string[] {
	return [...value.matchAll(AMOUNT_PATTERN)].flatMap(([, digits = "", unit = ""]) => {
		const magnitude = MAGNITUDES.find(({ units }) => units.includes(unit.toLowerCase()));
		const number = Number(digits.replace(/[,\s]/g, ""));
		const amount = magnitude ? Math.round(number * magnitude.factor) : Math.floor(number);
		const isYear = !magnitude && /^(?:19|20)\d\d$/.test(digits);
		if (amount < MIN_IDENTIFYING_AMOUNT || isYear) return [];
		const abbreviations = MAGNITUDES.filter(({ factor }) => amount >= factor / 10).flatMap(
			({ factor, units }) => units.map((name) => `${amount / factor} ${name}`),
		);
		return [String(amount), String(amount).replace(/\B(?=(?:\d{3})+$)/g, ","), ...abbreviations];
	});
}

/** Returns the reference in `value` without its letter prefix and without leading zeros. */
export function listReferenceSpellings(value: string): string[] {
	return [
		value.replace(/^\D+/, ""),
		value.replace(/^[\D0]+/, ""),
		...(value.match(/\d+/g) ?? []),
	].filter((spelling) => spelling.replace(/\D/g, "").length >= MIN_IDENTIFYING_DIGIT_COUNT);
}

/** Returns each short code in `value`, which can list several: "HM/1234, AB/77", "P-07 (pilot)". */
export function findCodes(value: string): string[] {
	return value.match(/\b[a-z]+[-/]?\d{2}[\w/-]*/gi) ?? [];
}
