import fc from "fast-check";
import { matchProtectedTerms } from "@/src/screening/outbound/match-protected-terms";
import {
	EMPTY_PLACEHOLDERS,
	insertPlaceholders,
} from "@/src/screening/placeholders/insert-placeholders";
import { getReferent } from "@/src/screening/placeholders/referents";
import {
	findInventedPlaceholders,
	restorePartialText,
	restorePlaceholders,
} from "@/src/screening/placeholders/restore-placeholders";
import { buildEntity } from "../../entities/entity-fixture";
import { buildIndex } from "../outbound/screening-fixture";

const ENTITIES = [
	buildEntity("Harlow Mills", { aliases: ["the Mill"], fields: { matterNumber: "2026-CV-01187" } }),
	buildEntity("Dana Okafor"),
	buildEntity("Ines Varga", { projectId: "other-project" }),
];

const INDEX = buildIndex(ENTITIES);

function maskText(text, placeholders = EMPTY_PLACEHOLDERS, index = INDEX) {
	return insertPlaceholders(index, { text, placeholders, keptTermKeys: [] }, (match) =>
		getReferent(match, "legal"),
	);
}

const { placeholders: PLACEHOLDERS } = maskText("Harlow Mills sued Dana Okafor.");

const arbitraryText = fc
	.array(
		fc.constantFrom(
			"Harlow Mills",
			"HARLOW MILLS’s",
			"**Harlow** Mills",
			"<u>Ines</u> Varga",
			"Ms Okafor",
			"[Dana Okafor]",
			"<dana@example.org>",
			"2026-CV-01187",
			"Ines Varga",
			"[Party 1]",
			"[party_2]",
			"Party 1b",
			"[See Party 3]",
			"$& [^1]",
			"paid,",
			"\n",
		),
	)
	.map((words) => words.join(" "));

test.each([
	["Harlow Mills sued Dana Okafor for Harlow Mills.", "[Party 1] sued [Party 2] for [Party 1]."],
	["Dana Okafor left, and Okafor wrote.", "[Party 1] left, and [Party 1b] wrote."],
	["Matter 2026-CV-01187 is open.", "Matter [Detail 1] is open."],
	["Write to clerk@example.org today.", "Write to [Email 1] today."],
	["We met Ines Varga.", "We met [Name 1]."],
	["[Party 1] means Harlow Mills.", "[Party 1] means [Party 2]."],
	["Party 1 means Harlow Mills.", "Party 1 means [Party 2]."],
])("%j is sent as %j", (text, expectedText) => {
	expect(maskText(text).text).toBe(expectedText);
});

test("masked text has no protected term", () => {
	fc.assert(
		fc.property(arbitraryText, (text) => {
			expect(matchProtectedTerms(INDEX, maskText(text).text)).toEqual([]);
		}),
	);
});

test("restoring masked text gives the original", () => {
	fc.assert(
		fc.property(arbitraryText, (originalText) => {
			const { text, placeholders } = maskText(originalText);

			expect(restorePlaceholders(text, placeholders)).toBe(originalText);
		}),
	);
});

test("the user's own text holds no invented placeholder", () => {
	fc.assert(
		fc.property(arbitraryText, (text) => {
			expect(findInventedPlaceholders(text, maskText(text).placeholders)).toEqual([]);
		}),
	);
});

test("a later text keeps the labels of an earlier one", () => {
	expect(maskText("Dana Okafor replied.", PLACEHOLDERS).text).toBe("[Party 2] replied.");
});

test("part of an entity's fact is not labelled as a form of its name", () => {
	const index = buildIndex([buildEntity("Dana Okafor", { fields: { counsel: "Priya Whitlock" } })]);

	expect(maskText("Okafor asked Whitlock.", EMPTY_PLACEHOLDERS, index).text).toBe(
		"[Party 1] asked [Name 1].",
	);
});

test("a label that is itself a protected name is not used", () => {
	const index = buildIndex([buildEntity("Harlow Mills"), buildEntity("Party 1")]);

	expect(maskText("Harlow Mills paid.", EMPTY_PLACEHOLDERS, index).text).toBe("[Item 1] paid.");
});

test.each([
	"[party 1]",
	"[PARTY_1]",
	"[Party1]",
	"[ Party\u00a01 ]",
	"\\[Party 1\\]",
	"[**Party 1**]",
	"{Party 1}",
	"【Party 1】",
	"Party 1",
])("the altered placeholder %j is restored", (label) => {
	expect(restorePlaceholders(`So ${label} paid.`, PLACEHOLDERS)).toBe("So Harlow Mills paid.");
});

test.each(["[Party 2]’s", "[Party 2’s]"])("%j is restored as a possessive", (label) => {
	expect(restorePlaceholders(label, PLACEHOLDERS)).toBe("Dana Okafor’s");
});

test("a restored article has the case of its new position", () => {
	const { placeholders } = maskText("The Mill paid.");

	expect(restorePlaceholders("We sued [Party 1]. [Party 1] paid.", placeholders)).toBe(
		"We sued the Mill. The Mill paid.",
	);
});

test("a reply cut at any offset shows no part of a placeholder", () => {
	const reply = "[Party 2] wrote to [Party 1]’s board.";

	for (let length = 0; length <= reply.length; length += 1) {
		const text = restorePartialText(reply.slice(0, length), PLACEHOLDERS);
		expect(text).toBe("Dana Okafor wrote to Harlow Mills’s board.".slice(0, text.length));
	}
});

test.each(["[Party 7]", "[Party 1c]", "Party 12", "[Partei 1]", "[Party One]", "[Client Name]"])(
	"%j is an invented placeholder",
	(label) => {
		const text = restorePlaceholders(`[Party 1] paid ${label}.`, PLACEHOLDERS);

		expect(findInventedPlaceholders(text, PLACEHOLDERS)).toEqual([label]);
	},
);

test.each(["[sic]", "[T]he", "[2019] UKSC 5", "[^1]", "Section 4", "<b>late</b>"])(
	"%j is not a placeholder",
	(text) => {
		expect(findInventedPlaceholders(text, PLACEHOLDERS)).toEqual([]);
	},
);

test("a model's own “Source 1” is not restored to the name of a journalist's source", () => {
	const index = buildIndex([buildEntity("Dana Okafor", { type: "source" })]);
	const { placeholders } = insertPlaceholders(
		index,
		{ text: "Dana Okafor saw the minutes.", placeholders: EMPTY_PLACEHOLDERS, keptTermKeys: [] },
		(match) => getReferent(match, "journalism"),
	);

	expect(restorePlaceholders("Source 1 quotes [Contact 1].", placeholders)).toBe(
		"Source 1 quotes Dana Okafor.",
	);
});
