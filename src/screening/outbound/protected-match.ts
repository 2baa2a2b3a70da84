import type { Entity } from "@/src/stores/schemas/entity";

export type MatchReason =
	| "name"
	| "alias"
	| "identifyingFact"
	| "namePart"
	| "initials"
	| "acronym"
	| "shortForm"
	| "otherProject"
	| "emailAddress"
	| "phoneNumber"
	| "referenceNumber";

/** One finding of one rule. Occurrences may overlap. */
export interface Occurrence {
	/** UTF-16 offsets, `end` exclusive. */
	readonly start: number;
	readonly end: number;
	readonly reason: MatchReason;
	/** Absent for an email address or a number that no entity lists. */
	readonly entity?: Entity;
}

export interface ProtectedMatch extends Occurrence {
	/** The matched characters of the original text. An allowed term stores this value. */
	readonly text: string;
	/** Equal for matches that differ only in case, accents, spacing or URL encoding. */
	readonly termKey: string;
	/** An exact match can never be sent. The user may keep a probable one. */
	readonly certainty: "exact" | "probable";
	/** Entities besides `entity` that the same words refer to, as with a shared surname. */
	readonly otherEntities: readonly Entity[];
}

export function isExactReason(reason: MatchReason): boolean {
	return reason === "name" || reason === "alias" || reason === "identifyingFact";
}
