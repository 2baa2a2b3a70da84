import assert from "node:assert/strict";
import type { Page } from "@playwright/test";
import { startBranch } from "@/src/actions/branches";
import { adoptBranch } from "@/src/actions/branches-review";
import { insertDictation } from "@/src/actions/dictation";
import { createDocument } from "@/src/actions/documents";
import { createBodyFromText, getPlainText } from "@/src/documents/body";
import { countWords } from "@/src/documents/word-count";
import type { DocumentController } from "@/src/editor/document-controller";
import { loadDocumentBody } from "@/src/editor/document-storage";
import { parsePageMessage } from "@/src/editor/protocol";
import { loadWebViewPage, postToPage } from "../chromium-page";
import { throwFailure } from "../throw-failure";
import { generateParagraphs } from "./input-files";
import type { LimitApp } from "./limit-app";
import type { LimitCheck } from "./limit-check";

const ADDED_WORD = "Finis";

/** Adds `ADDED_WORD` at the cursor. */
type AddWord = (app: LimitApp, controller: DocumentController) => Promise<void>;

export const WORD_COUNT_CHECKS: LimitCheck[] = [
	createCheck("Typing", (app, controller) =>
		editInPage(app, controller, (page) => page.keyboard.type(` ${ADDED_WORD}`)),
	),
	createCheck("Paste", (app, controller) => editInPage(app, controller, pasteWord)),
	createCheck("Dictation", (_app, controller) => insertDictation(controller, ADDED_WORD)),
	createCheck("Adopt", adoptWord),
];

/** The size is the word count after `addWord`. Refused or not, the earlier text must be stored. */
function createCheck(actionName: string, addWord: AddWord): LimitCheck {
	return {
		name: `${actionName}, words`,
		sizes: { under: 250_000, over: 250_001 },
		expectedText: "250,000 words",
		async runAction(app, wordCount) {
			const { vault, project } = app;
			const initialText = generateParagraphs(wordCount - 1).join("\n");
			const initialBody = createBodyFromText(initialText);
			const documentId = await createDocument(vault, project.id, "Novel", initialBody);
			const controller = await vault.documents.openDocument(documentId);
			const endPosition = initialBody.content.size - 1;
			controller.revealRange({ from: endPosition, to: endPosition });
			try {
				await addWord(app, controller);
			} finally {
				await controller.flushEdits();
				const body = await loadDocumentBody(vault.store, documentId);
				assert(getPlainText(body).startsWith(initialText), "the body must keep initialText");
				assert.equal(countWords(body), 250_000);
			}
		},
	};
}

async function editInPage(
	{ browser }: LimitApp,
	controller: DocumentController,
	editPage: (page: Page) => Promise<void>,
): Promise<void> {
	const page = await (await browser.openBrowser()).newPage({ offline: true });
	let isRefused = false;
	const link = controller.connectPage((message) => void postToPage(page, JSON.stringify(message)));
	await loadWebViewPage(page, "editor", (json) => {
		const message = parsePageMessage(json);
		isRefused ||= message?.type === "wordLimitExceeded";
		return message && link.receiveMessage(message);
	});
	await page.locator(".ProseMirror > p:nth-child(2)").waitFor({ state: "attached" });
	controller.sendCommand({ type: "focus" });
	await page.locator(".ProseMirror-focused").waitFor();

	await editPage(page);

	await controller.drainPage();
	if (isRefused) throwFailure({ code: "documentTooLong", params: {} });
}

function pasteWord(page: Page): Promise<void> {
	return page.locator(".ProseMirror").evaluate((editor, text) => {
		const clipboardData = new DataTransfer();
		clipboardData.setData("text/plain", text);
		editor.dispatchEvent(new ClipboardEvent("paste", { clipboardData, cancelable: true }));
	}, ` ${ADDED_WORD}`);
}

async function adoptWord({ vault }: LimitApp, controller: DocumentController): Promise<void> {
	const { jobs, services, store } = vault;
	services.localModel.systemModel.generateText = async () => ({
		text: ADDED_WORD,
		isTruncated: false,
	});
	const branchId = await startBranch(vault, controller, { action: "continue", prompt: "" });
	await jobs.waitUntilIdle();
	try {
		await adoptBranch(vault, await store.loadRecord("branches", branchId));
	} catch (error) {
		assert.equal((await store.loadRecord("branches", branchId)).state, "ready");
		throw error;
	}
}
