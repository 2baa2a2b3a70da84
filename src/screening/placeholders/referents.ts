import { findEntityType } from "@/src/entities/entity-types";
import { matchProtectedTerms } from "@/src/screening/outbound/match-protected-terms";
import type { MatchReason, ProtectedMatch } from "@/src/screening/outbound/protected-match";
import { createProtectedTermIndex } from "@/src/screening/outbound/protected-term-index";
import type { Entity } from "@/src/stores/schemas/entity";
import type { RegisterId } from "@/src/stores/schemas/project";

/** What a match refers to. */
export interface Referent {
	/** The word of its label, which tells a model what kind of thing is withheld. */
	readonly noun: string;
	readonly key: string;
}

const NOUNS_BY_REASON: Partial<Record<MatchReason, string>> = {
	identifyingFact: "Detail",
	emailAddress: "Email",
	phoneNumber: "Phone",
	referenceNumber: "Identifier",
	otherProject: "Name",
};

export function getReferent(match: ProtectedMatch, registerId: RegisterId): Referent {
	const { entity, otherEntities, reason, termKey } = match;
	const noun = NOUNS_BY_REASON[reason];
	if (noun) return { noun, key: termKey };
	if (!entity || !isFormOfName(match, entity)) return { noun: "Name", key: termKey };
	return {
		noun: getEntityNoun(entity.type, registerId),
		// A shared surname must not be presented as one particular person.
		key: otherEntities.length > 0 ? termKey : entity.id,
	};
}

/** For a term that a model wrote. Its entity's label would confirm a name that the model guessed. */
export function getUnlinkedReferent({ termKey }: ProtectedMatch): Referent {
	return { noun: "Term", key: `unlinked/${termKey}` };
}

/** A probable match can also be part of an entity's fact, such as its employer. */
function isFormOfName({ certainty, text }: ProtectedMatch, entity: Entity): boolean {
	if (certainty === "exact") return true;
	const nameIndex = createProtectedTermIndex({
		projectId: entity.projectId,
		entities: [{ ...entity, fields: {} }],
		allowedTerms: [],
	});
	return matchProtectedTerms(nameIndex, text).length > 0;
}

/** Other types' labels would read as ordinary prose, as in "Section 1" or "Place 1 tablet". */
function getEntityNoun(typeId: string, registerId: RegisterId): string {
	const type = findEntityType(registerId, typeId);
	// A model writes "Source 1" for the first passage, which must not be restored to a person's name.
	if (type?.label === "Source") return "Contact";
	if (type?.isProtectedByDefault) return type.label;
	return typeId === "place" ? "Location" : "Name";
}
