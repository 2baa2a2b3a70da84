import type { TextMatch } from "@/src/documents/text-search";
import { findRanges } from "@/src/screening/pattern-ranges";
import type { PlaceholderTable } from "@/src/stores/schemas/remote-prompt";
import {
	getLabelKey,
	INCOMPLETE_LABEL_PATTERN,
	isSentenceStart,
	LABEL_LIKE_PATTERN,
	LABEL_PATTERN,
} from "./label-syntax";

/** Replaces each known placeholder with its text. The result must never be sent. */
export function restorePlaceholders(text: string, { entries }: PlaceholderTable): string {
	const textsByKey = new Map(entries.map((entry) => [getLabelKey(entry.label), entry.text]));
	return text.replace(
		LABEL_PATTERN,
		(match: string, _label: unknown, possessive: string | undefined, offset: number) => {
			const surfaceForm = textsByKey.get(getLabelKey(match));
			if (surfaceForm === undefined) return match;
			const restoredText = surfaceForm + (possessive ?? "");
			return isSentenceStart(text, offset) ? restoredText.replace(/^the /, "The ") : restoredText;
		},
	);
}

/** Restores a reply that is still arriving, without the start of a placeholder at its end. */
export function restorePartialText(text: string, placeholders: PlaceholderTable): string {
	return restorePlaceholders(text.replace(INCOMPLETE_LABEL_PATTERN, ""), placeholders);
}

/** Returns where `text` has a placeholder that can be restored, in order. */
export function findPlaceholderRanges(text: string, { entries }: PlaceholderTable): TextMatch[] {
	const keys = new Set(entries.map(({ label }) => getLabelKey(label)));
	return findRanges(text, LABEL_PATTERN).filter(({ start, end }) =>
		keys.has(getLabelKey(text.slice(start, end))),
	);
}

/** Returns each distinct placeholder in `restoredText` that the user did not write. */
export function findInventedPlaceholders(
	restoredText: string,
	{ entries, literalKeys }: PlaceholderTable,
): string[] {
	const assignedNouns = new Set(entries.map(({ label }) => getNounKey(label)));
	return [...new Set(restoredText.match(LABEL_LIKE_PATTERN))].filter((label) => {
		const isBracketed = /^\W/.test(label);
		const isPlaceholder = isBracketed || assignedNouns.has(getNounKey(label));
		return isPlaceholder && !literalKeys.includes(getLabelKey(label));
	});
}

/** The keys of `replacements` are results of `findInventedPlaceholders`. */
export function replaceInventedPlaceholders(
	restoredText: string,
	replacements: ReadonlyMap<string, string>,
): string {
	return restoredText.replace(LABEL_LIKE_PATTERN, (label) => replacements.get(label) ?? label);
}

function getNounKey(label: string): string {
	return getLabelKey(label).replace(/\d.*/, "");
}
