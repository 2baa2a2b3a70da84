import { getTokenKeys } from "@/src/entities/tokenizer";
import type { Entity } from "@/src/stores/schemas/entity";
import { getEntityTerms } from "./entity-terms";
import type { MatchReason } from "./protected-match";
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

/** Builds the index for `matchProtectedTerms`. It can be reused until one of its sources changes. */
export function createProtectedTermIndex({
	projectId,
	entities,
	allowedTerms,
}: ProtectedTermSources): ProtectedTermIndex {
	const trieTerms: EntityTerm[] = [];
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
		const entityTerms = getEntityTerms(entity, projectId);
		for (const term of entityTerms.terms) trieTerms.push({ term, entity });
		for (const { name, reason } of entityTerms.symbolNames)
			symbolNames.set(name, createAttribution(entity, reason));
		for (const phoneNumber of entityTerms.phoneNumbers)
			phoneNumbers.set(phoneNumber, createAttribution(entity, "identifyingFact"));
	}
	const ownAllowedTerms = allowedTerms.filter((term) => term.projectId === projectId);
	return {
		trie: createTermTrie(trieTerms),
		phoneNumbers,
		symbolNames,
		allowedTermKeys: new Set(ownAllowedTerms.map((term) => getTermKey(term.text))),
	};
}
