import { listLowerCaseWords } from "@/src/documents/words";
import { joinParagraphs } from "../pdf/text/join-lines";

/** Out of 100. Lines below this are images or noise that OCR read as letters. */
const MIN_LINE_CONFIDENCE = 35;
const MIN_DUPLICATE_RATIO = 0.6;

interface RecognizedParagraph {
	readonly lines: readonly { text: string; confidence: number }[];
}

/** Returns `layerText`, which is exact, followed by the recognized lines that do not repeat it. */
export function mergeRecognizedText(
	layerText: string,
	paragraphs: readonly RecognizedParagraph[],
): string {
	const newParagraphs = paragraphs
		.map(({ lines }) =>
			lines
				.filter(
					({ text, confidence }) =>
						confidence >= MIN_LINE_CONFIDENCE && hasNewWords(text, layerText),
				)
				.map(({ text }) => text.trim()),
		)
		.filter((lines) => lines.length > 0);
	return [layerText, joinParagraphs(newParagraphs)].filter(Boolean).join("\n\n");
}

/** Compares pairs of words, so that neither a misread word nor shared vocabulary decides. */
function hasNewWords(line: string, layerText: string): boolean {
	const layerWords = ` ${listLowerCaseWords(layerText).join(" ")} `;
	const pairs = listLowerCaseWords(line).map((_, index, words) =>
		words.slice(index, index + 2).join(" "),
	);
	const duplicateCount = pairs.filter((pair) => layerWords.includes(` ${pair} `)).length;
	return duplicateCount < MIN_DUPLICATE_RATIO * pairs.length;
}
