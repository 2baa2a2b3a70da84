import { ANSWER_INSTRUCTION } from "@/src/ai/conversation/answer-prompt";
import { ACTION_INSTRUCTIONS, STAGE_INSTRUCTIONS } from "@/src/ai/prompts";
import { EXTRACTION_INSTRUCTION } from "@/src/research/extraction/model-prompt";
import type { GenerationRequest } from "@/src/services/model-route";
import { AI_ACTIONS, type AiAction, STAGES, type Stage } from "@/src/stores/schemas/branch";
import { createSampleAnswer } from "./sample-answer";
import { createSampleExtractionReply } from "./sample-extraction-reply";

type StageReplies = Record<Stage, string>;

const OVERSTATEMENT_PATTERN =
	/ (?:clearly|obviously|plainly|certainly|undoubtedly|simply|very)(?= )|, and everyone [^.[]*/g;
const QUOTED_WORD_COUNT = 6;

const REPLY_FACTORIES: Record<AiAction, (text: string) => StageReplies> = {
	continue: createContinueReplies,
	outline: createOutlineReplies,
	argue: createArgueReplies,
	pressureTest: createPressureTestReplies,
};

/** Returns the text that the sample model streams for `request`, built from the prompt's own words. */
export function createSampleReply({ userPrompt }: Pick<GenerationRequest, "userPrompt">): string {
	if (userPrompt.endsWith(EXTRACTION_INSTRUCTION)) return createSampleExtractionReply(userPrompt);
	if (userPrompt.includes(ANSWER_INSTRUCTION)) return createSampleAnswer(userPrompt);
	const action = AI_ACTIONS.find((name) => userPrompt.includes(ACTION_INSTRUCTIONS[name]));
	const stage = STAGES.find((name) => userPrompt.endsWith(STAGE_INSTRUCTIONS[name]));
	if (!action || !stage)
		return `This sample reply answers a prompt of ${userPrompt.length} characters.`;
	const tagName = action === "continue" ? "before" : "passage";
	const text = new RegExp(`<${tagName}>\\n([^]*?)\\n</${tagName}>`).exec(userPrompt)?.[1] ?? "";
	return REPLY_FACTORIES[action](text)[stage];
}

function createContinueReplies(textBefore: string): StageReplies {
	const lastParagraph = textBefore.split("\n").at(-1);
	const opening = lastParagraph ? `Pick up from ${quoteOpening(lastParagraph)}` : "Open plainly.";
	const draft = "The order of these events matters. Each one obviously explains the next.";
	return {
		plan: `1. ${opening}\n2. Say why the sequence matters.\n3. Add no new facts.`,
		draft,
		critique: "“Obviously” asks the reader to take the link on trust. Point back to the account.",
		final:
			"The order of these events matters. Each one answers the one before it, and read together they leave little room for another account.",
	};
}

function createOutlineReplies(outline: string): StageReplies {
	const sentences = outline
		.split("\n")
		.map((line) => line.replace(/^\s*(?:[-#>]+|\d+\.) /, "").trim())
		.filter(Boolean)
		.map((point) => point.charAt(0).toUpperCase() + point.slice(1))
		.map((point) => (/[.!?\]”]$/.test(point) ? point : `${point}.`));
	const draft = sentences.join(" ");
	return {
		plan: `1. Open with ${quoteOpening(draft)}\n2. Give each point a sentence.\n3. Keep their order.`,
		draft,
		critique: "Every point is covered, but the paragraph stops without drawing them together.",
		final: `${draft} Taken together, these points lead to one conclusion.`,
	};
}

function createArgueReplies(passage: string): StageReplies {
	const claim = passage.replace(OVERSTATEMENT_PATTERN, "");
	return {
		plan: `1. Keep the point of ${quoteOpening(passage)}\n2. Assume the opposite.\n3. Show that it fails.`,
		draft: `${claim} Suppose the opposite were true.`,
		critique: "The draft raises the opposite view and never answers it. Say what is missing.",
		final: `${claim} If the opposite were true, something in the record would show it. Nothing does.`,
	};
}

function createPressureTestReplies(passage: string): StageReplies {
	const claim = passage.replace(OVERSTATEMENT_PATTERN, "");
	return {
		plan: `1. Test ${quoteOpening(passage)}\n2. Cut what is only asserted.\n3. Rest the point on the record.`,
		draft: `${claim} Nobody could read it otherwise.`,
		critique:
			"“Nobody could read it otherwise” is one more bare assertion. A hostile reader will ask what it rests on.",
		final: `${claim} That rests on what was said and done *at the time*, not on what anyone assumed.`,
	};
}

function quoteOpening(text: string): string {
	const words = text
		.replace(/\[\^\d+\]|<\/?\w+>|[*#>]|^- /gm, "")
		.trim()
		.split(/\s+/);
	return `“${words
		.slice(0, QUOTED_WORD_COUNT)
		.join(" ")
		.replace(/[.,;:]$/, "")}…”`;
}
