import { askQuestion } from "@/src/actions/conversation";
import { updateGroundingSelection } from "@/src/actions/grounding";
import { insertSource } from "./research-records";
import { createTestProject } from "./test-vault";

export const CLAUSE = "The deadline may be varied only in writing.";
export const QUESTION = "How can the deadline be varied?";

/** Adds a source that has `CLAUSE` on its second page. */
export function insertAgreement(app) {
	return insertSource(app, "Supply agreement", ["The price is £48,000.", CLAUSE]);
}

export async function createResearchProject(options = {}) {
	const app = await createTestProject(options);
	return { ...app, source: await insertAgreement(app) };
}

export function selectForCloud({ vault, projectId }, ownerId, records) {
	const ids = records.map(({ id }) => id);
	return updateGroundingSelection(vault, { projectId, ownerId, isRemote: true }, ids, true);
}

export async function loadAnswer(vault, answerId) {
	await vault.jobs.waitUntilIdle();
	return vault.store.loadRecord("messages", answerId);
}

/** Asks a question and waits until its job, if it has one, ends. */
export async function askTestQuestion({ vault, projectId }, request = {}) {
	return loadAnswer(vault, await askQuestion(vault, { projectId, text: QUESTION, ...request }));
}

export function listPrompts(generateText) {
	return generateText.mock.calls.map(([{ userPrompt }]) => userPrompt);
}
