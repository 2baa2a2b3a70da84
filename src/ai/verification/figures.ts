import type { ValueMatch } from "./dates";
import {
	AMOUNT_UNITS_BY_SPELLING,
	CURRENCY_CODES,
	DOLLAR_CODES,
	MEASUREMENT_UNITS_BY_SPELLING,
	SCALES_BY_WORD,
	VALUES_BY_WORD,
} from "./figure-vocabulary";

interface Figure extends ValueMatch {
	readonly hasUnit: boolean;
}

/** A double holds this many digits exactly, which hides the rounding in 1.1 * 1e6. */
const MAX_EXACT_DIGIT_COUNT = 15;

const NUMBER_WORD = String.raw`(?:${[...VALUES_BY_WORD.keys()].join("|")})\b`;
const SCALE_WORD = String.raw`(?:hundred|thousand|[mb]illion|trillion)\b`;
const SMALL_NUMBER = String.raw`${NUMBER_WORD}(?:(?<=ty)[\s-]${NUMBER_WORD})?`;
const SPELLED_NUMBER = String.raw`\b${SMALL_NUMBER}(?:\s${SCALE_WORD}(?:\s(?:and\s)?${SMALL_NUMBER})?){0,6}`;
/** A plain space also separates the cells of a table row, and "Day 1" from its dose. */
const SPACED_INTEGER = String.raw`(?<!\b(?:\d{1,3}|day|week|cycle|group) )\d{1,3}(?: \d{3})+(?! ?\d)`;
const INTEGER = String.raw`(?=\d)(?:${SPACED_INTEGER}|\d{1,3}(?:[,'’\u00a0\u2009\u202f]\d{3}| 000)+(?!\d)|\d+)`;
/** Medical journals print a decimal point as "·" and a minus sign as an en dash. */
const DIGITS = String.raw`(?:(?<![^\s(])(?:[-−–]|[-−–]?\.))?${INTEGER}(?:[.·:/]\d+|,\d\d?(?!\d))*[¼-¾]?`;
/** Letters before a sign name another currency, as in "A$". */
const CURRENCY = String.raw`\b(?:${CURRENCY_CODES.join("|")}|[a-z]{1,3}[$£])|[£$€¥₹]`;
const DOLLAR_CODE = DOLLAR_CODES.join("|");
/** As in "CAD $40". */
const SIGN_AFTER_CODE = String.raw`(?<=${DOLLAR_CODE})\s?\$`;
/** As in "$40 CAD". */
const CODE_AFTER_AMOUNT = String.raw`\s(${DOLLAR_CODE})\b(?!\s?\$?\d)`;
const AMOUNT_UNIT = createAlternation([...AMOUNT_UNITS_BY_SPELLING.keys(), ...CURRENCY_CODES]);
const MEASUREMENT_UNIT = createAlternation([...MEASUREMENT_UNITS_BY_SPELLING.keys()]);
/** As in "mg/kg", "mg per kg" and "mg kg−1". "8% per year" is still "8%". */
const DENOMINATOR = [
	"/[a-z]{1,6}[23²³]?",
	String.raw`(?<!${AMOUNT_UNIT}s?)(?:\sper\s|\s?/\s?)${MEASUREMENT_UNIT}[23²³]?`,
	String.raw`[\s·]${MEASUREMENT_UNIT}[-−–⁻][1¹]`,
].join("|");
const FIGURE_PATTERN = new RegExp(
	[
		String.raw`(${CURRENCY})(?:${SIGN_AFTER_CODE})?\s?(${DIGITS}(?:\s?(?:${SCALE_WORD}|(?:k|mn?|bn)\b)|b\b)?)(?:${CODE_AFTER_AMOUNT})?`,
		String.raw`(?<![a-z\d]|[a-z]-(?=\d))(${DIGITS}(?:\s?${SCALE_WORD}|(?:k|bn)\b)?|${SPELLED_NUMBER})(?:\)?[\s-]?(${AMOUNT_UNIT}|${MEASUREMENT_UNIT})s?((?:${DENOMINATOR}){0,3})(?![a-z\d]))?`,
	].join("|"),
	"gi",
);

/** Returns the numbers in `text`, in digits or in words, each with its currency or unit. */
export function findFigures(text: string): Figure[] {
	return [...text.matchAll(FIGURE_PATTERN)].map((match) => {
		const [
			figure,
			currency,
			amount,
			dollarCode,
			number = "",
			unitSpelling = "",
			denominators = "",
		] = match;
		const unit = parseUnit(dollarCode ?? currency ?? unitSpelling);
		const value = parseNumber((amount ?? number).toLowerCase());
		return {
			start: match.index,
			end: match.index + figure.length,
			key: [value + unit, ...parseDenominators(denominators)].join("/"),
			impliedKeys: [value],
			hasUnit: unit !== "",
		};
	});
}

function createAlternation(spellings: string[]): string {
	return `(?:${spellings.join("|").replaceAll("$", "\\$").replaceAll(" ", "\\s")})`;
}

/** "pound" is in both maps, and parses as the currency. */
function parseUnit(text: string): string {
	const spelling = text.toLowerCase().replace(/\s/, " ");
	return (
		AMOUNT_UNITS_BY_SPELLING.get(spelling) ??
		MEASUREMENT_UNITS_BY_SPELLING.get(spelling) ??
		spelling
	);
}

function parseDenominators(text: string): string[] {
	const words = text.normalize("NFKC").match(/(?:square\s)?\p{L}+[23]?/giu) ?? [];
	return words.map(parseUnit).filter((unit) => unit !== "per");
}

function parseNumber(text: string): string {
	const ungrouped = text
		.replace(/[−–]/, "-")
		.replace("·", ".")
		.replace(/(?<=\d)[,'’\s](?=\d{3})/g, "");
	if (!/[a-z]/.test(ungrouped)) {
		// An identifier, a ratio or a time stays as it is written.
		return /^-?\d*\.\d+$/.test(ungrouped) ? String(Number(ungrouped)) : ungrouped;
	}
	let total = 0;
	let group = 0;
	for (const part of ungrouped.replace(",", ".").match(/[a-z]+|-?[\d.]+/g) ?? []) {
		const scale = SCALES_BY_WORD.get(part);
		if (part === "hundred") group *= 100;
		else if (scale) [total, group] = [total + group * scale, 0];
		else if (part !== "and") group += VALUES_BY_WORD.get(part) ?? Number(part);
	}
	return String(Number((total + group).toPrecision(MAX_EXACT_DIGIT_COUNT)));
}
