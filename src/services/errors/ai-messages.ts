import type { ErrorParams, MessageTable } from "./message-table";

function addProviderMessage(
	sentence: string,
	{ providerMessage, omittedText }: ErrorParams,
): string {
	return [
		sentence,
		providerMessage && `It said: “${providerMessage}”`,
		omittedText === "logged" && "Its full message may quote your text, so it is only in Data flow.",
	]
		.filter(Boolean)
		.join(" ");
}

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
	questionTooLong: "This question is too long for this model. Ask a shorter one.",
	answerEmpty: "The model returned nothing. Retry, or ask it another way.",
	answerStateChanged: "This question has already been dealt with.",
	sourcesKeptLocal:
		"“Keep research on this device” is on, and this request quotes your sources. Ask again to leave them out.",
	cloudNotAllowed: "“Allow cloud” is off, so nothing is sent to a cloud model.",
	placeholderInvented: "The model used a placeholder that stands for nothing you sent.",
	providerAddressIncomplete: "Enter the whole address, such as http://192.168.1.20:11434.",
	providerAddressChanged: ({ providerName }) =>
		`${providerName}’s address changed after you reviewed this. Retry to review it again.`,
	providerKeyMissing: ({ providerName }) => `Add your ${providerName} key first.`,
	providerKeyRefused: (params) =>
		addProviderMessage(`${params.providerName} did not accept the key (401).`, params),
	providerRateLimited: (params) =>
		addProviderMessage(`${params.providerName} is limiting your requests (429).`, params),
	providerFailed: (params) =>
		addProviderMessage(`${params.providerName} answered with an error (${params.status}).`, params),
	providerStreamFailed: (params) =>
		addProviderMessage(`${params.providerName} stopped before the end of its reply.`, params),
	providerRefused: ({ providerName }) => `${providerName} declined to write this.`,
	providerRedirected: ({ providerName }) =>
		`${providerName} pointed to another address, which Carrel does not follow.`,
	providerResponseInvalid: ({ providerName }) =>
		`The answer did not look like one from ${providerName}. Check your connection and its settings.`,
} satisfies MessageTable;
