import fc from "fast-check";
import { Transcript } from "@/src/speech/dictation/transcript";

test("interim text replaces only the current utterance", () => {
	const transcript = new Transcript("It was late.");

	transcript.setInterimText("The meal");
	transcript.setInterimText("The mill closed");

	expect(transcript.getText()).toBe("It was late. The mill closed");
});

test.each([
	[["It was late. New paragraph. the mill closed."], "It was late.\n\nThe mill closed."],
	[["It was late.", "New paragraph.", "the mill closed."], "It was late.\n\nThe mill closed."],
	[["It was late. \n\n the mill closed."], "It was late.\n\nThe mill closed."],
	[["Add a new paragraph here."], "Add a new paragraph here."],
	[["See new paragraph 4."], "See new paragraph 4."],
	[["It arrived", "On Monday."], "It arrived on Monday."],
	[["We wrote to", "Ostrava."], "We wrote to Ostrava."],
	[["今日は晴れ。", "明日は雨。"], "今日は晴れ。明日は雨。"],
])("utterances %j become %j", (utterances, expectedText) => {
	const transcript = new Transcript("");

	for (const utterance of utterances) transcript.finishUtterance(utterance);

	expect(transcript.getText()).toBe(expectedText);
});

test.each([
	["we met Okra for", "We met Okafor", "We met Okra for on Monday.", "We met Okafor on Monday."],
	["on tues", "By Tuesday", "On Tuesday at noon.", "By Tuesday at noon."],
	[
		"he paid twenty five pounds",
		"She paid £25",
		"He paid 25 pounds in cash.",
		"She paid £25 in cash.",
	],
	["strike this", "", "Strike this. Keep this.", "Keep this."],
	["今日は", "昨日は", "今日は晴れ。", "昨日は晴れ。"],
])(
	"an edit of interim text %j to %j survives the final %j",
	(interimText, editedText, finalText, expectedText) => {
		const transcript = new Transcript("");
		transcript.setInterimText(interimText);

		transcript.setIsEditing(true);
		transcript.editText(editedText);
		transcript.finishUtterance(finalText);

		expect(transcript.getText()).toBe(expectedText);
	},
);

test("speech during an edit does not change editableText", () => {
	const transcript = new Transcript("First.");
	transcript.setIsEditing(true);

	transcript.finishUtterance("Second.");

	expect(transcript.state.getValue()).toMatchObject({
		editableText: "First.",
		pendingText: " Second.",
	});
});

test("each word appears once wherever edits and utterances start and end", () => {
	const word = fc.constantFrom("a", "and", "the", "then", "there", "mill", "14");
	const step = fc.tuple(word, fc.constantFrom("none", "focus", "blur", "final", "restart"));
	fc.assert(
		fc.property(fc.array(step, { maxLength: 40, size: "max" }), (steps) => {
			const transcript = new Transcript("");
			let words = [];
			for (const [spokenWord, event] of steps) {
				words.push(spokenWord);
				transcript.setInterimText(words.join(" "));
				if (event === "focus" || event === "blur") transcript.setIsEditing(event === "focus");
				if (event === "final") transcript.finishUtterance(words.join(" "));
				if (event === "restart") transcript.finishUtterance();
				if (event === "final" || event === "restart") words = [];
			}

			expect(transcript.getText()).toBe(steps.map(([spokenWord]) => spokenWord).join(" "));
		}),
	);
});
