import { matchProtectedTerms } from "@/src/screening/outbound/match-protected-terms";
import type { ProtectedMatch } from "@/src/screening/outbound/protected-match";
import type { ProtectedTermIndex } from "@/src/screening/outbound/protected-term-index";
import { isBlockingMatch } from "@/src/screening/screened-payload";
import type { Placeholder, PlaceholderTable } from "@/src/stores/schemas/remote-prompt";
import {
	formatPlaceholder,
	getLabelKey,
	isSentenceStart,
	LABEL_LIKE_PATTERN,
	LABEL_PATTERN,
} from "./label-syntax";
import type { Referent } from "./referents";

export const EMPTY_PLACEHOLDERS: PlaceholderTable = { entries: [], literalKeys: [] };

const FORM_SUFFIXES = [..."bcdefghijklmnopqrstuvwxyz"];
const FALLBACK_NOUN = "Item";

interface MaskedText {
	readonly text: string;
	readonly placeholders: PlaceholderTable;
}

/**
 * Replaces each blocking match with a placeholder, and returns the extended table. The surface
 * forms of one name share a number, as in "[Party 1]" and "[Party 1b]". Existing labels never change.
 */
export function insertPlaceholders(
	index: ProtectedTermIndex,
	{ text, placeholders, keptTermKeys }: MaskedText & { readonly keptTermKeys: readonly string[] },
	getReferent: (match: ProtectedMatch) => Referent,
): MaskedText {
	const entries = [...placeholders.entries];
	const literalKeys = listLiteralKeys(text, placeholders);
	const usedKeys = new Set([...literalKeys, ...entries.map(({ label }) => getLabelKey(label))]);

	function assignLabel(match: ProtectedMatch): string {
		const { noun, key } = getReferent(match);
		const surfaceForm = getSurfaceForm(text, match);
		const forms = entries.filter(({ referentKey }) => referentKey === key);
		const existingEntry = forms.find((entry) => entry.text === surfaceForm);
		if (existingEntry) return existingEntry.label;
		const label = createLabel(index, usedKeys, noun, forms[0]);
		entries.push({ label, text: surfaceForm, referentKey: key });
		usedKeys.add(getLabelKey(label));
		return label;
	}

	let maskedText = "";
	let offset = 0;
	for (const match of matchProtectedTerms(index, text)) {
		if (!isBlockingMatch(match, keptTermKeys)) continue;
		maskedText += text.slice(offset, match.start) + formatPlaceholder(assignLabel(match));
		offset = match.end;
	}
	return { text: maskedText + text.slice(offset), placeholders: { entries, literalKeys } };
}

function listLiteralKeys(text: string, { entries, literalKeys }: PlaceholderTable): string[] {
	const labels = [LABEL_PATTERN, LABEL_LIKE_PATTERN].flatMap(
		(pattern) => text.match(pattern) ?? [],
	);
	const keys = new Set([...literalKeys, ...labels.map(getLabelKey)]);
	for (const { label } of entries) keys.delete(getLabelKey(label));
	return [...keys];
}

/** Drops the capital that an article has only because it starts a sentence. */
function getSurfaceForm(text: string, match: ProtectedMatch): string {
	const isPartOfName = match.entity?.name.startsWith("The ");
	return isSentenceStart(text, match.start) && !isPartOfName
		? match.text.replace(/^The /, "the ")
		: match.text;
}

function createLabel(
	index: ProtectedTermIndex,
	usedKeys: ReadonlySet<string>,
	noun: string,
	firstForm: Placeholder | undefined,
): string {
	const formLabels = firstForm ? FORM_SUFFIXES.map((suffix) => firstForm.label + suffix) : [];
	// A label can itself be protected, as when a study names someone "Participant 1".
	const label = [...formLabels, createNumberedLabel(usedKeys, noun)].find(
		(candidate) =>
			!usedKeys.has(getLabelKey(candidate)) &&
			matchProtectedTerms(index, formatPlaceholder(candidate)).length === 0,
	);
	return label ?? createNumberedLabel(usedKeys, FALLBACK_NOUN);
}

function createNumberedLabel(usedKeys: ReadonlySet<string>, noun: string): string {
	const nounKey = getLabelKey(noun);
	let number = 1;
	while (usedKeys.has(nounKey + number)) number += 1;
	return `${noun} ${number}`;
}
