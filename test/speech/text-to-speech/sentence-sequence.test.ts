import { findPlaybackStart } from "@/src/speech/text-to-speech/sentence-sequence";
import {
	createBody,
	createBulletList,
	createCell,
	createCitation,
	createFootnote,
	createHeading,
	createListItem,
	createParagraph,
	createTable,
} from "../../support/body-nodes";
import { extractRange } from "../../support/tagged-body";

function listSentences(taggedBody) {
	const { body, range } = extractRange(taggedBody);
	const start = findPlaybackStart(body, range);
	const sentences = [];
	for (
		let sentence = start?.sentence;
		sentence;
		sentence = start.sequence.findSentenceFrom(sentence.to)
	)
		sentences.push(sentence);
	return sentences;
}

function listTexts(taggedBody) {
	return listSentences(taggedBody).map(({ text }) => text);
}

test.each([
	["One. Tw‸o. Three.", ["Two.", "Three."]],
	["One.‸ Two.", ["Two."]],
	["One. Two.‸", ["One.", "Two."]],
	["One «more. Two» more. Three.", ["more.", "Two"]],
	["One.« »Two. Three.", ["Two.", "Three."]],
	["Dr. Okafor saw Harlow v. Ostrava. Two.", ["Dr. Okafor saw Harlow v. Ostrava.", "Two."]],
	["* * *", []],
])("%p is read as %j", (text, expectedTexts) => {
	expect(listTexts(createBody(text))).toEqual(expectedTexts);
});

test("a selection excludes the blocks around it", () => {
	expect(listTexts(createBody("One.", "«Two.", "Three.»", "Four."))).toEqual(["Two.", "Three."]);
});

test("headings, list items and cells are read in order", () => {
	const body = createBody(
		createHeading("Facts"),
		createParagraph(),
		createBulletList(createListItem("Late")),
		createTable(createCell("£40")),
	);

	expect(listTexts(body)).toEqual(["Facts", "Late", "£40"]);
});

test("footnotes and citations are not read", () => {
	const body = createBody(
		createParagraph("Late", createFootnote("Note"), ".", createCitation("p. 4"), " Very late."),
	);

	const [first] = listSentences(body);

	expect(first.text).toBe("Late.");
});

test("footnotes and citations do not shift a later sentence's range", () => {
	const body = createBody(
		createParagraph("Late", createFootnote("Note"), ".", createCitation("p. 4"), " Very late."),
	);

	const [, second] = listSentences(body);

	expect(body.textBetween(second.from, second.to)).toBe("Very late.");
});

test("a sentence beyond Android's input limit is split without loss", () => {
	const text = "and so on ".repeat(900).trim();

	const texts = listTexts(createBody(text));

	expect(Math.max(...texts.map(({ length }) => length))).toBeLessThanOrEqual(500);
	expect(texts.join(" ")).toBe(text);
});
