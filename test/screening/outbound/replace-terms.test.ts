import { getTermKey } from "@/src/screening/outbound/protected-term-index";
import {
	generaliseAllTerms,
	removeAllTerms,
	replaceTerm,
} from "@/src/screening/outbound/replace-terms";
import { buildEntity } from "@/test/entities/entity-fixture";
import { buildIndex, findMatches } from "./screening-fixture";

const ENTITIES = [
	buildEntity("Harlow Mills", { fields: { value: "£4.5m" } }),
	buildEntity("Dana Okafor"),
];

test.each([
	["Harlow Mills contract breach", "a company contract breach"],
	["Harlow Mills sued. Ms Okafor left.", "A company sued. A party left."],
	["the Harlow Mills contract", "the company contract"],
	["our Harlow Mills contract", "our company contract"],
	["a Harlow Mills lorry", "a company lorry"],
	["Harlow Mills’s delay", "a company’s delay"],
	["Okafor's claim", "a party's claim"],
	["Harlow Mills' delay", "a company's delay"],
	["see 'Harlow Mills' here", "see 'a company' here"],
	["sue Harlow Mills, Inc. today", "sue a company today"],
	["They sued Harlow Mills Ltd.", "They sued a company."],
	["ask Dr. Dana Okafor KC", "ask a party"],
	["did Harlow Mills limited liability apply", "did a company limited liability apply"],
	["seen by D.O. today", "seen by a party today"],
	["paid £4.5m today", "paid an amount today"],
	["write to hr@harlowmills.example", "write to an email address"],
	["https://example.org/harlow-mills-sued", "https://example.org/company-sued"],
])("generaliseAllTerms turns %j into %j", (text, expectedText) => {
	const matches = findMatches(text, ENTITIES);

	expect(generaliseAllTerms(buildIndex(ENTITIES), text, matches, "legal")).toBe(expectedText);
});

test.each([
	["Harlow Mills contract breach", "contract breach"],
	["contract breach Harlow Mills", "contract breach"],
	["about Harlow Mills’s late delivery", "about late delivery"],
	["The buyer (Ms Okafor) left.", "The buyer left."],
	["debt, Dana Okafor, fraud", "debt, fraud"],
	["Harlow Mills Dana Okafor claim", "claim"],
	["first\n\nOkafor second", "first\n\nsecond"],
])("removeAllTerms turns %j into %j", (text, expectedText) => {
	expect(removeAllTerms(text, findMatches(text, ENTITIES))).toBe(expectedText);
});

test("replaceTerm replaces each spelling of one term and leaves other terms", () => {
	const text = "did HARLOW MILLS pay Okafor or harlow-mills";

	expect(replaceTerm(text, findMatches(text, ENTITIES), getTermKey("Harlow Mills"), "a mill")).toBe(
		"did a mill pay Okafor or a mill",
	);
});

test("replaceTerm keeps a long text between two matches", () => {
	const filler = "and so on ".repeat(100);
	const text = `ask Okafor ${filler}Okafor`;

	expect(replaceTerm(text, findMatches(text, ENTITIES), "okafor", "$&")).toBe(`ask $& ${filler}$&`);
});
