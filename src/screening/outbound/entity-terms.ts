import type { Entity } from "@/src/stores/schemas/entity";
import { createFactTerms, type IdentifyingFact, listIdentifyingFacts } from "./fact-terms";
import { createFullNameTerms, moveSurnameLast } from "./full-name-terms";
import { findIdentifiers, getSubscriberDigits } from "./identifier-patterns";
import { createPartialNameTerms } from "./partial-name-terms";
import { isExactReason } from "./protected-match";
import type { Term } from "./term";
import { decodeUrlEscapes } from "./url-decoding";

interface EntityName {
	readonly name: string;
	readonly reason: "name" | "alias";
}

/** What one entity adds to a project's term index. */
interface EntityTerms {
	readonly isOwnProject: boolean;
	readonly terms: readonly Term[];
	readonly symbolNames: readonly EntityName[];
	/** The subscriber digits of each phone number. */
	readonly phoneNumbers: readonly string[];
}

/** What follows is a personal name, whose words identify on their own. */
const ESTATE_PATTERN = /^(?:the )?estate of (?:the late )?/i;

/** The store replaces an entity's object when it changes, and releases it on lock. */
const cache = new WeakMap<Entity, EntityTerms>();

/** `projectId` is the project that the screened text belongs to. */
export function getEntityTerms(entity: Entity, projectId: string): EntityTerms {
	const isOwnProject = entity.projectId === projectId;
	const cachedTerms = cache.get(entity);
	if (cachedTerms?.isOwnProject === isOwnProject) return cachedTerms;
	const names = listNames(entity);
	const facts = listIdentifyingFacts(entity);
	const entityTerms = {
		isOwnProject,
		terms: createTerms(names, facts, isOwnProject),
		symbolNames: names.filter(({ name }) => /^[^\p{L}\p{Nd}]+$/u.test(name)),
		phoneNumbers: facts.flatMap(listPhoneNumbers),
	};
	cache.set(entity, entityTerms);
	return entityTerms;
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
		.map(({ start, end }) => getSubscriberDigits(value.slice(start, end)));
}

/** Another project's entity has only the terms that are exact in its own project. */
function createTerms(names: EntityName[], facts: IdentifyingFact[], isOwnProject: boolean): Term[] {
	const terms: Term[] = [];
	for (const { name, reason } of names) {
		terms.push(...createFullNameTerms(name, reason));
		if (!isOwnProject) continue;
		for (const spelling of new Set([name, moveSurnameLast(name), name.replace(ESTATE_PATTERN, "")]))
			terms.push(...createPartialNameTerms(spelling));
	}
	terms.push(...facts.flatMap(createFactTerms));
	if (isOwnProject) return terms;
	return terms
		.filter(({ reason }) => isExactReason(reason))
		.map((term) => ({ ...term, reason: "otherProject" }));
}
