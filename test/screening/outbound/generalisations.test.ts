import {
	listDefaultGeneralisations,
	listGeneralisations,
} from "@/src/screening/outbound/generalisations";
import { buildEntity } from "@/test/entities/entity-fixture";
import { buildIndex, findMatches } from "./screening-fixture";

function listPhrases(text, entity) {
	return findMatches(text, [entity]).flatMap((match) =>
		listGeneralisations(buildIndex([entity]), match, "legal"),
	);
}

test("the entity's own phrase precedes the company phrase and the type default", () => {
	const entity = buildEntity("Harlow Mills", { generalisation: "a supplier" });

	expect(listPhrases("Harlow", entity)).toEqual(["a supplier", "a company", "a party"]);
});

test("a phrase that contains a protected name is not offered", () => {
	const entity = buildEntity("Dana Okafor", { generalisation: "Dana Okafor's side" });

	expect(listPhrases("Dana Okafor", entity)).toEqual(["a party"]);
});

test.each([
	["14/03/1980", "a date"],
	["fox@example.org", "an email address"],
	["+44 20 7946 0018", "a phone number"],
	["31207/19", "a reference number"],
])("the detail %j is generalised as %j", (text, expectedPhrase) => {
	const fields = { dateOfBirth: "14 March 1980", contact: "fox@example.org, 020 7946 0018" };

	expect(listPhrases(text, buildEntity("Dana Okafor", { fields }))).toEqual([expectedPhrase]);
});

test.each([
	["person", "clinical", "a patient"],
	["person", "memoir", "a relative"],
	["source", "legal", "a source"],
	["issue", "legal", "a name"],
] as const)("the default for a %s in the %s register is %j", (type, registerId, expectedPhrase) => {
	expect(listDefaultGeneralisations({ name: "Dana", type }, registerId)).toEqual([expectedPhrase]);
});
