import { getTokenKeys } from "@/src/entities/tokenizer";
import type { Entity } from "@/src/stores/schemas/entity";
import { createFactTerms, listIdentifyingFacts } from "./fact-terms";
import { createFullNameTerms } from "./full-name-terms";
import { findIdentifiers, getSubscriberDigits } from "./identifier-patterns";
import { createPartialNameTerms } from "./partial-name-terms";
import { isExactReason, type MatchReason } from "./protected-match";
import { insertTerm, type TermTrie } from "./term-trie";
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

export interface ProtectedTermIndex {
	readonly trie: TermTrie;
	/** Listed phone numbers by subscriber digits, since a dialling prefix can be any number. */
	readonly phoneNumbers: Map<string, Attribution>;
	/** Names that have no letter or digit, and therefore no token. */
	readonly symbolNames: Map<string, Attribution>;
	readonly allowedTermKeys: ReadonlySet<string>;
}

/** Returns a key that ignores case, accents, spacing and URL encoding. */
export function getTermKey(text: string): string {
	return getTokenKeys(decodeUrlEscapes(text).text).join("") || text;
}

function addEntity(index: ProtectedTermIndex, entity: Entity, isOwnProject: boolean): void {
	function createAttribution(reason: MatchReason): Attribution {
		return { entity, reason: isOwnProject ? reason : "otherProject" };
	}

	const facts = listIdentifyingFacts(entity);
	const nameTerms = [entity.name, ...entity.aliases].flatMap((storedName, nameIndex) => {
		const name = decodeUrlEscapes(storedName).text.trim();
		const reason = nameIndex === 0 ? "name" : "alias";
		if (/^[^\p{L}\p{Nd}]+$/u.test(name)) index.symbolNames.set(name, createAttribution(reason));
		return [
			...createFullNameTerms(name, reason),
			...(isOwnProject ? createPartialNameTerms(name) : []),
		];
	});
	for (const term of [...nameTerms, ...facts.flatMap(createFactTerms)]) {
		if (isOwnProject) {
			insertTerm(index.trie, term, entity);
		} else if (isExactReason(term.reason)) {
			insertTerm(index.trie, { ...term, reason: "otherProject" }, entity);
		}
	}
	for (const { value } of facts) {
		for (const { start, end, reason } of findIdentifiers(value)) {
			if (reason !== "phoneNumber") continue;
			const digits = getSubscriberDigits(value.slice(start, end));
			index.phoneNumbers.set(digits, createAttribution("identifyingFact"));
		}
	}
}

/** Builds the index for `matchProtectedTerms`. It can be reused until one of its sources changes. */
export function createProtectedTermIndex({
	projectId,
	entities,
	allowedTerms,
}: ProtectedTermSources): ProtectedTermIndex {
	const ownAllowedTerms = allowedTerms.filter((term) => term.projectId === projectId);
	const index: ProtectedTermIndex = {
		trie: {},
		phoneNumbers: new Map(),
		symbolNames: new Map(),
		allowedTermKeys: new Set(ownAllowedTerms.map((term) => getTermKey(term.text))),
	};
	const protectedEntities = entities.filter((entity) => entity.protected);
	// The project's own entities come last, so that they overwrite a map key that projects share.
	for (const entity of protectedEntities) {
		if (entity.projectId !== projectId) addEntity(index, entity, false);
	}
	for (const entity of protectedEntities) {
		if (entity.projectId === projectId) addEntity(index, entity, true);
	}
	return index;
}
