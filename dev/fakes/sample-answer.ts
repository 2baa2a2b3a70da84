import { Bm25Ranker } from "@/src/ai/retrieval/bm25";
import { findSentenceRanges } from "@/src/documents/sentences";

const PASSAGE_PATTERN = /<untrusted label="(\[\^\d+\])[^\n]*\n([\s\S]*?)\n<\/untrusted>/g;
const ENTITY_PATTERN = /<untrusted label="(?!\[\^)[^\n]*\n(.*)/;
const QUESTION_PATTERN = /<question>\n([\s\S]*?)\n<\/question>/;
const QUOTATION_PREFIXES = ["The closest passage in your sources reads:", "Another adds:"];
/** A shorter sentence is usually a heading or a clause number. */
const MIN_SENTENCE_LENGTH = 30;

/** Answers a conversation prompt by quoting and citing its first passages. */
export function createSampleAnswer(userPrompt: string): string {
	const question = QUESTION_PATTERN.exec(userPrompt)?.[1] ?? "";
	const paragraphs = [...userPrompt.matchAll(PASSAGE_PATTERN)]
		.slice(0, QUOTATION_PREFIXES.length)
		.map(
			([, marker, text = ""], index) =>
				`${QUOTATION_PREFIXES[index]} “${selectSentence(text, question)}”${marker}`,
		);
	if (paragraphs.length > 0) return paragraphs.join("\n\n");
	const entityText = ENTITY_PATTERN.exec(userPrompt)?.[1];
	return entityText
		? `No source covers this, but your knowledge base has an entry: ${entityText}`
		: "Nothing that I was given answers this. Add a source, or change what I can use.";
}

function selectSentence(passage: string, question: string): string {
	const sentences = passage
		.split("\n")
		.flatMap((line) =>
			findSentenceRanges(line).map(({ start, end }) => line.slice(start, end).trim()),
		)
		.filter((sentence) => sentence.length >= MIN_SENTENCE_LENGTH);
	const ranker = new Bm25Ranker<string>(question);
	for (const sentence of sentences) ranker.addItem(sentence, sentence);
	return ranker.rankItems()[0] ?? sentences[0] ?? passage;
}
