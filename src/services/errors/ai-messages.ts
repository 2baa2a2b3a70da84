import type { MessageTable } from "./message-table";

export const AI_MESSAGES = {
	noPermittedModel: "No permitted model available",
	passageEmpty: "There is nothing to work on yet. Write a few words first.",
	nothingToContinue: "There is nothing to continue yet. Write a few words, or add a direction.",
	passageCrossesTable: "Select text inside one table cell, or outside the table.",
	passageTooLong: ({ wordCount, maxWordCount }) =>
		`This passage has ${wordCount?.toLocaleString("en-GB")} words, and this model can rework about ${maxWordCount?.toLocaleString("en-GB")} at a time. Select a shorter passage.`,
	contextTooSmall: "This model cannot hold enough text for this step. Try a larger model.",
	replyUnusable: "The model returned nothing usable. Retry, or give it a direction.",
	branchStateChanged: "This branch has already been dealt with.",
	bodyChanged: "Your page has changed again. Check the text, then adopt it.",
} satisfies MessageTable;
