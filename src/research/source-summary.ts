import { takeStart } from "@/src/ai/text-excerpt";
import type { JobExecution } from "@/src/jobs/job-handler";
import { sanitizeInboundText } from "@/src/screening/inbound/sanitize-inbound-text";
import { throwIfAborted } from "@/src/services/app-error";
import { createTimeSlicer } from "@/src/services/time-slicing";
import type { Source } from "@/src/stores/schemas/source";
import { CheckpointLog } from "./checkpoint-log";
import { type ChunkSummary, chunkSummarySchema, condenseText, takeChunk } from "./condense-text";
import { selectKeyPassages } from "./key-passages";
import { summarizeChunkWithModel } from "./model-summary";
import type { ResearchContext } from "./research-context";

export const KEY_PASSAGE_WORD_COUNT = 80;
/** Each chunk is one synchronous step, during which a keystroke waits. */
const KEY_PASSAGE_CHUNK_LENGTH = 12_000;
/** A word count does not limit text that has few spaces, such as Thai or encoded data. */
const MAX_KEY_PASSAGE_LENGTH = 1_500;

/** Uses the on-device model. If there is none, or it fails, the summary is the key passages. */
export async function summarizeSource(
	context: ResearchContext,
	source: Source,
	text: string,
	execution: JobExecution,
): Promise<Pick<Source, "summary" | "summaryMethod">> {
	const modelSummary = await writeModelSummary(context, source, text, execution).catch(() => "");
	throwIfAborted(execution.signal);
	if (modelSummary) return { summary: modelSummary, summaryMethod: "model" };
	const summary = await extractKeyPassages(context, text, execution);
	return { summary, summaryMethod: summary ? "keyPassages" : undefined };
}

async function writeModelSummary(
	context: ResearchContext,
	{ id: sourceId, projectId }: Source,
	sourceText: string,
	{ signal, reportProgress }: JobExecution,
): Promise<string> {
	const route = await context.localModel.getRoute({ projectId, priority: "background" });
	if (!route) return "";
	const checkpoint = { sourceId, stage: "summarising" } as const;
	const log = await CheckpointLog.openLog(context, checkpoint, chunkSummarySchema);
	let stepIndex = 0;

	const summarizeChunk = async (text: string, offset: number): Promise<ChunkSummary> => {
		const loggedStep = log.entries[stepIndex++];
		if (loggedStep) return loggedStep;
		const step = await summarizeChunkWithModel(route, text, offset, signal);
		await log.appendEntry(step);
		return step;
	};
	return condenseText(sourceText, summarizeChunk, (fraction) => reportProgress({ fraction }));
}

function extractKeyPassages(
	{ services }: ResearchContext,
	sourceText: string,
	{ signal, reportProgress }: JobExecution,
): Promise<string> {
	const yieldIfDue = createTimeSlicer(services.clock, signal);

	const summarizeChunk = async (text: string, offset: number): Promise<ChunkSummary> => {
		const chunk = takeChunk(text, offset, KEY_PASSAGE_CHUNK_LENGTH);
		await yieldIfDue();
		const sanitizedText = sanitizeInboundText(chunk).text;
		await yieldIfDue();
		const passages = selectKeyPassages(sanitizedText, KEY_PASSAGE_WORD_COUNT).join("\n\n");
		const isTooLong = passages.length > MAX_KEY_PASSAGE_LENGTH;
		const summary = isTooLong ? `${takeStart(passages, MAX_KEY_PASSAGE_LENGTH)}…` : passages;
		return { chunkLength: chunk.length, summary };
	};
	return condenseText(sourceText, summarizeChunk, (fraction) => reportProgress({ fraction }));
}
