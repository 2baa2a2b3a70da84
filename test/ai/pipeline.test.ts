import fc from "fast-check";
import { EMPTY_CONTENT, runPipeline } from "@/src/ai/pipeline";
import { STAGE_INSTRUCTIONS } from "@/src/ai/prompts";
import { REGISTERS } from "@/src/entities/registers";
import { AI_ACTIONS, STAGES } from "@/src/stores/schemas/branch";
import { REGISTER_IDS } from "@/src/stores/schemas/project";

function countTokens(text) {
	return Math.ceil(Buffer.byteLength(text) / 3);
}

/** Runs the pipeline on a model that always writes up to its limit, at four bytes a token. */
async function collectRequests(input, contextTokenCount = 4_096, options = {}) {
	const requests = [];
	await runPipeline({
		route: {
			kind: "local",
			providerName: "Test model",
			contextTokenCount,
			countTokens: async (text) => countTokens(text),
			generateText: async (request) => {
				requests.push(request);
				return { text: "abc ".repeat(request.maxOutputTokenCount), isTruncated: true };
			},
		},
		input: {
			register: "legal",
			action: "argue",
			direction: "",
			passage: "The date held.",
			hasMarkers: false,
			textBefore: "",
			textAfter: "",
			...input,
		},
		firstStage: "plan",
		initialContent: EMPTY_CONTENT,
		signal: new AbortController().signal,
		onStageStart: async () => undefined,
		onStageProgress: () => undefined,
		...options,
	});
	return requests;
}

test("every stage fits the context with the whole passage, or the passage is refused", async () => {
	const scenario = fc.record({
		action: fc.constantFrom(...AI_ACTIONS),
		word: fc.constantFrom("deadline ", "契約", "😀 "),
		passageWordCount: fc.integer({ min: 1, max: 500 }),
		surroundingWordCount: fc.integer({ min: 0, max: 2_000 }),
		contextTokenCount: fc.constantFrom(2_048, 4_096, 8_192),
	});
	await fc.assert(
		fc.asyncProperty(scenario, async ({ action, word, contextTokenCount, ...counts }) => {
			const passage = word.repeat(counts.passageWordCount);
			const text = word.repeat(counts.surroundingWordCount);
			const input = { action, passage, textBefore: text, textAfter: text };

			const requests = await collectRequests(input, contextTokenCount).catch((error) => {
				expect(error.code).toBe("passageTooLong");
				return [];
			});

			for (const { systemPrompt, userPrompt, maxOutputTokenCount } of requests) {
				const tokenCount = countTokens(systemPrompt + userPrompt) + maxOutputTokenCount;
				expect(tokenCount).toBeLessThan(contextTokenCount);
				expect(userPrompt).toContain(passage);
			}
		}),
	);
});

test("a passage of the length that the refusal names is accepted", async () => {
	const error = await collectRequests({ passage: "word ".repeat(5_000) }).catch((error) => error);

	const requests = await collectRequests({ passage: "word ".repeat(error.params.maxWordCount) });

	expect(requests).toHaveLength(4);
});

test("each prompt starts with the previous one, up to the stage instruction", async () => {
	const requests = await collectRequests({ textBefore: "Earlier text. ".repeat(2_000) });

	const prefixes = requests.map(
		({ systemPrompt, userPrompt }, index) =>
			systemPrompt + userPrompt.slice(0, -STAGE_INSTRUCTIONS[STAGES[index]].length),
	);
	expect(prefixes.slice(1).map((prefix, index) => prefix.slice(0, prefixes[index].length))).toEqual(
		prefixes.slice(0, -1),
	);
});

test("the surrounding text that is nearest to the passage is kept", async () => {
	const filler = "filler ".repeat(2_000);

	const [{ userPrompt }] = await collectRequests({
		textBefore: `Distant ${filler} Previous.`,
		textAfter: `Next. ${filler} Distant`,
	});

	expect(userPrompt.match(/Distant|Previous|Next/g)).toEqual(["Previous", "Next"]);
});

test("a stored draft that is too long for the model is refused, not truncated", async () => {
	const initialContent = { ...EMPTY_CONTENT, draft: "word ".repeat(3_000) };

	await expect(
		collectRequests({}, 2_048, { firstStage: "critique", initialContent }),
	).rejects.toMatchObject({ code: "contextTooSmall" });
});

test.each(REGISTER_IDS)("the prompt follows the %s register", async (register) => {
	const [{ systemPrompt }] = await collectRequests({ register });

	expect(systemPrompt).toContain(REGISTERS[register].promptGuidance);
});

test("every stage receives the direction", async () => {
	const requests = await collectRequests({ direction: "Be brief." });

	expect(requests.filter(({ userPrompt }) => userPrompt.includes("Be brief."))).toHaveLength(4);
});

test("an abort does not wait for a stalled token count", async () => {
	const abortController = new AbortController();
	const route = { countTokens: () => new Promise(() => undefined) };
	const run = collectRequests({}, 4_096, { route, signal: abortController.signal });

	abortController.abort();

	await expect(run).rejects.toMatchObject({ code: "aborted" });
});
