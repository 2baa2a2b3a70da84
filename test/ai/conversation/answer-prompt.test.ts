import { createAnswerPrompt, getAnswerTokenCount } from "@/src/ai/conversation/answer-prompt";
import { estimateTokenCount } from "@/src/ai/local/token-estimate";
import { formatPrompt } from "@/src/ai/prompts";

function createRoute(contextTokenCount) {
	return { contextTokenCount, countTokens: async (text) => estimateTokenCount(text) };
}

function createInput(text) {
	const reference = { kind: "entity", entityId: "id", name: "Name" } as const;
	return {
		question: "Why?",
		history: Array.from({ length: 100 }, (_, index) => ({
			question: `Turn ${index}?`,
			answer: text,
		})),
		groundingItems: Array(20).fill({ reference, label: "Name", text }),
	};
}

test.each([
	[1_024, "word ".repeat(60)],
	[4_096, "word ".repeat(200)],
	[4_096, "期限".repeat(200)],
])("a long conversation and its answer fit %i tokens", async (contextTokenCount, text) => {
	const route = createRoute(contextTokenCount);

	const prompt = await createAnswerPrompt(route, createInput(text));

	expect(estimateTokenCount(formatPrompt(prompt)) + getAnswerTokenCount(route)).toBeLessThan(
		contextTokenCount,
	);
});

test("the oldest turns are left out first", async () => {
	const { userPrompt } = await createAnswerPrompt(createRoute(4_096), createInput("Yes."));

	expect(userPrompt).toMatch(/Turn 98\?[\s\S]*Turn 99\?/);
	expect(userPrompt).not.toContain("Turn 0?");
});

test("a question that cannot fit is refused, not shortened", async () => {
	const input = { ...createInput("Yes."), question: "期限".repeat(900) };

	await expect(createAnswerPrompt(createRoute(2_048), input)).rejects.toMatchObject({
		code: "questionTooLong",
	});
});
