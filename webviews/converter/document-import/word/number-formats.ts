import { toRoman, toRomanUpper } from "@tiptap/extension-list";

/** The greatest value that Word accepts for a list. */
const MAX_VALUE = 32_767;

const CARDINAL_UNITS =
	"zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(
		" ",
	);
const CARDINAL_TENS = "zero ten twenty thirty forty fifty sixty seventy eighty ninety".split(" ");
const ORDINAL_ENDINGS: Record<string, string> = {
	one: "first",
	two: "second",
	three: "third",
	ve: "fth",
	eight: "eighth",
	nine: "ninth",
	y: "ieth",
};
const ORDINAL_SUFFIXES = ["th", "st", "nd", "rd"];

const LATIN_LETTERS = "abcdefghijklmnopqrstuvwxyz";
const RUSSIAN_LETTERS = "абвгдежзиклмнопрстуфхцчшщыэюя";

/** Formats `value` in a `w:numFmt` format. Returns `undefined` if the format is not supported. */
export function formatListNumber(value: number, format: string): string | undefined {
	if (format === "none" || format === "bullet") return "";
	if (format === "decimalZero") return String(value).padStart(2, "0");
	if (format === "decimal" || value < 1 || value > MAX_VALUE) return String(value);
	switch (format) {
		case "lowerLetter":
			return formatSymbols(value, LATIN_LETTERS);
		case "upperLetter":
			return formatSymbols(value, LATIN_LETTERS).toUpperCase();
		case "russianLower":
			return formatSymbols(value, RUSSIAN_LETTERS);
		case "russianUpper":
			return formatSymbols(value, RUSSIAN_LETTERS).toUpperCase();
		case "chicago":
			return formatSymbols(value, "*†‡§");
		case "lowerRoman":
			return toRoman(value);
		case "upperRoman":
			return toRomanUpper(value);
		case "ordinal":
			return formatOrdinal(value);
		case "cardinalText":
			return capitalizeText(spellCardinal(value));
		case "ordinalText":
			return capitalizeText(spellOrdinal(value));
		default:
			return undefined;
	}
}

/** Word continues after the last symbol by repetition: z, aa, bb. */
function formatSymbols(value: number, symbols: string): string {
	return symbols.charAt((value - 1) % symbols.length).repeat(Math.ceil(value / symbols.length));
}

function formatOrdinal(value: number): string {
	const isTeen = Math.floor(value / 10) % 10 === 1;
	return `${value}${isTeen ? "th" : (ORDINAL_SUFFIXES[value % 10] ?? "th")}`;
}

function spellCardinal(value: number): string {
	const spellRemainder = (divisor: number, separator: string): string =>
		value % divisor === 0 ? "" : separator + spellCardinal(value % divisor);
	if (value >= 1000)
		return `${spellCardinal(Math.floor(value / 1000))} thousand${spellRemainder(1000, " ")}`;
	if (value >= 100)
		return `${spellCardinal(Math.floor(value / 100))} hundred${spellRemainder(100, " ")}`;
	return (
		CARDINAL_UNITS[value] ?? `${CARDINAL_TENS[Math.floor(value / 10)]}${spellRemainder(10, "-")}`
	);
}

function spellOrdinal(value: number): string {
	return spellCardinal(value).replace(
		/(one|two|three|ve|eight|nine|y)?$/,
		(ending) => ORDINAL_ENDINGS[ending] ?? "th",
	);
}

function capitalizeText(text: string): string {
	return text.charAt(0).toUpperCase() + text.slice(1);
}
