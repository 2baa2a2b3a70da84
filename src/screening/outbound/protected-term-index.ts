import { getTokenKeys } from "@/src/entities/tokenizer";
import type { Entity } from "@/src/stores/schemas/entity";
import { createFactTerms, type IdentifyingFact, listIdentifyingFacts } from "./fact-terms";
import { createFullNameTerms } from "./full-name-terms";
import { findIdentifiers, getSubscriberDigits } from "./identifier-patterns";
import { createPartialNameTerms } from "./partial-name-terms";
import { isExactReason, type MatchReason } from "./protected-match";
import type { Term } from "./term";
import { createTermTrie, type EntityTerm, type TermTrie } from "./term-trie";
import { decodeUrlEscapes } from "./url-decoding";

interface ProtectedTermSources {
	/** The project that the screened text belongs to. */
	readonly projectId: string;
	/** The entities of all projects. Unprotected ones are ignored. */
	readonly entities: readonly Entity[];
	/** Those of other projects are ignored. */
	readonly allowedTerms: readonly { readonly projectId: string; readonly text: string }[];
}

interface Attribution {
	readonly reason: MatchReason;
	readonly entity: Entity;
}

interface EntityName {
	readonly name: string;
	readonly reason: "name" | "alias";
}

export interface ProtectedTermIndex {
	readonly trie: TermTrie;
	/** Listed phone numbers by subscriber digits, since a dialling prefix can be any number. */
	readonly phoneNumbers: ReadonlyMap<string, Attribution>;
	/** Names that have no letter or digit, and therefore no token. */
	readonly symbolNames: ReadonlyMap<string, Attribution>;
	readonly allowedTermKeys: ReadonlySet<string>;
}

/** Returns a key that ignores case, accents, spacing and URL encoding. */
export function getTermKey(text: string): string {
	return getTokenKeys(decodeUrlEscapes(text).text).join("") || text;
}

function listNames({ name, aliases }: Entity): EntityName[] {
	return [name, ...aliases].map((storedName, index) => ({
		name: decodeUrlEscapes(storedName).text.trim(),
		reason: index === 0 ? "name" : "alias",
	}));
}

function listPhoneNumbers({ value }: IdentifyingFact): string[] {
	return findIdentifiers(value)
		.filter(({ reason }) => reason === "phoneNumber")
		.map(({ start, end }) => value.slice(start, end));
}

/** Another project's entity has only the terms that are exact in its own project. */
function createTerms(names: EntityName[], facts: IdentifyingFact[], isOwnProject: boolean): Term[] {
	const terms: Term[] = [];
	for (const { name, reason } of names) {
		terms.push(...createFullNameTerms(name, reason));
		if (isOwnProject) terms.push(...createPartialNameTerms(name));
	}
	terms.push(...facts.flatMap(createFactTerms));
	if (isOwnProject) return terms;
	return terms
		.filter(({ reason }) => isExactReason(reason))
		.map((term) => ({ ...term, reason: "otherProject" }));
}

/** Builds the index for `matchProtectedTerms`. It can be reused until one of its sources changes. */
export function createProtectedTermIndex({
	projectId,
	entities,
	allowedTerms,
}: ProtectedTermSources): ProtectedTermIndex {
	const entityTerms: EntityTerm[] = [];
	const phoneNumbers = new Map<string, Attribution>();
	const symbolNames = new Map<string, Attribution>();

	function createAttribution(entity: Entity, reason: MatchReason): Attribution {
		return { entity, reason: entity.projectId === projectId ? reason : "otherProject" };
	}

	// The project's own entities come last, so that they overwrite a map key that projects share.
	const protectedEntities = [
		...entities.filter((entity) => entity.protected && entity.projectId !== projectId),
		...entities.filter((entity) => entity.protected && entity.projectId === projectId),
	];
	for (const entity of protectedEntities) {
		const names = listNames(entity);
		const facts = listIdentifyingFacts(entity);
		for (const term of createTerms(names, facts, entity.projectId === projectId))
			entityTerms.push({ term, entity });
		for (const { name, reason } of names)
			if (/^[^\p{L}\p{Nd}]+$/u.test(name)) symbolNames.set(name, createAttribution(entity, reason));
		for (const phoneNumber of facts.flatMap(listPhoneNumbers))
			phoneNumbers.set(
				getSubscriberDigits(phoneNumber),
				createAttribution(entity, "identifyingFact"),
			);
	}
	const ownAllowedTerms = allowedTerms.filter((term) => term.projectId === projectId);
	return {
		trie: createTermTrie(entityTerms),
		phoneNumbers,
		symbolNames,
		allowedTermKeys: new Set(ownAllowedTerms.map((term) => getTermKey(term.text))),
	};
}
