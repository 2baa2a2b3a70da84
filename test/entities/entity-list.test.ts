import { filterEntities, groupEntities, selectSummary } from "@/src/entities/entity-list";
import { getEntityType } from "@/src/entities/entity-types";
import { buildEntity } from "./entity-fixture";

const PARTY_TYPE = getEntityType("legal", "party");
const WITNESS = buildEntity("Tomáš Dvořák", {
	aliases: ["the foreman"],
	fields: { role: "Witness", matterNumber: "A-17", recordNumber: "4471902" },
	notes: "Needs an interpreter",
});

function listGroupedNames(entities) {
	return groupEntities(entities, "legal").map(({ entity }) => entity.name);
}

test.each(["dvorak", " FOREMAN ", "witness", "4471902", "interpreter"])(
	"filterEntities finds an entity by %p",
	(query) => {
		expect(filterEntities([WITNESS, buildEntity("Dana Okafor")], query)).toEqual([WITNESS]);
	},
);

test("a query does not span two values", () => {
	expect(filterEntities([WITNESS], "foreman witness")).toEqual([]);
});

test("groups follow the register's order, with the types of other registers last", () => {
	const entities = ["scene", "place", "issue", "party"].map((type) => buildEntity(type, { type }));

	expect(listGroupedNames(entities)).toEqual(["party", "issue", "place", "scene"]);
});

test("people are alphabetical, whatever their case or accents", () => {
	const entities = ["Zoe", "Émile", "de Vries"].map((name) => buildEntity(name));

	expect(listGroupedNames(entities)).toEqual(["de Vries", "Émile", "Zoe"]);
});

test("sections keep the order in which they were added", () => {
	const entities = ["Facts", "Argument"].map((name) => buildEntity(name, { type: "section" }));

	expect(listGroupedNames(entities)).toEqual(["Facts", "Argument"]);
});

test("the summary is never an identifying fact without a query", () => {
	expect(selectSummary(WITNESS, PARTY_TYPE, "")).toBe("Witness");
});

test("the summary is the detail that matches the query", () => {
	expect(selectSummary(WITNESS, PARTY_TYPE, "fore")).toBe("the foreman");
});
