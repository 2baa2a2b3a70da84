import { getEntityType } from "@/src/entities/entity-types";
import { isCompanyWord, isOrganisationWord, TITLES } from "@/src/entities/name-vocabulary";
import { getTokenKeys } from "@/src/entities/tokenizer";
import type { Entity } from "@/src/stores/schemas/entity";
import type { RegisterId } from "@/src/stores/schemas/project";
import { createFactTerms, listIdentifyingFacts } from "./fact-terms";
import { findIdentifiers } from "./identifier-patterns";
import { matchProtectedTerms } from "./match-protected-terms";
import type { MatchReason, ProtectedMatch } from "./protected-match";
import { getTermKey, type ProtectedTermIndex } from "./protected-term-index";
import { decodeUrlEscapes } from "./url-decoding";

const IDENTIFIER_PHRASES: Partial<Record<MatchReason, string>> = {
	emailAddress: "an email address",
	phoneNumber: "a phone number",
	referenceNumber: "a reference number",
};

const FACT_PHRASES: Record<string, string> = {
	accountNumber: "an account number",
	address: "an address",
	code: "a code",
	codeName: "a code name",
	contact: "a contact",
	cost: "an amount",
	counsel: "a lawyer",
	dateOfBirth: "a date",
	employer: "an employer",
	host: "a server",
	matterNumber: "a matter number",
	recordNumber: "a record number",
	value: "an amount",
};

/** Returns a phrase for a match that is a fact or an identifier, not a name. */
function getDetailPhrase({ entity, reason, termKey, text }: ProtectedMatch): string | undefined {
	if (!entity) return IDENTIFIER_PHRASES[reason];
	if ([entity.name, ...entity.aliases].some((name) => getTermKey(name).includes(termKey)))
		return undefined;
	const fact = listIdentifyingFacts(entity).find((candidate) =>
		createFactTerms(candidate).some((term) => term.keys.join("") === termKey),
	);
	const [identifier] = findIdentifiers(decodeUrlEscapes(text).text);
	if (identifier && (!fact || fact.fieldId === "contact"))
		return IDENTIFIER_PHRASES[identifier.reason];
	return fact && FACT_PHRASES[fact.fieldId];
}

/** Returns the phrases for an entity without a "Generalise as" phrase, best first. */
export function listDefaultGeneralisations(
	entity: Pick<Entity, "name" | "type">,
	registerId: RegisterId,
): string[] {
	const keys = getTokenKeys(entity.name);
	const isCompany = !TITLES.has(keys[0] ?? "") && keys.some(isCompanyWord);
	const typeDefault = getEntityType(registerId, entity.type).defaultGeneralisation;
	const phrase = typeDefault ?? (keys.some(isOrganisationWord) ? "an organisation" : "a name");
	return isCompany && phrase !== "a company" ? ["a company", phrase] : [phrase];
}

/**
 * Returns the phrases to offer in place of `match`, best first. A phrase that has an exact match
 * itself is left out, so the list can be empty.
 */
export function listGeneralisations(
	index: ProtectedTermIndex,
	match: ProtectedMatch,
	registerId: RegisterId,
): string[] {
	const { entity } = match;
	const detailPhrase = getDetailPhrase(match);
	const phrases = detailPhrase ? [detailPhrase] : [];
	if (entity && !detailPhrase) {
		phrases.push(entity.generalisation.trim(), ...listDefaultGeneralisations(entity, registerId));
	}
	return [...new Set(phrases)].filter(
		(phrase) =>
			phrase !== "" &&
			matchProtectedTerms(index, phrase).every(({ certainty }) => certainty !== "exact"),
	);
}
