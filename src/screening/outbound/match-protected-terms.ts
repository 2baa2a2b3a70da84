import { tokenizeText } from "@/src/entities/tokenizer";
import type { Entity } from "@/src/stores/schemas/entity";
import { findEmbeddedNames } from "./embedded-names";
import { findIdentifiers, getSubscriberDigits } from "./identifier-patterns";
import { isExactReason, type Occurrence, type ProtectedMatch } from "./protected-match";
import { getTermKey, type ProtectedTermIndex } from "./protected-term-index";
import { findShortForms } from "./short-forms";
import { findTermOccurrences } from "./term-trie";
import { decodeUrlEscapes } from "./url-decoding";

/** The tags that a passage's markup uses for formatting. */
const MARK_TAG_PATTERN = /<\/?(?:[bius]|su[bp])>/g;

/** Occurrences that form one match. */
interface OccurrenceGroup {
	readonly start: number;
	end: number;
	/** The member that gives the match its reason and entity. */
	primary: Occurrence;
	readonly members: Occurrence[];
}

function findSymbolNames(index: ProtectedTermIndex, text: string): Occurrence[] {
	const occurrences: Occurrence[] = [];
	for (const [name, attribution] of index.symbolNames) {
		for (let start = text.indexOf(name); start >= 0; start = text.indexOf(name, start + 1)) {
			occurrences.push({ start, end: start + name.length, ...attribution });
		}
	}
	return occurrences;
}

/** Finds the terms that a mark tag interrupts, as in "14<sup>th</sup> March 1980". */
function findTermsAcrossTags(index: ProtectedTermIndex, text: string): Occurrence[] {
	// Asterisks keep the offsets, and separate tokens without counting as a word break.
	const untaggedText = text.replace(MARK_TAG_PATTERN, (tag) => "*".repeat(tag.length));
	if (untaggedText === text) return [];
	return findTermOccurrences(index.trie, untaggedText, tokenizeText(untaggedText));
}

function findOccurrences(index: ProtectedTermIndex, text: string): Occurrence[] {
	const tokens = tokenizeText(text);
	const terms = findTermOccurrences(index.trie, text, tokens);
	const identifiers = findIdentifiers(text).map((occurrence) => {
		if (occurrence.reason !== "phoneNumber") return occurrence;
		const digits = getSubscriberDigits(text.slice(occurrence.start, occurrence.end));
		return { ...occurrence, ...index.phoneNumbers.get(digits) };
	});
	return terms.concat(
		findTermsAcrossTags(index, text),
		findShortForms(text, tokens, terms),
		findEmbeddedNames(index.trie, text, tokens),
		identifiers,
		findSymbolNames(index, text),
	);
}

/** Positive if `left` ranks higher: exact before probable, then longer before shorter. */
function compareRank(left: Occurrence, right: Occurrence): number {
	const certaintyOrder = Number(isExactReason(left.reason)) - Number(isExactReason(right.reason));
	return certaintyOrder || left.end - left.start - (right.end - right.start);
}

/** Whether `occurrence` overlaps the group or is the next word of the same partial name. */
function belongsToGroup(text: string, group: OccurrenceGroup, occurrence: Occurrence): boolean {
	if (occurrence.start < group.end) return true;
	return (
		occurrence.reason === "namePart" &&
		group.primary.reason === "namePart" &&
		occurrence.entity === group.primary.entity &&
		/^[ -]$/.test(text.slice(group.end, occurrence.start))
	);
}

function groupOccurrences(text: string, occurrences: readonly Occurrence[]): OccurrenceGroup[] {
	const groups: OccurrenceGroup[] = [];
	const sorted = [...occurrences].sort(
		(left, right) => left.start - right.start || compareRank(right, left),
	);
	for (const occurrence of sorted) {
		const { start, end } = occurrence;
		const group = groups.at(-1);
		if (group && belongsToGroup(text, group, occurrence)) {
			group.end = Math.max(group.end, end);
			group.members.push(occurrence);
			if (compareRank(occurrence, group.primary) > 0) group.primary = occurrence;
		} else {
			groups.push({ start, end, primary: occurrence, members: [occurrence] });
		}
	}
	return groups;
}

function listOtherEntities({ primary, members }: OccurrenceGroup): Entity[] {
	// A title, article or suffix in the primary occurrence does not distinguish two entities.
	const coreLength = members
		.filter(({ entity, reason }) => entity === primary.entity && isExactReason(reason))
		.reduce((length, { start, end }) => Math.min(length, end - start), primary.end - primary.start);
	const entities = new Set<Entity>();
	for (const { start, end, reason, entity } of members) {
		const isReferent = isExactReason(reason) || end - start >= coreLength;
		if (entity && entity !== primary.entity && isReferent) entities.add(entity);
	}
	return [...entities];
}

/**
 * Returns the matches in `text`, in order and without overlap. Overlapping findings become one
 * match, which is exact if any of them is. An allowed term suppresses only a probable match.
 */
export function matchProtectedTerms(index: ProtectedTermIndex, text: string): ProtectedMatch[] {
	const decoded = decodeUrlEscapes(text);
	return groupOccurrences(decoded.text, findOccurrences(index, decoded.text))
		.map((group): ProtectedMatch => {
			const { reason, entity } = group.primary;
			const start = decoded.getSourceOffset(group.start);
			const end = decoded.getSourceOffset(group.end);
			const matchedText = text.slice(start, end);
			return {
				start,
				end,
				text: matchedText,
				termKey: getTermKey(matchedText),
				certainty: isExactReason(reason) ? "exact" : "probable",
				reason,
				entity,
				otherEntities: listOtherEntities(group),
			};
		})
		.filter((match) => match.certainty === "exact" || !index.allowedTermKeys.has(match.termKey));
}
