import { resolveCitations } from "@/src/ai/conversation/citation-markers";
import { createCitationNode } from "../../support/research-records";

const PROMPT = 'label="[^1] A" label="[^2] B" label="[^3] C" As shown elsewhere [12].';

function createPassage(title) {
	const { citation } = createCitationNode({ title }, "").attrs;
	return { kind: "passage", citation, match: { segmentIndex: 0, offset: 0, length: 1 } } as const;
}

function resolveReply(reply) {
	const { citedPassages, ...result } = resolveCitations(
		reply,
		PROMPT,
		["A", "B", "C"].map(createPassage),
	);
	return { ...result, titles: citedPassages.map(({ citation }) => citation.title).join("") };
}

test.each([
	["One.[^3] Two.[^1] Three.[^3]", "One.[^1] Two.[^2] Three.[^1]", "CA"],
	["One [2].", "One[^1].", "B"],
	["One [1, 3].", "One[^1][^2].", "AC"],
	["One [^1-3].", "One[^1][^2][^3].", "ABC"],
])("the citations of %p are numbered in order of first use", (reply, text, titles) => {
	expect(resolveReply(reply)).toEqual({ text, titles, inventedCitationCount: 0 });
});

test.each(["One.[^4]", "One. [9]", "One.[^0]"])("the invented number in %p is removed", (reply) => {
	expect(resolveReply(reply)).toEqual({ text: "One.", titles: "", inventedCitationCount: 1 });
});

test.each([
	"Rock v MWB [2018] UKSC 24",
	"The court said so at [2].",
	"See paras [1]–[3].",
	"“As shown elsewhere [12].”",
])("the bracketed number in %p stays text", (text) => {
	expect(resolveReply(text)).toEqual({ text, titles: "", inventedCitationCount: 0 });
});

test.each(["One.[", "One.[^", "One.[^1"])("the incomplete marker in %p is hidden", (reply) => {
	expect(resolveReply(reply).text).toBe("One.");
});
