import { isDistinctiveWord } from "@/src/entities/common-words";
import { IDENTIFYING_FIELD_IDS } from "@/src/entities/entity-types";
import { getTokenKeys } from "@/src/entities/tokenizer";
import { findNameCandidates } from "@/src/entities/unlisted-names";
import type { Entity } from "@/src/stores/schemas/entity";
import {
	findStreetAddresses,
	findUkPostcodes,
	findZipCodes,
	listStreetSpellings,
} from "./address-spellings";
import { createFullNameTerms } from "./full-name-terms";
import { findIdentifiers } from "./identifier-patterns";
import {
	findCodes,
	listAmountSpellings,
	listDateSpellings,
	listReferenceSpellings,
} from "./number-spellings";
import { createPartialNameTerms } from "./partial-name-terms";
import type { Term } from "./term";
import { decodeUrlEscapes } from "./url-decoding";

export interface IdentifyingFact {
	readonly fieldId: string;
	readonly value: string;
}

const HANDLE_PATTERN = /(?<=(?:^|[\s(:])@)\w+(?:\.\w+)*/g;

function splitItems(value: string): string[] {
	return value.split(/[,;\n()]| \/ /).filter((item) => /\p{L}{2}|\p{L}\d/u.test(item));
}

/** A contact is free text, which can hold an address, a handle and phone numbers. */
function listContactSpellings(value: string): string[] {
	const handles = (value.match(HANDLE_PATTERN) ?? []).filter((handle) =>
		isDistinctiveWord(getTokenKeys(handle).join("")),
	);
	const references = value.split(/[,;\n]/).flatMap(listReferenceSpellings);
	return [...findStreetAddresses(value), ...findUkPostcodes(value), ...handles, ...references];
}

function createLineTerms(value: string): Term[] {
	return [...splitItems(value), ...findStreetAddresses(value)]
		.flatMap((line) => listStreetSpellings(line.replace(/^\s*\d+\w?\s/, "")))
		.map(getTokenKeys)
		.filter((keys) => keys.length > 1 || keys.some(isDistinctiveWord))
		.map((keys) => ({ keys, reason: "namePart" }));
}

/** A contact often names another person, such as the next of kin. */
function createContactNameTerms(value: string): Term[] {
	return findNameCandidates(value)
		.filter(({ kind, name }) => kind === "person" && /\s/.test(name))
		.flatMap(({ name }) => createPartialNameTerms(name))
		.filter(({ reason }) => reason === "namePart");
}

/** Returns the spellings that identify as surely as the whole value. */
function listExactSpellings({ fieldId, value }: IdentifyingFact): string[] {
	switch (fieldId) {
		case "dateOfBirth":
			return listDateSpellings(value);
		case "value":
		case "cost":
			return listAmountSpellings(value);
		case "address":
			return splitItems(value)
				.filter((line) => /\d/.test(line))
				.flatMap(listStreetSpellings)
				.concat(findStreetAddresses(value), findUkPostcodes(value), findZipCodes(value));
		case "contact":
			return listContactSpellings(value);
		case "counsel":
		case "employer":
			return splitItems(value).filter((item) => getTokenKeys(item).length > 1);
		case "host":
			return value.match(/[\w-]+(?:\.[\w-]+)+/g) ?? [];
		default:
			return value
				.split(/[,;\n]/)
				.flatMap(listReferenceSpellings)
				.concat(findCodes(value));
	}
}

function createProbableTerms({ fieldId, value }: IdentifyingFact): Term[] {
	switch (fieldId) {
		case "counsel":
		case "employer":
		case "codeName":
			return splitItems(value).flatMap(createPartialNameTerms);
		case "address":
			return createLineTerms(value);
		case "contact":
			return [...createLineTerms(value), ...createContactNameTerms(value)];
		default:
			return [];
	}
}

export function listIdentifyingFacts(entity: Entity): IdentifyingFact[] {
	return Object.entries(entity.fields)
		.filter(([fieldId]) => IDENTIFYING_FIELD_IDS.has(fieldId))
		.map(([fieldId, value]) => ({ fieldId, value: decodeUrlEscapes(value).text }));
}

export function createFactTerms(fact: IdentifyingFact): Term[] {
	const identifiers = findIdentifiers(fact.value).map(({ start, end }) =>
		fact.value.slice(start, end),
	);
	const spellings = new Set([fact.value, ...identifiers, ...listExactSpellings(fact)]);
	return [...spellings]
		.flatMap((spelling) => createFullNameTerms(spelling, "identifyingFact"))
		.concat(createProbableTerms(fact));
}
