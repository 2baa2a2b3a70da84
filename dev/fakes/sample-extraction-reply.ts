import { findTopicPhrases } from "@/src/research/extraction/topic-phrases";

const TOPIC_TEMPLATES = ["Background on", "Recent guidance on", "Evidence needed for"];
const GENERAL_TOPIC = "- Records that can prove a sequence of events";
const OPINION_PATTERN = /\b(?:should|ought|perhaps|seems|reasons)\b/;

/** Answers an extraction prompt with its factual sentences, and topics made from their own words. */
export function createSampleExtractionReply(userPrompt: string): string {
	const lines = userPrompt.match(/^\d+\. .*/gm) ?? [];
	const claimNumbers = lines.flatMap((line, index) =>
		OPINION_PATTERN.test(line) ? [] : index + 1,
	);
	const topics = [...new Set(findTopicPhrases(lines.join("\n")))]
		.slice(-TOPIC_TEMPLATES.length)
		.map((phrase, index) => `- ${TOPIC_TEMPLATES[index]} ${phrase}`);
	return [`Claims: ${claimNumbers.join(", ") || "none"}`, "Topics:", ...topics, GENERAL_TOPIC].join(
		"\n",
	);
}
