import fc from "fast-check";
import { parseBody } from "@/src/documents/body";
import { bodySchema } from "@/src/documents/schema/body-schema";
import { applyDelta, createDelta } from "@/src/documents/version-delta";
import { stringifyByBlock } from "@/src/documents/version-json";
import { createArbitraryBody } from "../support/arbitrary-body";
import { createNode } from "../support/body-nodes";
import { generateText } from "../support/version-fixtures";

const wrapNodes = (type, nodes) => nodes.map((node) => createNode(type, node));

test("the generated bodies cover every node and mark of the schema", () => {
	const names = new Set(["doc"]);
	for (const body of fc.sample(createArbitraryBody(), { seed: 1 })) {
		body.descendants((node) => {
			for (const { type } of [node, ...node.marks]) names.add(type.name);
		});
	}

	expect(names).toEqual(new Set(Object.keys({ ...bodySchema.nodes, ...bodySchema.marks })));
});

test("a delta reproduces a body whose blocks were added, removed and reordered", () => {
	const bodies = createArbitraryBody().chain((keyframe) =>
		fc.tuple(fc.constant(keyframe), fc.shuffledSubarray(keyframe.children), createArbitraryBody()),
	);
	fc.assert(
		fc.property(bodies, ([keyframe, keptBlocks, addition]) => {
			const target = createNode("doc", ...keptBlocks, ...addition.children);
			const keyframeJson = stringifyByBlock(keyframe);

			const json = applyDelta(keyframeJson, createDelta(keyframeJson, stringifyByBlock(target)));

			expect(parseBody(JSON.parse(json)).toJSON()).toEqual(target.toJSON());
		}),
		{ seed: 1, numRuns: 200 },
	);
});

test.each([
	["paragraphs", (lines) => wrapNodes("paragraph", lines)],
	["one paragraph", (lines) => [createNode("paragraph", lines.join(" "))]],
	[
		"one list",
		(lines) => [createNode("orderedList", ...wrapNodes("listItem", wrapNodes("paragraph", lines)))],
	],
	[
		"one table",
		(lines) => [
			createNode(
				"table",
				...wrapNodes("tableRow", wrapNodes("tableCell", wrapNodes("paragraph", lines))),
			),
		],
	],
])(
	"two distant edits to 20,000 words in %s give a delta under 500 characters",
	(_name, createBlocks) => {
		const lines = generateText(20_000).split("\n");
		const editedLines = lines.map((line, index) =>
			[5, 150].includes(index) ? `Also ${line}` : line,
		);
		const [keyframe, target] = [lines, editedLines].map((texts) =>
			stringifyByBlock(createNode("doc", ...createBlocks(texts))),
		);

		expect(JSON.stringify(createDelta(keyframe, target)).length).toBeLessThan(500);
	},
);

test("an edit among repeated blocks gives a delta under 500 characters", () => {
	const answers = generateText(3_000)
		.split(" ")
		.map((word) => (word.length % 2 ? "Yes" : "No"));
	const editedAnswers = answers.map((answer, index) => (index === 5 ? "Unknown" : answer));
	const [keyframe, target] = [answers, editedAnswers].map((texts) =>
		stringifyByBlock(createNode("doc", ...wrapNodes("paragraph", texts))),
	);

	expect(JSON.stringify(createDelta(keyframe, target)).length).toBeLessThan(500);
});
