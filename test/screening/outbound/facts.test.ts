import { buildEntity } from "@/test/entities/entity-fixture";
import { findMatches } from "./screening-fixture";

function findFactMatches(fieldId, value, text) {
	return findMatches(text, [buildEntity("Dana Okafor", { fields: { [fieldId]: value } })]);
}

test.each([
	["dateOfBirth", "1980-03-14", "14 March 1980"],
	["dateOfBirth", "14 Mar 1980", "March 14th, 1980"],
	["dateOfBirth", "March 14th, 1980", "14/03/80"],
	["dateOfBirth", "03/04/1980", "3rd of April 1980"],
	["dateOfBirth", "03/04/80", "Mar. 4, 1980"],
	["dateOfBirth", "2.9.1925", "2 Sept 1925"],
	["dateOfBirth", "4 March 1980", "4/03/1980"],
	["dateOfBirth", "4 March 1980", "3/04/1980"],
	["dateOfBirth", "Mar 14, 80", "14 March 1980"],
	["dateOfBirth", "46 years, 14/03/1980", "14 March 1980"],
	["dateOfBirth", "14 March 1980", "14<sup>th</sup> March 1980"],
	["dateOfBirth", "14031980", "14 March 1980"],
	["dateOfBirth", "140380", "14 March 1980"],
	["dateOfBirth", "1980-Mar-14", "March the 14th 1980"],
	["dateOfBirth", "14/03/28", "14 March 1928"],
	["dateOfBirth", "4/3/1980", "04/3/1980"],
	["matterNumber", "HM/1234, AB/77", "HM/1234"],
	["recordNumber", "MRN-00447123", "mrn00447123"],
	["recordNumber", "MRN-00447123", "447123"],
	["recordNumber", "943 476 5919", "9434765919"],
	["contact", "+44 20 7946 0018", "(020) 7946-0018"],
	["contact", "020 7946 0018", "+442079460018"],
	["contact", "fox@example.org or 020 7946 0018", "FOX@example.org"],
	["contact", "Signal @nightowl, 07700 900123", "nightowl"],
	["contact", "14 Elm Road, Leeds LS1 4AB", "LS1 4AB"],
	["contact", "14 Elm Road, Leeds LS1 4AB", "14 Elm Rd"],
	["value", "£4.5m", "4,500,000"],
	["value", "£125,000.50", "125,000"],
	["value", "$4,500,000", "4.5 million"],
	["value", "€4\u00a0500\u00a0000", "4.5 million"],
	["address", "14 Elm Road, Leeds, LS1 4AB", "14 Elm Rd"],
	["address", "14 Elm Road, Leeds LS1 4AB", "ls14ab"],
	["address", "Flat 2 14 Elm Road Leeds LS1 4AB", "14 Elm Road"],
	["address", "221 Baker Street Apt 4, Boston", "221 Baker St"],
	["address", "14 Rose Crescent", "14 Rose Cres"],
	["counsel", "Ivo Brandt KC, Reyes & Whitlock LLP", "reyes and whitlock"],
	["host", "https://db1.corp.example:5432", "db1.corp.example"],
	["code", "P-07", "P07"],
])("the %s %j is an exact match when written %j", (fieldId, value, spelling) => {
	expect(findFactMatches(fieldId, value, `about ${spelling} today`)).toMatchObject([
		{ certainty: "exact", reason: "identifyingFact", text: spelling },
	]);
});

test.each([
	["role", "Claimant", "the claimant"],
	["contact", "", "any text"],
	["dateOfBirth", "14 March 1980", "in March 1980"],
	["contact", "WhatsApp @fox after 5pm", "a fox app"],
	["code", "12", "section 1.2"],
	["value", "£4.5m", "about £45m"],
])("the %s %j is no match in %j", (fieldId, value, text) => {
	expect(findFactMatches(fieldId, value, text)).toEqual([]);
});

test.each([
	["address", "14 Elm Road", "Elm Road"],
	["address", "14-16 Elm Road Leeds", "Elm Road"],
	["contact", "Ngozi Adeyemi (daughter) 07700 900123", "Adeyemi"],
])("part of the %s %j is a probable match when written %j", (fieldId, value, spelling) => {
	expect(findFactMatches(fieldId, value, `about ${spelling} today`)).toMatchObject([
		{ certainty: "probable", text: spelling },
	]);
});

test.each([
	["j.o'hara+work@mail.example.org", "emailAddress"],
	["j.o’hara@example.org", "emailAddress"],
	["dana\\_okafor@example.org", "emailAddress"],
	["+44 (0)20 7946 0018", "phoneNumber"],
	["020–7946–0018", "phoneNumber"],
	["01\u202f99\u202f00\u202f12\u202f34", "phoneNumber"],
	["(415) 555-0132", "phoneNumber"],
	["415.555.0132", "phoneNumber"],
	["07700900123", "phoneNumber"],
	["31207/19", "referenceNumber"],
	["1:21-cv-01234", "referenceNumber"],
	["HQ17X01234", "referenceNumber"],
	["kb-2023-004512", "referenceNumber"],
	["078-05-1120", "referenceNumber"],
	["QQ123456C", "referenceNumber"],
	["QQ 12 34 56 C", "referenceNumber"],
	["QQ 123456 C", "referenceNumber"],
	["QQ\u00a012\u00a034\u00a056\u00a0C", "referenceNumber"],
	["qq 12 34 56 c", "referenceNumber"],
])("the unlisted identifier %j is a probable match", (identifier, reason) => {
	expect(findMatches(`Use ${identifier}.`, [])).toMatchObject([
		{ certainty: "probable", reason, text: identifier, entity: undefined },
	]);
});

test.each([
	["020 7946 0018 020 7946 0019", ["020 7946 0018", "020 7946 0019"]],
	["07700 900123 (07700 900456)", ["07700 900123", "07700 900456"]],
	["415-555-0132 415-555-0133", ["415-555-0132", "415-555-0133"]],
	["12.03.2024 07700 900123", ["07700 900123"]],
])("a phone number is found beside the other number in %j", (text, expectedTexts) => {
	expect(findMatches(text, []).map((match) => match.text)).toEqual(expectedTexts);
});

test("a plain number is a probable match after a label", () => {
	expect(findMatches("Record no. 447123", [])).toMatchObject([{ text: "447123" }]);
});

test.each([
	"2021-03-14 10:30",
	"01.03.2021",
	"2019/20",
	"1998-2004",
	"£4,500,000",
	"1 250 000 000",
	"a salary of 120000 a year",
	"3.1415926535",
	"COVID-19",
	"case law 2021",
	"Directive 95/46",
	"500-1500 mg",
])("%j is no identifier", (text) => {
	expect(findMatches(text, [])).toEqual([]);
});
