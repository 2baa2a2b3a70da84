import type { Entity } from "@/src/stores/schemas/entity";
import { isCommonWord, isDistinctiveWord } from "./common-words";
import { findNamePhrases } from "./name-phrases";
import {
	COMPANY_SUFFIXES,
	hasNationalityEnding,
	isCompanyWord,
	isOrganisationWord,
	NON_NAME_WORDS,
	stripNameAffixes,
	TITLES,
} from "./name-vocabulary";
import { getTokenKeys, type Token } from "./tokenizer";

export interface UnlistedName {
	/** The name as the text first spells it. */
	readonly name: string;
	readonly kind: "person" | "organisation";
	/** Occurrences, including those of a person's first or last name alone. */
	readonly count: number;
}

export interface NameCandidate {
	readonly name: string;
	readonly kind: UnlistedName["kind"] | undefined;
	readonly coreKeys: readonly string[];
}

type ListedName = Pick<Entity, "name" | "aliases">;

const MAX_PERSON_TOKEN_COUNT = 5;
const MAX_ORGANISATION_TOKEN_COUNT = 8;

function isProperNoun(key: string): boolean {
	return isDistinctiveWord(key) && !isOrganisationWord(key) && !NON_NAME_WORDS.has(key);
}

function isOrganisationName(keys: readonly string[]): boolean {
	if (keys.length > MAX_ORGANISATION_TOKEN_COUNT) return false;
	if (COMPANY_SUFFIXES.has(keys.at(-1) ?? "")) return true;
	const isCompany = keys.some(isCompanyWord);
	return keys.some((key) => isProperNoun(key) && (isCompany || !hasNationalityEnding(key)));
}

function inferKind(keys: readonly string[], isCased: boolean): NameCandidate["kind"] {
	const isGeneric = keys.every((key) => TITLES.has(key) || COMPANY_SUFFIXES.has(key));
	if (keys.length < 2 || isGeneric || (!isCased && !keys.some(isProperNoun))) return undefined;
	if (TITLES.has(keys[0] ?? "") && keys.length <= MAX_PERSON_TOKEN_COUNT + 1) return "person";
	if (keys.some(isOrganisationWord)) return isOrganisationName(keys) ? "organisation" : undefined;
	if (!isCased || keys.length > MAX_PERSON_TOKEN_COUNT) return undefined;
	if (keys.some((key) => NON_NAME_WORDS.has(key))) return undefined;
	const commonWordCount = keys.filter((key) => key.length > 1 && isCommonWord(key)).length;
	const properNouns = keys.filter(isProperNoun);
	if (commonWordCount === 0) return properNouns.length > 0 ? "person" : undefined;
	const hasPersonalName = properNouns.some((key) => !hasNationalityEnding(key));
	return commonWordCount === 1 && hasPersonalName ? "person" : undefined;
}

/** Drops a word that is capitalized only because it starts a sentence: "Yesterday Dana Okafor". */
function dropSentenceInitialWord(text: string, phrase: readonly Token[]): readonly Token[] {
	const [first, second] = phrase;
	if (!first || !second || phrase.length < 3 || TITLES.has(first.key)) return phrase;
	const precedingText = text.slice(Math.max(0, first.start - 4), first.start);
	const isSentenceInitial = /(?:^|[.!?:\n“"])\s*$/.test(precedingText) && first.key.length > 1;
	return isSentenceInitial && isCommonWord(first.key) && isProperNoun(second.key)
		? phrase.slice(1)
		: phrase;
}

/** Omits a phrase that can be neither a name nor a part of one, such as most first words of sentences. */
export function findNameCandidates(text: string): NameCandidate[] {
	// A phone keyboard capitalizes the first letter of a query by itself.
	const isCased = text.slice(1) !== text.slice(1).toLowerCase();
	const candidates = findNamePhrases(text, isCased).map((phrase): NameCandidate => {
		const tokens = dropSentenceInitialWord(text, phrase);
		const keys = tokens.map((token) => token.key);
		const coreKeys = stripNameAffixes(keys);
		// A surname alone keeps its title, which is what shows that it is a name.
		const first = coreKeys.length > 1 ? tokens.find(({ key }) => key === coreKeys[0]) : tokens[0];
		const name = text.slice(first?.start, tokens.at(-1)?.end).replace(/\s+/g, " ");
		const kind = inferKind(keys, isCased);
		return { name, kind: kind && name.includes("&") ? "organisation" : kind, coreKeys };
	});
	return candidates.filter(({ kind, coreKeys }) => kind || isProperNoun(joinKeys(coreKeys)));
}

function joinKeys(keys: readonly string[]): string {
	return keys.filter((key) => key !== "and").join("");
}

function collectListedKeys(entities: readonly ListedName[]): Set<string> {
	const listedNames = entities
		.flatMap((entity) => [entity.name, ...entity.aliases])
		.map((name) => stripNameAffixes(getTokenKeys(name)));
	return new Set(listedNames.flatMap((coreKeys) => [joinKeys(coreKeys), ...coreKeys]));
}

/** Maps each first and last name to a full name that contains it. */
function indexFullNames(candidates: readonly NameCandidate[]): Map<string, NameCandidate> {
	const fullNames = new Map<string, NameCandidate>();
	for (const candidate of candidates) {
		if (candidate.kind !== "person" || candidate.coreKeys.length < 2) continue;
		for (const key of [candidate.coreKeys[0], candidate.coreKeys.at(-1)]) {
			if (key && key.length > 1 && !fullNames.has(key)) fullNames.set(key, candidate);
		}
	}
	return fullNames;
}

/** Returns the people and organisations in `text` that no entity lists, most frequent first. */
export function findUnlistedNames(text: string, entities: readonly Entity[]): UnlistedName[] {
	return selectUnlistedNames(findNameCandidates(text), entities);
}

/** Like `findUnlistedNames`, for candidates that were collected from several texts. */
export function selectUnlistedNames(
	allCandidates: readonly NameCandidate[],
	entities: readonly ListedName[],
): UnlistedName[] {
	const listedKeys = collectListedKeys(entities);
	const candidates = allCandidates.filter(({ coreKeys }) => !listedKeys.has(joinKeys(coreKeys)));
	const fullNames = indexFullNames(candidates);
	const names = new Map<string, UnlistedName>();
	for (const candidate of candidates) {
		const { name, kind, coreKeys } = fullNames.get(joinKeys(candidate.coreKeys)) ?? candidate;
		if (!kind) continue;
		const key = joinKeys(coreKeys);
		const entry = names.get(key) ?? { name, kind, count: 0 };
		names.set(key, { ...entry, count: entry.count + 1 });
	}
	return [...names.values()].sort((left, right) => right.count - left.count);
}
