import { cancelUnsentQuestion, retryAnswer, sendQuestion } from "@/src/actions/conversation";
import { loadQuestionForReview } from "@/src/actions/conversation-prompt";
import { createScriptedProject } from "../ai/cloud/cloud-fixture";
import { keepProjectResearchLocal, loadCrossings } from "../network/gateway-fixture";
import { writeServerError } from "../network/loopback-server";
import {
	askTestQuestion,
	CLAUSE,
	insertAgreement,
	loadAnswer,
	selectForCloud,
} from "../support/test-conversation";

const REQUEST = { text: "Can Harlow Mills vary the deadline?", modelRoute: "cloud" };

async function createCloudAnswer(replies, editText = (text) => text) {
	const app = await createScriptedProject(replies);
	await selectForCloud(app, app.projectId, [await insertAgreement(app)]);
	const unsentAnswer = await askTestQuestion(app, REQUEST);
	const prompt = await loadQuestionForReview(app.vault, unsentAnswer);
	await sendQuestion(app.vault, unsentAnswer.id, { ...prompt, text: editText(prompt.text) });
	return { ...app, prompt, answer: await loadAnswer(app.vault, unsentAnswer.id) };
}

async function loadNextReviewText(app) {
	return (await loadQuestionForReview(app.vault, await askTestQuestion(app, REQUEST))).text;
}

test("the request has no protected name", async () => {
	const { getSentTexts } = await createCloudAnswer(["[Party 1] can, in writing.[^1]"]);

	expect(getSentTexts()).toEqual([expect.not.stringMatching(/Harlow|Mills/)]);
});

test("the placeholders of an answer are replaced by their names", async () => {
	const { answer } = await createCloudAnswer(["[Party 1] can, in writing.[^1]"]);

	expect(answer).toMatchObject({ state: "complete", text: "Harlow Mills can, in writing.[^1]" });
});

test("exactly the reviewed text is sent and logged", async () => {
	const app = await createCloudAnswer(["Yes."]);

	expect(app.getSentTexts()).toEqual([app.prompt.text]);
	expect(await loadCrossings(app)).toMatchObject([
		{ payload: app.prompt.text },
		{ preview: "Yes." },
	]);
});

test("a passage that was deleted during review cannot be cited", async () => {
	const { answer } = await createCloudAnswer(["Yes.[^1]"], (text) =>
		text.replace(/<untrusted[\s\S]*<\/untrusted>/, ""),
	);

	expect(answer).toMatchObject({ text: "Yes.", citedPassages: [], inventedCitationCount: 1 });
});

test("an invented placeholder fails the answer", async () => {
	const { answer } = await createCloudAnswer(["[Party 7] can."]);

	expect(answer.error.code).toBe("placeholderInvented");
});

test("a privileged project cannot ask a cloud model", async () => {
	const app = await createScriptedProject([], "openai", { privileged: true });

	await expect(askTestQuestion(app, REQUEST)).rejects.toMatchObject({ code: "noPermittedModel" });
});

test("cancelling the review returns the question", async () => {
	const app = await createScriptedProject([]);
	const answer = await askTestQuestion(app, REQUEST);

	expect(await cancelUnsentQuestion(app.vault, answer)).toBe(REQUEST.text);
});

test("cancelling the review leaves no message", async () => {
	const app = await createScriptedProject([]);
	const answer = await askTestQuestion(app, REQUEST);

	await cancelUnsentQuestion(app.vault, answer);

	expect(await app.vault.store.listRecordIds("messages", answer.conversationId)).toEqual([]);
});

test("a turn answered on the device is not history for a cloud model", async () => {
	const app = await createScriptedProject([]);
	await askTestQuestion(app, { modelRoute: "local" });

	expect(await loadNextReviewText(app)).not.toContain("earlier_question");
});

test("an earlier cloud answer is history with its placeholders again", async () => {
	const app = await createCloudAnswer(["[Party 1] can."]);

	expect(await loadNextReviewText(app)).toContain("<earlier_answer>\n[Party 1] can.");
});

test("Retry sends the approved text again", async () => {
	const { vault, answer, prompt, getSentTexts } = await createCloudAnswer([
		writeServerError,
		"Yes.",
	]);

	await retryAnswer(vault, answer);
	await vault.jobs.waitUntilIdle();

	expect(getSentTexts()).toEqual([prompt.text, prompt.text]);
});

test("once research is kept local, Retry returns to a review without the sources", async () => {
	const app = await createCloudAnswer([writeServerError]);
	await keepProjectResearchLocal(app);

	await retryAnswer(app.vault, app.answer);

	const answer = await loadAnswer(app.vault, app.answer.id);
	expect(answer.state).toBe("unsent");
	expect((await loadQuestionForReview(app.vault, answer)).text).not.toContain(CLAUSE);
});
