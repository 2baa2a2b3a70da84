import { findUnlistedNames } from "@/src/entities/unlisted-names";
import { buildEntity } from "./entity-fixture";

test.each([
	["We met Dana Okafor today.", "Dana Okafor", "person"],
	["Yesterday Dana Okafor resigned.", "Dana Okafor", "person"],
	["Mark Okafor resigned.", "Mark Okafor", "person"],
	["It was Dr. José Núñez’s view.", "José Núñez", "person"],
	["She asked Mr Stone.", "Mr Stone", "person"],
	["She asked Siobhan O’Neill-Reyes.", "Siobhan O’Neill-Reyes", "person"],
	["She asked Ada van Dijk.", "Ada van Dijk", "person"],
	["Harlow Mills contract breach", "Harlow Mills", "organisation"],
	["They sued Northern Steel, Inc. in May.", "Northern Steel, Inc", "organisation"],
	["They hired Reyes & Whitlock.", "Reyes & Whitlock", "organisation"],
	["The Bank of Ghana refused.", "Bank of Ghana", "organisation"],
	["complaints about dr okafor", "dr okafor", "person"],
	["Brightwell ltd late delivery", "Brightwell ltd", "organisation"],
])("finds the name in %j", (text, name, kind) => {
	expect(findUnlistedNames(text, [])).toEqual([{ name, kind, count: 1 }]);
});

test.each([
	"",
	"The Court of Appeal sat on Monday 3 March.",
	"See Article 6 and the Human Rights Act.",
	"They flew from New York to Northern Ireland.",
	"THE FACTS OF THE CASE",
	"metformin hypoglycaemia risk",
	"Can a judge recuse herself",
	"limited company late delivery",
	"nurse burnout rates",
])("finds no name in %j", (text) => {
	expect(findUnlistedNames(text, [])).toEqual([]);
});

test("counts a first or last name towards the full name", () => {
	const text = "Ms Okafor spoke. Dana Okafor is a buyer, and Dana knew it.";

	expect(findUnlistedNames(text, [])).toEqual([{ name: "Dana Okafor", kind: "person", count: 3 }]);
});

test("orders names by count", () => {
	const names = findUnlistedNames("Ivo Brandt met Dana Okafor. Okafor left.", []);

	expect(names.map(({ name }) => name)).toEqual(["Dana Okafor", "Ivo Brandt"]);
});

test.each(["Ask JOSE NUNEZ.", "Ask Dr Núñez.", "Ask Pepe Ruiz."])(
	"omits the listed name in %j",
	(text) => {
		const entity = buildEntity("Dr José Núñez", { aliases: ["Pepe Ruiz"], protected: false });

		expect(findUnlistedNames(text, [entity])).toEqual([]);
	},
);
