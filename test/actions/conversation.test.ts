import { adoptBranch, adoptProposal, loadMerge } from "@/src/actions/branches-review";
import {
	askQuestion,
	clearConversation,
	getConversationId,
	retryAnswer,
	stopAnswer,
} from "@/src/actions/conversation";
import { createBranchFromAnswer } from "@/src/actions/conversation-branch";
import { getConversationScope } from "@/src/actions/conversation-prompt";
import { updateGroundingSelection } from "@/src/actions/grounding";
import { createCitationNode, insertEntity } from "../support/research-records";
import { corruptContent } from "../support/stored-rows";
import { insertText, loadBranch, mockReplies } from "../support/test-branch";
import {
	askTestQuestion,
	CLAUSE,
	createResearchProject,
	listPrompts,
	loadAnswer,
	QUESTION,
} from "../support/test-conversation";
import { loadDocumentText, restartAndUnlock } from "../support/test-vault";
import { waitUntil } from "../support/wait-until";

async function createAnswer(replies, options = {}) {
	const app = await createResearchProject(options);
	const generateText = mockReplies(app, replies);
	return { ...app, generateText, answer: await askTestQuestion(app) };
}

async function createRunningAnswer() {
	const app = await createResearchProject();
	mockReplies(app, [{ text: "Only in", ending: "stall" }]);
	const answerId = await askQuestion(app.vault, { projectId: app.projectId, text: QUESTION });
	await waitUntil(() => app.vault.jobs.observeProgress(answerId).getValue().text === "Only in");
	return { ...app, answerId };
}

async function createAnswerBranch(text = "Opening.") {
	const app = await createAnswer(["Only in writing.[^1]"], { text });
	return {
		...app,
		...(await loadBranch(app.vault, await createBranchFromAnswer(app.vault, app.answer))),
	};
}

async function loadParagraphs({ controller }) {
	const { body } = await controller.readState();
	return body.toJSON().content.map(({ content }) => content);
}

function createExpectedParagraph({ source }) {
	return [{ type: "text", text: "Only in writing." }, createCitationNode(source, "p. 2").toJSON()];
}

test("the sample model's answer quotes and cites the relevant passage", async () => {
	const app = await createResearchProject();

	expect(await askTestQuestion(app)).toMatchObject({
		state: "complete",
		text: expect.stringContaining(`“${CLAUSE}”[^1]`),
		citedPassages: [
			{
				citation: { sourceId: app.source.id, locator: "p. 2" },
				match: { segmentIndex: 1, offset: 0, length: CLAUSE.length },
			},
		],
		problemCount: 0,
	});
});

test.each(["Summarise the supply agreement", "What is this about?"])(
	"%p, which matches no passage, is given the start of the source",
	async (text) => {
		const answer = await askTestQuestion(await createResearchProject(), { text });

		expect(answer.grounding).toMatchObject([{ citation: { locator: "p. 1" } }]);
	},
);

test("a question that only an entity matches is given no unrelated passage", async () => {
	const app = await createResearchProject();
	await insertEntity(app, "Ostrava");

	const answer = await askTestQuestion(app, { text: "Who is Ostrava?" });

	expect(answer.grounding).toMatchObject([{ name: "Ostrava" }]);
});

test("a quotation that the cited passage lacks is a problem", async () => {
	const { answer } = await createAnswer(["It says “time is of the essence”.[^1]"]);

	expect(answer.problemCount).toBe(1);
});

test("a question is answered although the document last edited is corrupt", async () => {
	const app = await createResearchProject();
	await corruptContent(app, app.documentId);
	const { vault } = await restartAndUnlock(app.device);

	expect(await askTestQuestion({ ...app, vault })).toMatchObject({ state: "complete" });
});

test("a follow-up reads the earlier turn without its markers", async () => {
	const app = await createAnswer(["Only in writing.[^1]", "Because."]);

	await askTestQuestion(app, { text: "Why?" });

	expect(listPrompts(app.generateText)[1]).toContain("Only in writing.\n</earlier_answer>");
});

test("a short follow-up is grounded by the previous question", async () => {
	const app = await createAnswer(["Only in writing.[^1]", "Because."]);

	expect((await askTestQuestion(app, { text: "Why?" })).grounding).toEqual(app.answer.grounding);
});

test("an answer from a source that is now deselected is not history", async () => {
	const app = await createAnswer(["Only in writing.[^1]", "Unknown."]);
	await updateGroundingSelection(
		app.vault,
		getConversationScope(app.projectId),
		[app.source.id],
		false,
	);

	await askTestQuestion(app);

	expect(listPrompts(app.generateText)[1]).not.toContain("in writing");
});

test("Stop keeps the partial text", async () => {
	const { vault, answerId } = await createRunningAnswer();

	await stopAnswer(vault, answerId);

	expect(await loadAnswer(vault, answerId)).toMatchObject({ state: "failed", text: "Only in" });
});

test("a lock keeps the partial text", async () => {
	const { session, device, answerId } = await createRunningAnswer();

	await session.lockVault();

	const { vault } = await restartAndUnlock(device);
	expect(await loadAnswer(vault, answerId)).toMatchObject({ state: "failed", text: "Only in" });
});

test("Retry replaces a failed answer", async () => {
	const { vault, answer } = await createAnswer([{ text: "On", ending: "failure" }, "In writing."]);

	await retryAnswer(vault, answer);

	expect(await loadAnswer(vault, answer.id)).toMatchObject({ error: null, text: "In writing." });
});

test("a reply with nothing but reasoning fails the answer", async () => {
	const { answer } = await createAnswer(["<think>Let me see.</think>"]);

	expect(answer.error.code).toBe("answerEmpty");
});

test("clearing deletes every message, a running one included", async () => {
	const { vault, projectId } = await createRunningAnswer();

	await clearConversation(vault, projectId);
	await vault.jobs.waitUntilIdle();

	expect(await vault.store.listRecordIds("messages", getConversationId(projectId))).toEqual([]);
});

test("an answer's branch leaves the body unchanged until Adopt", async () => {
	const { vault, documentId } = await createAnswerBranch();

	expect(await loadDocumentText(vault, documentId)).toBe("Opening.");
});

test.each([
	["Opening.", [[{ type: "text", text: "Opening." }]]],
	["", []],
])("an answer adopted after %p is a paragraph with a citation node", async (text, paragraphs) => {
	const app = await createAnswerBranch(text);

	await adoptBranch(app.vault, app.branch);

	expect(await loadParagraphs(app)).toEqual([...paragraphs, createExpectedParagraph(app)]);
});

test("a merged answer keeps its citation node", async () => {
	const app = await createAnswerBranch();
	await insertText(app, 1, "New. ");

	await adoptProposal(app.vault, app.branch, await loadMerge(app.vault, app.branch));

	expect((await loadParagraphs(app)).at(-1)).toEqual(createExpectedParagraph(app));
});
