import { retryBranch } from "@/src/actions/branches";
import { exportPlainFile } from "@/src/actions/export";
import { loadDocumentItem } from "@/src/actions/export-items";
import { decodeUtf8 } from "@/src/services/text-encoding";
import { serveTextExportPage } from "@/test/support/text-export-page";
import {
	insertText,
	loadBranch,
	mockReplies,
	PASSAGE,
	REPLIES,
	startTestBranch,
} from "../support/test-branch";
import { askTestQuestion } from "../support/test-conversation";
import { createTestProject, loadDocumentText } from "../support/test-vault";

const PURCHASE_FAILURE = { code: "purchaseRequired" };

async function createUnpurchasedApp() {
	const app = await createTestProject({ text: PASSAGE });
	app.device.conditions.setActive("notPurchased", true);
	return app;
}

describe("without a purchase", () => {
	test("a change to the body is refused", async () => {
		const app = await createUnpurchasedApp();

		await expect(insertText(app, 1, "New. ")).rejects.toMatchObject(PURCHASE_FAILURE);

		expect(await loadDocumentText(app.vault, app.documentId)).toBe(PASSAGE);
	});

	test("a run fails before it reaches the model", async () => {
		const app = await createUnpurchasedApp();
		const generateText = mockReplies(app, REPLIES);

		const { branch } = await loadBranch(app.vault, await startTestBranch(app));

		expect(branch.error).toMatchObject(PURCHASE_FAILURE);
		expect(generateText).not.toHaveBeenCalled();
	});

	test("a question is not answered", async () => {
		const answer = await askTestQuestion(await createUnpurchasedApp());

		expect(answer.error).toMatchObject(PURCHASE_FAILURE);
	});

	test("background work has no model", async () => {
		const { vault, projectId } = await createUnpurchasedApp();

		expect(await vault.localModel.getRoute({ projectId, priority: "background" })).toBeUndefined();
	});

	test("a document can be exported", async () => {
		const { vault, controller, services } = await createUnpurchasedApp();
		const shareFile = jest.spyOn(services.shareSheet, "shareFile");
		serveTextExportPage(vault.converter);

		await exportPlainFile(
			vault,
			await loadDocumentItem(vault, controller),
			{ formatName: "markdown", paperSize: "A4", includesConfidentialCitations: false },
			new AbortController().signal,
		);

		expect(decodeUtf8(shareFile.mock.lastCall[0].bytes)).toContain(PASSAGE);
	});
});

test("a refused run can be retried after the purchase", async () => {
	const app = await createUnpurchasedApp();
	mockReplies(app, REPLIES);
	const { branch } = await loadBranch(app.vault, await startTestBranch(app));

	await app.services.entitlements.purchase();
	await retryBranch(app.vault, branch.id);

	expect((await loadBranch(app.vault, branch.id)).branch.state).toBe("ready");
});
