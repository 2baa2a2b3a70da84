import { subscribeToAbort } from "@/src/services/abort-signal";
import { AppError, throwIfAborted } from "@/src/services/app-error";
import type { ModelRoute } from "@/src/services/model-route";
import { type BranchContent, STAGES, type Stage } from "@/src/stores/schemas/branch";
import { listReferences } from "./grounding/grounding-prompt";
import { removeDuplicateReferences } from "./grounding/references";
import { generateWithPartialText } from "./partial-text";
import type { PromptInput } from "./prompts";
import { cleanReply, isReplyUsable, removeEcho } from "./reply-cleanup";
import { createTokenBudget, fitPrompt } from "./token-budget";
import type { Finding } from "./verification/check";
import { describeFindingsForPrompt } from "./verification/describe-findings";

export const EMPTY_CONTENT: BranchContent = {
	plan: "",
	draft: "",
	critique: "",
	final: "",
	truncatedStages: [],
};

interface PipelineOptions {
	readonly route: ModelRoute;
	readonly input: PromptInput;
	readonly firstStage: Stage;
	/** Holds the text of the stages before `firstStage`. */
	readonly initialContent: BranchContent;
	readonly signal: AbortSignal;
	/** The problems among its findings are part of the prompts after the draft. */
	verifyDraft?(draft: string): Promise<readonly Finding[]>;
	onStageStart(stage: Stage, content: BranchContent): Promise<void>;
	/** `content[stage]` is the reply so far. */
	onStageProgress(stage: Stage, content: BranchContent): void;
}

/** Runs the stages from `firstStage` on, with one streamed request each. */
export async function runPipeline(options: PipelineOptions): Promise<BranchContent> {
	const { route, input, signal } = options;
	const budget = await rejectOnAbort(createTokenBudget(route, input), signal);
	const { grounding = [] } = options.initialContent;
	let content: BranchContent = {
		...options.initialContent,
		grounding: removeDuplicateReferences([
			...grounding,
			...listReferences(budget.input.groundingItems),
		]),
	};
	let findings: string | undefined;
	for (const stage of STAGES.slice(STAGES.indexOf(options.firstStage))) {
		throwIfAborted(signal);
		await options.onStageStart(stage, content);
		if (options.verifyDraft && (stage === "critique" || stage === "final"))
			findings ??= describeFindingsForPrompt(await options.verifyDraft(content.draft));
		const request = {
			...(await rejectOnAbort(fitPrompt(route, budget, stage, { ...content, findings }), signal)),
			maxOutputTokenCount: budget.outputTokenCounts[stage],
			signal,
		};
		const { text, isTruncated } = await generateWithPartialText(route, request, (partialText) => {
			const cleanText = cleanReply(partialText, input.passage);
			if (cleanText) options.onStageProgress(stage, { ...content, [stage]: cleanText });
		});
		const reply = removeEcho(cleanReply(text, input.passage), input.textBefore);
		content = {
			...content,
			[stage]: validateReply(stage, reply, content),
			truncatedStages: isTruncated ? [...content.truncatedStages, stage] : content.truncatedStages,
		};
		options.onStageProgress(stage, content);
	}
	return content;
}

/** Returns the stage whose text a ready branch proposes. */
export function getProposedStage(content: BranchContent): Stage {
	return content.final ? "final" : "draft";
}

/** For a call that takes no signal, such as `countTokens`, which can wait for a model to load. */
export function rejectOnAbort<Value>(promise: Promise<Value>, signal: AbortSignal): Promise<Value> {
	return new Promise((resolve, reject) => {
		const unsubscribe = subscribeToAbort(signal, () =>
			reject(new AppError("aborted", "signal was aborted")),
		);
		promise.then(resolve, reject).finally(unsubscribe);
	});
}

/** An unusable draft fails the run. An unusable revision is dropped, which leaves the draft. */
function validateReply(stage: Stage, text: string, content: BranchContent): string {
	if (stage === "draft" && !isReplyUsable(text))
		throw new AppError("replyUnusable", `draft of length ${text.length} is unusable`);
	if (stage === "final" && (!isReplyUsable(text) || text === content.critique)) return "";
	return text;
}
