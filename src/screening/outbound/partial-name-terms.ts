import { createWordSet } from "@/src/documents/words";
import { isCommonWord, isDistinctiveWord } from "@/src/entities/common-words";
import {
	FUNCTION_WORDS,
	hasNationalityEnding,
	isInstitutionWord,
	isNameSuffix,
	isOrganisationWord,
	NAME_PARTICLES,
	NON_NAME_WORDS,
	stripNameAffixes,
	TERRITORIAL_WORDS,
	TITLES,
} from "@/src/entities/name-vocabulary";
import { getTokenKeys, hasUnspacedScript } from "@/src/entities/tokenizer";
import { transliterateUmlauts } from "./full-name-terms";
import type { Term } from "./term";

const CONNECTORS = new Set(["of", "the", "and", "for", "in", "on", "at", "to", "s"]);
/** Institution words that are also frequent surnames. */
const SURNAME_WORDS = new Set(["church"]);
/** These institutions are known by their first words: "Rose Hill" for Rose Hill Clinic. */
const PREMISES_WORDS = createWordSet(
	"academy center centre church clinic club college hospital infirmary prison school",
);
const MAX_PHRASE_KEY_COUNT = 4;
const MIN_CASELESS_ACRONYM_LENGTH = 4;

function createPartTerm(keys: readonly string[]): Term {
	const isDistinctive = keys.some((key) => isDistinctiveWord(key) && !isOrganisationWord(key));
	return { keys, reason: "namePart", requiredCase: isDistinctive ? undefined : "capitalized" };
}

function createAdjectiveTerm(key: string): Term {
	return { keys: [key], reason: "namePart", isAdjective: true };
}

/** "Stone" can stand for Will Stone, but "Appeal" does not stand for a Court of Appeal. */
function isDescriptiveName(coreKeys: readonly string[]): boolean {
	return coreKeys.some(
		(key) => key === "of" || (isInstitutionWord(key) && !SURNAME_WORDS.has(key)),
	);
}

function createWordTerms(coreKeys: readonly string[]): Term[] {
	const isDescriptive = isDescriptiveName(coreKeys);
	const isTerritorial = coreKeys.length > 2 && coreKeys.some((key) => TERRITORIAL_WORDS.has(key));
	return coreKeys.flatMap((key): Term[] => {
		if (!/^\D{2}/.test(key) || CONNECTORS.has(key) || isNameSuffix(key)) return [];
		const isModifier = NAME_PARTICLES.has(key) || NON_NAME_WORDS.has(key);
		// A particle that starts a name can be a given name or a surname: "Al Green", "Le Thi Hoa".
		if (key === coreKeys[0] && NAME_PARTICLES.has(key) && !isDescriptive)
			return [{ keys: [key], reason: "namePart", requiredCase: "capitalized" }];
		if (isModifier && key !== coreKeys.at(-1)) return [];
		if (!isDistinctiveWord(key)) return isDescriptive ? [] : [createPartTerm([key])];
		if (isTerritorial || (isDescriptive && hasNationalityEnding(key)))
			return [createAdjectiveTerm(key)];
		if (isCommonWord(`${key}s`)) return [createPartTerm([key])];
		return [createPartTerm([key]), { keys: [`${key}s`], reason: "namePart", isInflected: true }];
	});
}

/** "The Browns", "the Joneses". */
function createFamilyTerms(coreKeys: readonly string[]): Term[] {
	const surname = coreKeys.at(-1) ?? "";
	if (!/^\D{3}/.test(surname) || coreKeys.some(isOrganisationWord)) return [];
	const ending = /(?:[sxz]|[cs]h)$/.test(surname) ? "es" : "s";
	// `createWordTerms` has this plural already, in any case.
	if (ending === "s" && isDistinctiveWord(surname) && !isCommonWord(`${surname}s`)) return [];
	return [
		{
			keys: [surname + ending],
			reason: "namePart",
			requiredCase: "capitalized",
			isInflected: true,
		},
	];
}

/** Whether part of an institution's name is a topic ("Human Rights") or a kind ("County Court"). */
function isGenericPhrase(keys: readonly string[]): boolean {
	if (!keys.some(isOrganisationWord)) return true;
	return keys.length === 2 && TERRITORIAL_WORDS.has(keys[1] ?? "") && !keys.some(isDistinctiveWord);
}

function createPhraseTerms(coreKeys: readonly string[]): Term[] {
	const terms: Term[] = [];
	const isDescriptive = isDescriptiveName(coreKeys);
	const maxKeyCount = Math.min(MAX_PHRASE_KEY_COUNT, coreKeys.length - 1);
	for (let keyCount = 2; keyCount <= maxKeyCount; keyCount++) {
		for (let start = 0; start + keyCount <= coreKeys.length; start++) {
			const keys = coreKeys.slice(start, start + keyCount);
			const isFragment = CONNECTORS.has(keys[0] ?? "") || CONNECTORS.has(keys.at(-1) ?? "");
			const isPremisesName = start === 0 && PREMISES_WORDS.has(coreKeys.at(-1) ?? "");
			if (isFragment || (isDescriptive && !isPremisesName && isGenericPhrase(keys))) continue;
			terms.push(createPartTerm(keys));
		}
	}
	return terms;
}

