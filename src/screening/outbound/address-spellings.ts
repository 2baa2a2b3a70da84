import { getTokenKeys } from "@/src/entities/tokenizer";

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
	["crescent", "cres"],
	["gardens", "gdns"],
	["terrace", "terr"],
	["close", "cl"],
	["grove"],
	["way"],
];
const STREET_ADDRESS_PATTERN = new RegExp(
	String.raw`\b\d{1,5}[a-z]?,? (?:(?:\p{L}[\p{L}'’.-]*|\d+(?:st|nd|rd|th)) ){1,3}?(?:${STREET_TYPES.flat().join("|")})\b`,
	"giu",
);

/** Returns `line` with its final street type in full and abbreviated. */
export function listStreetSpellings(line: string): string[] {
	const keys = getTokenKeys(line);
	const streetTypes = STREET_TYPES.find((spellings) => spellings.includes(keys.at(-1) ?? ""));
	return streetTypes?.map((streetType) => [...keys.slice(0, -1), streetType].join(" ")) ?? [line];
}

/** Returns the spellings of "14 Elm Road" for "Flat 2 14 Elm Road Leeds", which has no commas. */
export function findStreetAddresses(value: string): string[] {
	return (value.match(STREET_ADDRESS_PATTERN) ?? []).flatMap(listStreetSpellings);
}

export function findUkPostcodes(value: string): string[] {
	return value.match(/\b[a-z]{1,2}\d[a-z\d]? ?\d[a-z][a-z\d]\b/gi) ?? [];
}

export function findZipCodes(value: string): string[] {
	return value.match(/\b\d{5}\b/g) ?? [];
}
