import {
	askQuestion,
	cancelUnsentQuestion,
	clearConversation,
	retryAnswer,
	sendQuestion,
	stopAnswer,
} from "@/src/actions/conversation";
import { createBranchFromAnswer } from "@/src/actions/conversation-branch";
import { loadQuestionForReview } from "@/src/actions/conversation-prompt";
import { MARKER } from "../../support/marker-scan";
import { mockReplies } from "../../support/test-branch";
import { askTestQuestion } from "../../support/test-conversation";
import type { Scenario } from "../scenario-fixture";
import { addHost } from "./models";

const QUESTION = `Who is ${MARKER}?`;

function askMarkedQuestion({ vault, projectId }) {
	return askQuestion(vault, { projectId, text: QUESTION });
}

async function addAnswer(app, ending = undefined) {
	mockReplies(app, [ending ? { text: MARKER, ending } : MARKER]);
	return { answer: await askTestQuestion(app, { text: QUESTION }) };
}

export async function addUnsentAnswer(app) {
	const { hostVault } = await addHost(app);
	const answer = await askTestQuestion(app, { text: QUESTION, modelRoute: "nearby" });
	return { hostVault, answer, prompt: await loadQuestionForReview(app.vault, answer) };
}

export const CONVERSATION_SCENARIOS: Scenario[] = [
	{ name: "askQuestion", runAction: askMarkedQuestion },
	{
		name: "stopAnswer",
		runAction: async (app) => stopAnswer(app.vault, await askMarkedQuestion(app)),
	},
	{
		name: "retryAnswer",
		prepareApp: (app) => addAnswer(app, "failure"),
		runAction: ({ vault, answer }) => retryAnswer(vault, answer),
	},
	{
		name: "sendQuestion",
		prepareApp: addUnsentAnswer,
		runAction: ({ vault, answer, prompt }) => sendQuestion(vault, answer.id, prompt),
	},
	{
		name: "cancelUnsentQuestion",
		prepareApp: addUnsentAnswer,
		runAction: ({ vault, answer }) => cancelUnsentQuestion(vault, answer),
	},
	{
		name: "createBranchFromAnswer",
		prepareApp: addAnswer,
		runAction: ({ vault, answer }) => createBranchFromAnswer(vault, answer),
	},
	{
		name: "clearConversation",
		prepareApp: addAnswer,
		runAction: ({ vault, projectId }) => clearConversation(vault, projectId),
	},
];
