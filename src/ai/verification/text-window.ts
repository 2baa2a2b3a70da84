import { foldText, type TextMatch } from "@/src/documents/text-search";
import { maskRanges } from "@/src/documents/typed-citations";
import { findDates } from "./dates";
import { findFigures } from "./figures";
import { getContext } from "./find-checks";
import { compactText, splitWords, type Word } from "./words";

interface ValueOccurrence extends TextMatch {
	readonly foldedContext: string;
}

/** A substring of a source's text. Each form of it is computed when a matcher first needs it. */
export class TextWindow {
	private compactForm?: string;
	private words?: Word[];
	private valuesByKey?: Map<string, ValueOccurrence[]>;

	constructor(readonly text: string) {}

	/** A fast test that excludes most windows before they are split into words. */
	hasCompactPhrase(compactPhrase: string): boolean {
		this.compactForm ??= compactText(this.text);
		return this.compactForm.includes(compactPhrase);
	}

	getWords(): readonly Word[] {
		this.words ??= splitWords(this.text);
		return this.words;
	}

	findValues(key: string): readonly ValueOccurrence[] {
		this.valuesByKey ??= indexValues(this.text);
		return this.valuesByKey.get(key) ?? [];
	}
}

function indexValues(text: string): Map<string, ValueOccurrence[]> {
	const valuesByKey = new Map<string, ValueOccurrence[]>();
	const dates = findDates(text);
	for (const { key, impliedKeys, start, end } of [
		...dates,
		...findFigures(maskRanges(text, dates)),
	]) {
		const occurrence = { start, end, foldedContext: foldText(getContext(text, { start, end })) };
		for (const valueKey of new Set([key, ...impliedKeys])) {
			const occurrences = valuesByKey.get(valueKey) ?? [];
			occurrences.push(occurrence);
			valuesByKey.set(valueKey, occurrences);
		}
	}
	return valuesByKey;
}
