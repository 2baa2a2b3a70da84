import { estimateTokenCount } from "@/src/ai/local/token-estimate";
import type { JobExecution } from "@/src/jobs/job-handler";
import { AppError } from "@/src/services/app-error";
import type { ModelRoute } from "@/src/services/model-route";
import type { Claim, ExtractionContent } from "@/src/stores/schemas/extraction";
import type { RuleExtraction } from "./extract-with-rules";
import { createExtractionPrompt, formatSentenceLine, parseExtractionReply } from "./model-prompt";
import { isCheckableClaim } from "./statements";
import { selectDistinctTopics } from "./topics";

const MAX_OUTPUT_TOKEN_COUNT = 240;
/** A small model returns wrong sentence numbers for a longer list. */
const MAX_BATCH_SIZE = 25;

/**
 * Lets the model choose the claims and topics, one batch of statements at a time. A batch with an
 * unusable reply keeps the claims of the rules. Rejects with `replyUnusable` if every batch has one.
 */
export async function extractWithModel(
	route: ModelRoute,
	{ content, statements }: RuleExtraction,
	{ signal, reportProgress }: Pick<JobExecution, "signal" | "reportProgress">,
): Promise<ExtractionContent> {
	const claims: Claim[] = [];
	const topicLists: (readonly string[])[] = [];
	let readCount = 0;
	for (const batch of splitBatches(statements, route.contextTokenCount)) {
		const { text, isTruncated } = await route.generateText({
			...createExtractionPrompt(batch.map((statement) => statement.text)),
			maxOutputTokenCount: MAX_OUTPUT_TOKEN_COUNT,
			signal,
			onTextDelta: () => undefined,
		});
		const wholeLines = isTruncated ? text.slice(0, text.lastIndexOf("\n") + 1) : text;
		const selection = parseExtractionReply(wholeLines, batch.length);
		claims.push(
			...batch.filter((statement, index) =>
				selection
					? statement.isCited || selection.claimIndexes.has(index)
					: isCheckableClaim(statement),
			),
		);
		if (selection) topicLists.push(selection.topics);
		readCount += batch.length;
		reportProgress({ fraction: readCount / statements.length });
	}
	if (topicLists.length === 0) throw new AppError("replyUnusable", "no reply lists claims");

	// Each batch's first topic goes first, so that the topics are not all from the opening.
	const topics = [...topicLists.flatMap((list) => list.slice(0, 1)), ...topicLists.flat()];
	const followUps = topics.length > 0 ? selectDistinctTopics(topics) : content.followUps;
	return { citations: content.citations, claims, followUps };
}

function* splitBatches(
	statements: readonly Claim[],
	contextTokenCount: number,
): Generator<Claim[]> {
	const { systemPrompt, userPrompt } = createExtractionPrompt([]);
	const maxTokenCount =
		contextTokenCount - MAX_OUTPUT_TOKEN_COUNT - estimateTokenCount(systemPrompt + userPrompt);
	let batch: Claim[] = [];
	let tokenCount = 0;
	for (const statement of statements) {
		const lineTokenCount = estimateTokenCount(formatSentenceLine(statement.text, batch.length));
		const isFull = batch.length === MAX_BATCH_SIZE || tokenCount + lineTokenCount > maxTokenCount;
		if (isFull && batch.length > 0) {
			yield batch;
			batch = [];
			tokenCount = 0;
		}
		batch.push(statement);
		tokenCount += lineTokenCount;
	}
	if (batch.length > 0) yield batch;
}
