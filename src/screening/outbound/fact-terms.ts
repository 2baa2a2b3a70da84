import { isDistinctiveWord } from "@/src/entities/common-words";
import { IDENTIFYING_FIELD_IDS } from "@/src/entities/entity-types";
import { getTokenKeys } from "@/src/entities/tokenizer";
import type { Entity } from "@/src/stores/schemas/entity";
import { createFullNameTerms } from "./full-name-terms";
import { findIdentifiers } from "./identifier-patterns";
import { listAmountSpellings, listDateSpellings, listReferenceSpellings } from "./number-spellings";
import { createPartialNameTerms } from "./partial-name-terms";
import type { Term } from "./term";
import { decodeUrlEscapes } from "./url-decoding";

export interface IdentifyingFact {
	readonly fieldId: string;
	readonly value: string;
}

const STREET_TYPES = [
	["street", "st"],
	["road", "rd"],
	["avenue", "ave"],
	["lane", "ln"],
	["drive", "dr"],
	["boulevard", "blvd"],
	["square", "sq"],
	["place", "pl"],
	["court", "ct"],
];
const POSTCODE_PATTERN = /\b[a-z]{1,2}\d[a-z\d]? ?\d[a-z][a-z\d]\b|\b\d{5}\b/gi;

function splitItems(value: string): string[] {
	return value.split(/[,;\n()]| \/ /).filter((item) => /\p{L}{2}|\p{L}\d/u.test(item));
}

function listStreetSpellings(line: string): string[] {
	const keys = getTokenKeys(line);
	const streetTypes = STREET_TYPES.find((spellings) => spellings.includes(keys.at(-1) ?? ""));
	return streetTypes?.map((streetType) => [...keys.slice(0, -1), streetType].join(" ")) ?? [line];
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
				.concat(value.match(POSTCODE_PATTERN) ?? []);
		case "counsel":
		case "employer":
			return splitItems(value).filter((item) => getTokenKeys(item).length > 1);
		case "host":
			return value.match(/[\w-]+(?:\.[\w-]+)+/g) ?? [];
		default:
			return value.split(/[,;\n]/).flatMap(listReferenceSpellings);
	}
}

function createProbableTerms({ fieldId, value }: IdentifyingFact): Term[] {
	switch (fieldId) {
		case "counsel":
		case "employer":
		case "codeName":
			return splitItems(value).flatMap(createPartialNameTerms);
		case "address":
		case "contact":
			return splitItems(value)
				.flatMap((line) => listStreetSpellings(line.replace(/^\s*\d+\w?\s/, "")))
				.map(getTokenKeys)
				.filter((keys) => keys.length > 1 || keys.some(isDistinctiveWord))
				.map((keys) => ({ keys, reason: "namePart" }));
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
