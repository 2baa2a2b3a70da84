import fc from "fast-check";
import { createBodyFromText } from "@/src/documents/body";
import {
	countWordsInSlices,
	parseBodyInSlices,
	serializeBodyInSlices,
	stringifyJsonInSlices,
} from "@/src/documents/body-slicing";
import { AppError } from "@/src/services/app-error";
import { createArbitraryBody } from "../support/arbitrary-body";
import { createNode } from "../support/body-nodes";

const TEXT = { type: "text", text: "A" };
const PARAGRAPH = { type: "paragraph", content: [TEXT] };
const QUOTED_BODY = createNode(
	"doc",
	createNode("blockquote", ...Array(1_000).fill(createNode("paragraph", "A"))),
);

test("serializeBodyInSlices gives the JSON that ProseMirror gives", () =>
	fc.assert(
		fc.asyncProperty(createArbitraryBody(), async (body) => {
			expect(JSON.stringify(await serializeBodyInSlices(body))).toBe(JSON.stringify(body));
		}),
		{ seed: 1 },
	));

test("serializeBodyInSlices gives ProseMirror's JSON for a container larger than a cache unit", async () => {
	expect(JSON.stringify(await serializeBodyInSlices(QUOTED_BODY))).toBe(
		JSON.stringify(QUOTED_BODY),
	);
});

test.each([2, 1_000])(
	"countWordsInSlices counts a word in each of %i paragraphs",
	async (wordCount) => {
		const body = createNode("doc", ...Array(wordCount).fill(createNode("paragraph", "A")));

		expect(await countWordsInSlices(body)).toBe(wordCount);
	},
);

test("stringifyJsonInSlices gives the text that JSON.stringify gives", () =>
	fc.assert(
		fc.asyncProperty(createArbitraryBody(), async (body) => {
			expect(await stringifyJsonInSlices(body.toJSON())).toBe(JSON.stringify(body));
		}),
		{ seed: 1 },
	));

test("parseBodyInSlices inverts toJSON", () =>
	fc.assert(
		fc.asyncProperty(createArbitraryBody(), async (body) => {
			expect((await parseBodyInSlices(body.toJSON())).eq(body)).toBe(true);
		}),
		{ seed: 1 },
	));

test.each([
	["no blocks", []],
	["null", [null]],
	["an unknown container", [{ type: "iframe", content: [PARAGRAPH] }]],
	["text outside a paragraph", [TEXT]],
	["a paragraph directly in a list", [{ type: "bulletList", content: [PARAGRAPH] }]],
	["a list without content", [{ type: "bulletList" }]],
	["a paragraph in a paragraph", [{ type: "paragraph", content: [PARAGRAPH] }]],
	["a marked container", [{ type: "blockquote", content: [PARAGRAPH], marks: [{ type: "bold" }] }]],
	["content that is not an array", [{ type: "blockquote", content: 1 }]],
])("parseBodyInSlices rejects %s", async (_name, content) => {
	await expect(parseBodyInSlices({ type: "doc", content })).rejects.toMatchObject({
		code: "recordUnreadable",
	});
});

test.each([
	["parsing", (yieldIfDue) => parseBodyInSlices(QUOTED_BODY.toJSON(), yieldIfDue)],
	["counting words", (yieldIfDue) => countWordsInSlices(QUOTED_BODY, yieldIfDue)],
	["serializing", (yieldIfDue) => serializeBodyInSlices(QUOTED_BODY, yieldIfDue)],
	["stringifying", (yieldIfDue) => stringifyJsonInSlices(QUOTED_BODY.toJSON(), yieldIfDue)],
])("%s can pause repeatedly inside one long container", async (_name, runTask) => {
	const yieldIfDue = jest.fn();

	await runTask(yieldIfDue);

	expect(yieldIfDue.mock.calls.length).toBeGreaterThanOrEqual(10);
});

test("an abort is not reported as an unreadable body", async () => {
	const yieldIfDue = () => Promise.reject(new AppError("aborted", "signal was aborted"));

	await expect(
		parseBodyInSlices(createBodyFromText("A").toJSON(), yieldIfDue),
	).rejects.toMatchObject({ code: "aborted" });
});

test("parsed nodes with default attributes share one object", async () => {
	const quotation = (await parseBodyInSlices(QUOTED_BODY.toJSON())).child(0);

	expect(quotation.child(0).attrs).toBe(quotation.child(1).attrs);
});
