import { cleanReply, isReplyUsable, removeEcho } from "@/src/ai/reply-cleanup";

test.each([
	"<think>Be brief.</think>\nThe date held.",
	"Be brief.\n</think>\n\nThe date held.",
	"The date held.<think>Was that",
	"```markdown\nThe date held.\n```",
	"Sure! Here is the revised paragraph:\r\n\r\nThe date held.",
	"Certainly!\n\nHere’s a stronger version: The date held.",
	"Okay, here you go:\nThe date held.",
	"Here is the revised passage.\n\nThe date held.",
	"**Revised passage:**\n\n---\nThe date held.\n---",
	"<draft>\nThe date held.\n</draft><|im_end|>",
	"The date held.\n\nLet me know if you would like any changes.",
	"The date held.\n\n**Changes made:**\n- Cut an adverb.",
	'Here is the revised text:\n\n"The date held."',
])("cleanReply leaves only the text of %j", (reply) => {
	expect(cleanReply(reply, "The date clearly held.")).toBe("The date held.");
});

test.each([
	"Here is the difficulty: nobody signed.",
	"Here is the text of clause 4:\n\nDates are firm.",
	"Of course, the defendant disagrees.",
	"The grounds are as follows:\n\n- Delay",
	"Draft minutes were circulated.",
	"Dear Ms Okafor,\n\nLet me know if Tuesday suits you.",
	"“No,” she said. “Never.”",
])("cleanReply keeps the prose %j", (reply) => {
	expect(cleanReply(reply, "The date clearly held.")).toBe(reply);
});

test.each(["Final plan:\nRest and fluids.", "“Dates are firm.”"])(
	"cleanReply keeps the passage's own wording in %j",
	(passage) => {
		expect(cleanReply(passage, passage)).toBe(passage);
	},
);

test("prose that starts like a refusal is usable", () => {
	expect(isReplyUsable("I can’t help thinking of the house.")).toBe(true);
});

test.each([
	["The first turbine arrived late. Nobody objected.", "Nobody objected."],
	["late. Too late.", "late. Too late."],
])("removeEcho turns %j into %j", (reply, expectedText) => {
	expect(removeEcho(reply, "It was March. The first turbine arrived late.")).toBe(expectedText);
});
