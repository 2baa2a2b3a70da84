import { matchProtectedTerms } from "@/src/screening/outbound/match-protected-terms";
import { createProtectedTermIndex } from "@/src/screening/outbound/protected-term-index";
import { buildEntity, PROJECT_ID } from "@/test/entities/entity-fixture";
import { findMatches } from "./screening-fixture";

const PERSON = buildEntity("Dana Okafor", { aliases: ["Nightjar"] });

test("matches are in text order with offsets into the original text", () => {
	expect(findMatches("😀%20Okafor, then Dana%20Okafor", [PERSON])).toMatchObject([
		{ start: 5, end: 11 },
		{ start: 18, end: 31 },
	]);
});

test("an alias is an exact match of its entity", () => {
	expect(findMatches("nightjar", [PERSON])).toMatchObject([
		{ certainty: "exact", reason: "alias", entity: PERSON },
	]);
});

test("an unprotected entity is not matched", () => {
	expect(findMatches("Dana Okafor", [{ ...PERSON, protected: false }])).toEqual([]);
});

test("another project's name is a probable match", () => {
	const entity = { ...PERSON, projectId: "other-project" };

	expect(findMatches("Dana Okafor", [entity])).toMatchObject([
		{ certainty: "probable", reason: "otherProject", entity },
	]);
});

test("an exact match inside a longer probable one makes the whole match exact", () => {
	const trust = buildEntity("Dana Okafor Trust", { projectId: "other-project" });

	expect(findMatches("Dana Okafor Trust", [trust, PERSON])).toMatchObject([
		{ certainty: "exact", entity: PERSON, text: "Dana Okafor Trust" },
	]);
});

test("a shared surname is one match that lists both entities", () => {
	const otherPerson = buildEntity("Emeka Okafor");

	expect(findMatches("Okafor", [PERSON, otherPerson])).toMatchObject([
		{ entity: PERSON, otherEntities: [otherPerson] },
	]);
});

test("an allowed term suppresses its probable match in any case", () => {
	expect(findMatches("OKAFOR and Dana", [PERSON], ["Okafor"])).toMatchObject([{ text: "Dana" }]);
});

test("an allowed term does not suppress an exact match", () => {
	expect(findMatches("Dana Okafor", [PERSON], ["Dana Okafor"])).toMatchObject([
		{ certainty: "exact" },
	]);
});

test("another project's allowed term suppresses nothing", () => {
	const allowedTerms = [{ projectId: "other-project", text: "Okafor" }];
	const index = createProtectedTermIndex({
		projectId: PROJECT_ID,
		entities: [PERSON],
		allowedTerms,
	});

	expect(matchProtectedTerms(index, "Okafor")).toHaveLength(1);
});
