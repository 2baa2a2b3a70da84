import { matchProtectedTerms } from "@/src/screening/outbound/match-protected-terms";
import { createProtectedTermIndex } from "@/src/screening/outbound/protected-term-index";
import type { Entity } from "@/src/stores/schemas/entity";
import { PROJECT_ID } from "@/test/entities/entity-fixture";

export function buildIndex(entities: Entity[], allowedTexts: string[] = []) {
	const allowedTerms = allowedTexts.map((text) => ({ projectId: PROJECT_ID, text }));
	return createProtectedTermIndex({ projectId: PROJECT_ID, entities, allowedTerms });
}

export function findMatches(text: string, entities: Entity[], allowedTexts: string[] = []) {
	return matchProtectedTerms(buildIndex(entities, allowedTexts), text);
}
