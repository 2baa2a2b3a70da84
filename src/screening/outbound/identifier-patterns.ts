import type { MatchReason, Occurrence } from "./protected-match";

interface IdentifierRule {
	readonly reason: MatchReason;
	/** The identifier is the first group, which ends the match, or else the whole match. */
	readonly pattern: RegExp;
	readonly isIdentifier?: (text: string) => boolean;
}

interface TextRange {
	readonly start: number;
	end: number;
}

/** Longer than any label and letter prefix that a rule accepts before a digit. */
const DIGIT_CONTEXT_LENGTH = 40;
const SUBSCRIBER_DIGIT_COUNT = 8;
const DATE_PATTERN = /^(?:\d{4}([-./])\d\d?\1\d\d?|\d\d?([-./])\d\d?\2\d{4})(?!\d)/;
const YEAR_LIST_PATTERN = /^(?:1[89]|20)\d\d(?:[-/ ](?:1[89]|20)?\d\d)+$/;
const ROUND_RANGE_PATTERN = /0-\d+0$/;
const QUANTITY_PATTERN = /^[1-9]\d{0,2}(?:[ .]\d{3})+$|^\d+\.\d+$|^[1-9]\d*0{5}$/;

function isPhoneNumber(text: string): boolean {
	const digitCount = text.replace(/\D/g, "").length;
	const minDigitCount = /^[+(0]/.test(text) ? 8 : 10;
	if (/^\d{3}-\d{4}$/.test(text)) return !ROUND_RANGE_PATTERN.test(text);
	if (digitCount < minDigitCount || digitCount > 15) return false;
	return ![DATE_PATTERN, YEAR_LIST_PATTERN, QUANTITY_PATTERN].some((pattern) => pattern.test(text));
}

/** "2019/20" is a period, and "2019/04" is a case number. */
function isYearRange(text: string): boolean {
	const [first = 0, second = 0] = text.split("/").map(Number);
	return YEAR_LIST_PATTERN.test(text) && (first + 1) % 100 === second % 100;
}

// Every repetition is bounded, so that matching time is linear in the length of the text.
const IDENTIFIER_RULES: readonly IdentifierRule[] = [
	{
		reason: "referenceNumber",
		pattern:
			/\b(?:case|claim|matter|docket|file|record|account|policy|patient|passport|application|reference|ref|mrn|nhs|ssn|id)\b(?: (?:number|nos?))?[.:# ]{1,4}((?:[a-z]{1,6}[-/]?){0,2}\d(?:[a-z\d]|[-/:.][a-z\d]| \d{3}){3,24})/gi,
		isIdentifier: (text) => !/^(?:19|20)\d\d$/.test(text) && !DATE_PATTERN.test(text),
	},
	{
		reason: "referenceNumber",
		pattern: /\b(?:\d:)?\d{2,4}-[a-z]{2,4}-\d{3,8}\b|\b\d{3}-\d\d-\d{4}\b/gi,
	},
	{
		reason: "referenceNumber",
		pattern: /\b(?<![/.])\d{4,7}\/\d{2,4}\b(?!\/)/g,
		isIdentifier: (text) => !isYearRange(text),
	},
	{
		reason: "referenceNumber",
		pattern: /\b[A-Za-z]{1,5}[-/]?\d(?:[-/]?[A-Za-z]{0,4}\d){4,20}[A-Za-z]?\b/g,
	},
	// A National Insurance number. In lower case it needs its spaces: "of 120000 a" is prose.
	{
		reason: "referenceNumber",
		pattern: /\b(?:[A-Z]{2}(?:[-\s]?\d\d){3}[-\s]?[A-D]|[A-Za-z]{2}(?: \d\d){3} [a-d])\b/g,
	},
	{
		reason: "phoneNumber",
		pattern: /(?:\+|\(|\b)\d{1,15}(?:(?:[-.\u00a0\u2011 ]|\) ?| ?\()\d{1,10}){0,7}\b/g,
		isIdentifier: isPhoneNumber,
	},
	// The rule above reads adjacent numbers as one, so these two match the usual formats in any context.
	{
		reason: "phoneNumber",
		pattern:
			/(?:\+\d{1,3}(?: \(0\))?|\b(?<!\d[-.,:/])0(?=[1-9]))(?:[-–()\u00a0\u2009\u2011\u202f ]{0,2}\d){9,13}?\b/g,
		isIdentifier: (text) => !DATE_PATTERN.test(text),
	},
	{ reason: "phoneNumber", pattern: /(?:\(\d{3}\) ?|\b\d{3}[-–])\d{3}[-–]\d{4}\b/g },
];

/** Searches outwards from each "@", which is much faster than trying a pattern at every word. */
function findEmailAddresses(text: string): Occurrence[] {
	const domains = [...text.matchAll(/@[\p{L}\d-]{1,63}(?:\.[\p{L}\d-]{1,63}){1,8}/gu)];
	return domains.flatMap(({ 0: domain, index }): Occurrence[] => {
		const precedingText = text.slice(Math.max(0, index - 64), index);
		const localPart = /[\p{L}\d][\p{L}\d.'’\\_%+-]*$/u.exec(precedingText)?.[0];
		if (localPart === undefined) return [];
		return [
			{ start: index - localPart.length, end: index + domain.length, reason: "emailAddress" },
		];
	});
}

/** Returns the ranges of `text` around its digits, so that the rules skip plain prose. */
function findNumericRanges(text: string): TextRange[] {
	const ranges: TextRange[] = [];
	for (const { 0: digits, index } of text.matchAll(/\d+/g)) {
		const start = Math.max(0, index - DIGIT_CONTEXT_LENGTH);
		const end = index + digits.length + DIGIT_CONTEXT_LENGTH;
		const previous = ranges.at(-1);
		if (previous && previous.end >= start) previous.end = end;
		else ranges.push({ start, end });
	}
	return ranges;
}

function findNumbers(text: string, range: TextRange): Occurrence[] {
	const occurrences: Occurrence[] = [];
	const rangeText = text.slice(range.start, range.end);
	for (const { reason, pattern, isIdentifier } of IDENTIFIER_RULES) {
		for (let match = pattern.exec(rangeText); match; match = pattern.exec(rangeText)) {
			const identifier = match[1] ?? match[0];
			if (isIdentifier && !isIdentifier(identifier)) continue;
			const end = range.start + match.index + match[0].length;
			occurrences.push({ start: end - identifier.length, end, reason });
		}
	}
	return occurrences;
}

/** Finds email addresses, phone numbers, and case or record numbers by their form alone. */
export function findIdentifiers(text: string): Occurrence[] {
	const numbers = findNumericRanges(text).flatMap((range) => findNumbers(text, range));
	return findEmailAddresses(text).concat(numbers);
}

/** Returns the digits that the national and international forms of a phone number share. */
export function getSubscriberDigits(phoneNumber: string): string {
	return phoneNumber.replace(/\D/g, "").slice(-SUBSCRIBER_DIGIT_COUNT);
}
