import type { Body } from "@/src/documents/body";
import { flattenBody } from "@/src/documents/flat-body";
import type { YieldIfDue } from "@/src/services/time-slicing";
import type { Claim, ExtractedCitation, ExtractionContent } from "@/src/stores/schemas/extraction";
import { findBlockCitations, mergeCitations } from "./citations";
import { findStatements, isCheckableClaim } from "./statements";
import { TopicCounter } from "./topics";

export interface RuleExtraction {
	readonly content: ExtractionContent;
	/** Every sentence that a model may choose as a claim. */
	readonly statements: readonly Claim[];
}

export async function extractWithRules(
	body: Body,
	yieldIfDue: YieldIfDue,
): Promise<RuleExtraction> {
	const citations: ExtractedCitation[] = [];
	const statements: Claim[] = [];
	const claims: Claim[] = [];
	const topicCounter = new TopicCounter();
	for (const block of flattenBody(body)) {
		const blockCitations = findBlockCitations(block);
		const blockStatements = findStatements(block, blockCitations);
		citations.push(...blockCitations);
		statements.push(...blockStatements);
		claims.push(...blockStatements.filter(isCheckableClaim));
		topicCounter.addBlock(block);
		await yieldIfDue();
	}
	return {
		content: { citations: mergeCitations(citations), claims, followUps: topicCounter.rankTopics() },
		statements,
	};
}
