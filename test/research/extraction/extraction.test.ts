import { estimateTokenCount } from "@/src/ai/local/token-estimate";
import { createBodyFromText, getPlainText } from "@/src/documents/body";
import { extractWithModel } from "@/src/research/extraction/extract-with-model";
import { extractWithRules } from "@/src/research/extraction/extract-with-rules";
import { parseExtractionReply } from "@/src/research/extraction/model-prompt";
import { createFootnote, createParagraphBody } from "../../support/body-nodes";
import { createCitationNode } from "../../support/research-records";
import { generateText } from "../../support/version-fixtures";

const LEASE = { id: "lease", title: "Lease" };

function extractBody(body) {
	return extractWithRules(body, async () => undefined);
}

async function extractParagraph(...inlines) {
	return (await extractBody(createParagraphBody(...inlines))).content;
}

test("a source that is clipped twice is one citation with both pages", async () => {
	const { citations } = await extractParagraph(
		createCitationNode(LEASE, "p. 1"),
		createCitationNode(LEASE, "p. 4"),
	);

	expect(citations).toMatchObject([{ text: "Lease", locator: "p. 1, p. 4" }]);
});

test("the short name of a case is not a second citation", async () => {
	const { citations } = await extractParagraph(
		"Brown v Stott applies.",
		createFootnote("Brown v Stott [2001] 2 WLR 817."),
	);

	expect(citations).toMatchObject([{ text: "Brown v Stott [2001] 2 WLR 817" }]);
});

test.each([
	["a clip", ["The rent rose by 12%.", createCitationNode(LEASE, "")], true],
	[
		"a footnote with a reference",
		["The rent rose by 12%.", createFootnote("Lease, clause 4.")],
		true,
	],
	["an ibid. footnote", ["The rent rose by 12%.", createFootnote("Ibid.")], true],
	["a typed citation", ["The rent rose by 12% (Rao, 2019)."], true],
	["a citation sentence", ["The rent rose by 12%. See Roe v. Wade, 410 U.S. 113 (1973)."], true],
	["a footnote that only comments", ["The rent rose by 12%.", createFootnote("A lot.")], false],
	["a cross-reference", ["The rent rose by 12% (see para. 20 below)."], false],
])("only the claim with %s takes its status from it", async (_, inlines, isCited) => {
	const { claims } = await extractParagraph(...inlines, " The tenant never paid.");

	expect(claims).toMatchObject([{ isCited }, { isCited: false }]);
});

test.each(["Did the rent rise by 12%?", "Please reply by 1 March.", "We turn to the next point."])(
	"%s is not a claim",
	async (text) => {
		expect((await extractParagraph(text)).claims).toEqual([]);
	},
);

test("a claim's range is its sentence, also after a footnote", async () => {
	const body = createParagraphBody("Go on.", createFootnote("A note."), " The tenant never paid.");

	const { content } = await extractBody(body);

	expect(getPlainText(body, content.claims[0].range)).toBe("The tenant never paid.");
});

test("topics are the most frequent noun phrases, without names", async () => {
	const { followUps } = await extractParagraph(
		"It was a breach of contract by Harlow Mills. They rely on force majeure. No force majeure occurred.",
	);

	expect(followUps).toEqual(["Force majeure", "Breach of contract"]);
});

test.each([
	"Claims: 1, 3\nTopics:\n- Late delivery",
	"<think>Claims: 2</think>**Claims:** 1 and 3.\n\n**Topics:**\n1. “Late delivery”",
	"Claims:\n1. It took 2 weeks.\n3. It failed.\nTopics: Late delivery",
	"Claims: [0, 1, 3, 99]\nTopics:\n- <a topic of two to six words>\n- Late delivery",
])("reads the reply %j", (reply) => {
	expect(parseExtractionReply(reply, 3)).toEqual({
		claimIndexes: new Set([0, 2]),
		topics: ["Late delivery"],
	});
});

test("each prompt for a long document fits the model's context", async () => {
	const route = {
		contextTokenCount: 1_024,
		generateText: jest.fn(async () => ({ text: "Claims: 1" })),
	};
	const extraction = await extractBody(createBodyFromText(generateText(3_000)));

	await extractWithModel(route, extraction, { reportProgress: jest.fn() });

	const tokenCounts = route.generateText.mock.calls.map(
		([request]) =>
			estimateTokenCount(request.systemPrompt + request.userPrompt) + request.maxOutputTokenCount,
	);
	expect(Math.max(...tokenCounts)).toBeLessThanOrEqual(1_024);
});
