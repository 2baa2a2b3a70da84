import type { ValueMatch } from "./dates";
import {
	CURRENCY_CODES,
	SCALES_BY_WORD,
	UNITS_BY_SPELLING,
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
/** Medical journals print a decimal point as "·" and a minus sign as an en dash. */
const DIGITS = String.raw`(?:(?<![^\s(])(?:[-−–]|[-−–]?\.))?(?:\d{1,3}(?:[,\u00a0\u2009\u202f]\d{3}| 000)+(?!\d)|\d+)(?:[.·:/]\d+|,\d\d?(?!\d))*[¼-¾]?`;
const CURRENCY = String.raw`us\$|[£$€¥₹]|\b(?:${CURRENCY_CODES.join("|")})`;
const UNIT = [...UNITS_BY_SPELLING.keys(), ...CURRENCY_CODES]
	.map((spelling) => spelling.replace("$", "\\$").replace(" ", "\\s"))
	.join("|");
const FIGURE_PATTERN = new RegExp(
	[
		String.raw`(${CURRENCY})\s?(${DIGITS}(?:\s?(?:${SCALE_WORD}|(?:k|mn?|bn)\b)|b\b)?)`,
		String.raw`(?<![a-z\d]|[a-z]-(?=\d))(${DIGITS}(?:\s?${SCALE_WORD}|(?:k|bn)\b)?|${SPELLED_NUMBER})(?:\)?[\s-]?(${UNIT})s?((?:/[a-z]{1,6}[23²³]?)*)(?![a-z\d]))?`,
	].join("|"),
	"gi",
);

/** Returns the numbers in `text`, in digits or in words, each with its currency or unit. */
export function findFigures(text: string): Figure[] {
	return [...text.matchAll(FIGURE_PATTERN)].map((match) => {
		const [figure, currency, amount, number = "", unitSpelling = "", denominator = ""] = match;
		const spelling = (currency ?? unitSpelling).toLowerCase().replace(/\s/, " ");
		const unit = UNITS_BY_SPELLING.get(spelling) ?? spelling;
		const value = parseNumber((amount ?? number).toLowerCase());
		return {
			start: match.index,
			end: match.index + figure.length,
			key: value + unit + denominator.normalize("NFKC").toLowerCase(),
			impliedKeys: [value],
			hasUnit: unit !== "",
		};
	});
}

function parseNumber(text: string): string {
	const ungrouped = text
		.replace(/[−–]/, "-")
		.replace("·", ".")
		.replace(/(?<=\d)[,\s](?=\d{3})/g, "");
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