/** After a title, any word of a name is a surname: "Ms Le", "Mr Court", "Mr Brown" of a Brown Trust. */
function createTitledTerms(keys: readonly string[], wordTerms: readonly Term[]): Term[] {
	// A word that has a term of its own already matches after a title.
	const matchedKeys = wordTerms.filter((term) => !term.isAdjective).flatMap((term) => term.keys);
	return keys
		.filter((key) => /^\D{2}/.test(key) && !TITLES.has(key) && !matchedKeys.includes(key))
		.filter((key) => !CONNECTORS.has(key) || key === keys.at(-1))
		.map((key) => ({ keys: [key], reason: "namePart", isTitleRequired: true }));
}

/** "Okafor, Dana", "D. Okafor", and the first and last word of a longer name. */
function createRearrangedTerms(coreKeys: readonly string[]): Term[] {
	const first = coreKeys[0] ?? "";
	const last = coreKeys.at(-1) ?? "";
	const variants = [[last, ...coreKeys.slice(0, -1)]];
	if (coreKeys.length > 2) variants.push([first, last]);
	const terms = variants.map(createPartTerm);
	if (coreKeys.some(isOrganisationWord)) return terms;
	// "m brown" is a name in any case, but "a brown" is not.
	const keys = [first.charAt(0), last];
	const isInitialAWord = FUNCTION_WORDS.has(first.charAt(0)) || !/^\p{L}/u.test(first);
	return [...terms, isInitialAWord ? createPartTerm(keys) : { keys, reason: "namePart" }];
}

/** "The Swedish bank" identifies a Bank of Sweden. Only regular adjectives are derived. */
function createPlaceAdjectiveTerms(coreKeys: readonly string[]): Term[] {
	const place = coreKeys.at(-1) ?? "";
	if (coreKeys.at(-2) !== "of") return [];
	const stem = place.replace(/(?:and|en|ey|ia|[aeoy])$/, "");
	return ["ish", "ian", "an", "ese"].map((ending) => createAdjectiveTerm(stem + ending));
}

function createAbbreviationTerms(allKeys: readonly string[], coreKeys: readonly string[]): Term[] {
	const isOrganisation = allKeys.some(isOrganisationWord);
	const mainKeys = coreKeys.filter((key) => !CONNECTORS.has(key));
	const variants = isOrganisation
		? [
				mainKeys,
				allKeys.filter((key) => !CONNECTORS.has(key)),
				coreKeys.filter((key) => key === "of" || !CONNECTORS.has(key)),
			]
		: [mainKeys, coreKeys, [...coreKeys.slice(0, 1), ...coreKeys.slice(-1)]];
	const abbreviations = new Set(variants.map((keys) => keys.map((key) => key.charAt(0)).join("")));
	return [...abbreviations]
		.filter(
			(letters) => /^\D{2,}$/.test(letters) && !(isOrganisation && FUNCTION_WORDS.has(letters)),
		)
		.map((letters) => {
			const isCaseless =
				letters.length >= MIN_CASELESS_ACRONYM_LENGTH && isDistinctiveWord(letters);
			return {
				keys: [...letters],
				reason: isOrganisation ? "acronym" : "initials",
				requiredCase: isCaseless ? undefined : "upper",
			};
		});
}

/** "K" stands for "Witness K". */
function createCodeLetterTerms(coreKeys: readonly string[]): Term[] {
	const letters = coreKeys.slice(coreKeys.findLastIndex((key) => key.length > 1) + 1);
	return [{ keys: letters, reason: "initials", requiredCase: "upper" }];
}

/** Returns the terms that probably refer to `name`: its parts, initials and acronyms. */
export function createPartialNameTerms(name: string): Term[] {
	const allKeys = getTokenKeys(name);
	const coreKeys = stripNameAffixes(allKeys);
	// Each character of such a name is a token, and a single character identifies nobody.
	if (hasUnspacedScript(name)) return createPhraseTerms(coreKeys);
	const wordTerms = createWordTerms(coreKeys);
	const titledTerms = createTitledTerms(allKeys, wordTerms);
	if (coreKeys.length < 2) return [...wordTerms, ...titledTerms];
	const transliteratedKeys = getTokenKeys(transliterateUmlauts(name)).filter(
		(key) => !allKeys.includes(key),
	);
	return [
		...wordTerms,
		...titledTerms,
		...createWordTerms(transliteratedKeys),
		...createFamilyTerms(coreKeys),
		...createPhraseTerms(coreKeys),
		...createRearrangedTerms(coreKeys),
		...createPlaceAdjectiveTerms(coreKeys),
		...createAbbreviationTerms(allKeys, coreKeys),
		...createCodeLetterTerms(coreKeys),
	];
}
