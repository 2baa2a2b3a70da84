import type { Removal, SanitizedText } from "./removal";

const INVISIBLE_RANGES = [
	"\\x00-\\x08\\x0e-\\x1f\\x7f-\\x84\\x86-\\x9f", // Controls other than white space
	"\\xad\\u180e\\u200b-\\u200d\\u2060-\\u2065\\ufeff", // Soft hyphen and zero-width characters
	"\\u061c\\u200e\\u200f\\u202a-\\u202e\\u2066-\\u206f", // Bidirectional controls
	"\\u034f\\u115f\\u1160\\u3164\\uffa0\\ufff9-\\ufffb", // Fillers and annotation anchors
	"\\ufe00-\\ufe0f\\u{e0000}-\\u{e01ef}", // Variation selectors and tag characters
];
const INVISIBLE_RUN_PATTERN = new RegExp(`[${INVISIBLE_RANGES.join("")}]{1,4096}`, "gu");

const TAG_OFFSET = 0xe0000;
const FLAG_TAG_LENGTH = 12;
const EMOJI_END_PATTERN = /[\p{Extended_Pictographic}\p{Emoji_Modifier}]$/u;
/** Hebrew, Arabic, Indic and South-East Asian scripts, which are spelt with joiners and marks. */
const JOINING_SCRIPT_PATTERN = /[\u0590-\u109f\u1780-\u18af\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Tag characters mirror ASCII, so a run of them can carry a message that no font displays. */
function decodeTagCharacters(run: string): string {
	return [...run]
		.map((character) => (character.codePointAt(0) ?? 0) - TAG_OFFSET)
		.filter((code) => code >= 0x20 && code < 0x7f)
		.map((code) => String.fromCharCode(code))
		.join("");
}

/** Whether `run` belongs to the emoji or word between `before` and `after`. */
function isPartOfSpelling(run: string, before: string, after: string): boolean {
	if (before === "🏴" && run.length === FLAG_TAG_LENGTH)
		return /^gb(?:eng|sct|wls)$/.test(decodeTagCharacters(run));
	if (EMOJI_END_PATTERN.test(before)) return /^(?:\ufe0e|\ufe0f?\u200d?)$/.test(run);
	if (after.startsWith("\u20e3")) return run === "\ufe0f";
	if (/\p{Script=Han}$/u.test(before)) return /^[\u{e0100}-\u{e01ef}]$/u.test(run);
	return /^[\u061c\u200b-\u200f]{1,2}$/.test(run) && JOINING_SCRIPT_PATTERN.test(before + after);
}

function formatCharacterCount([character, count]: [string, number]): string {
	const hexadecimal = (character.codePointAt(0) ?? 0).toString(16).toUpperCase();
	return `U+${hexadecimal.padStart(4, "0")} × ${count}`;
}

/** Reports each message in tag characters on its own, and all other characters as one removal. */
export function removeInvisibleCharacters(text: string): SanitizedText {
	const removals: Removal[] = [];
	const characterCounts = new Map<string, number>();
	const visibleText = text.replace(INVISIBLE_RUN_PATTERN, (run: string, start: number) => {
		const end = start + run.length;
		if (isPartOfSpelling(run, text.slice(Math.max(0, start - 2), start), text.slice(end, end + 2)))
			return run;
		const message = decodeTagCharacters(run).trim();
		if (message !== "") {
			removals.push({ kind: "hiddenText", text: message });
			return "";
		}
		for (const character of run)
			characterCounts.set(character, (characterCounts.get(character) ?? 0) + 1);
		return "";
	});
	if (characterCounts.size > 0) {
		const summary = [...characterCounts].map(formatCharacterCount).join(", ");
		removals.push({ kind: "invisibleCharacters", text: summary });
	}
	return { text: visibleText, removals };
}
