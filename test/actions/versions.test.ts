import { addPendingVersions, createSnapshot, restoreVersion } from "@/src/actions/versions";
import { createBodyFromText, getPlainText } from "@/src/documents/body";
import { loadVersionBody } from "@/src/editor/versions";
import { countJsonCalls } from "../support/count-json-calls";
import { expireTimeSlices } from "../support/expire-time-slices";
import { corruptCiphertext } from "../support/test-records";
import { createTestProject, loadDocumentText } from "../support/test-vault";
import { addVersion } from "../support/version-fixtures";

/** An unreadable Version has no `text`. */
async function loadHistory({ vault: { store }, documentId }) {
	const { records } = await store.loadRecords("versions", documentId);
	return Promise.all(
		records.map(async ({ id, kind, label }) => ({
			kind,
			label,
			text: await loadVersionBody(store, id).then(getPlainText, () => undefined),
		})),
	);
}

test.each([
	[" Before review ", "Before review"],
	["  ", null],
])("createSnapshot stores the name %j as the label %j", async (name, label) => {
	const app = await createTestProject({ text: "Draft" });

	await createSnapshot(app.vault, app.documentId, name);

	expect(await loadHistory(app)).toEqual([{ kind: "snapshot", label, text: "Draft" }]);
});

test("restoreVersion replaces the document body", async () => {
	const app = await createTestProject();
	const versionId = await addVersion(app, "First");
	await addVersion(app, "Second");

	await restoreVersion(app.vault, versionId);

	expect(await loadDocumentText(app.vault, app.documentId)).toBe("First");
});

test("restoreVersion keeps every Version and the unversioned edits", async () => {
	const app = await createTestProject();
	const versionId = await addVersion(app, "First draft", { kind: "snapshot", label: "Filed" });
	await app.controller.applyChange((transform) => transform.delete(1, 7));

	await restoreVersion(app.vault, versionId);

	expect(await loadHistory(app)).toEqual([
		{ kind: "snapshot", label: "Filed", text: "First draft" },
		{ kind: "edit", label: null, text: "draft" },
		{ kind: "restore", label: "Restored “Filed”", text: "First draft" },
	]);
});

test("restoreVersion stores the replaced body again if its Version is unreadable", async () => {
	const app = await createTestProject();
	const versionId = await addVersion(app, "First");
	await corruptCiphertext(app.services.database, "contents", await addVersion(app, "Second"));

	await restoreVersion(app.vault, versionId);

	expect((await loadHistory(app)).map(({ text }) => text)).toEqual([
		"First",
		undefined,
		"Second",
		"First",
	]);
});

test.each([
	[
		"recordUnreadable",
		(app, versionId) => corruptCiphertext(app.services.database, "contents", versionId),
	],
	["storageFull", (app) => app.device.conditions.setActive("diskFull", true)],
])("a restore that fails with %s leaves the body unchanged", async (code, injectFault) => {
	const app = await createTestProject();
	const versionId = await addVersion(app, "First");
	await addVersion(app, "Second");
	await injectFault(app, versionId);

	await expect(restoreVersion(app.vault, versionId)).rejects.toMatchObject({ code });

	expect(getPlainText((await app.controller.readState()).body)).toBe("Second");
});

describe("addPendingVersions for a long document", () => {
	const LONG_TEXT = Array(200).fill("word ".repeat(100)).join("\n");

	async function openLongDocument() {
		const app = await createTestProject({ text: LONG_TEXT });
		return { ...app, controller: await app.vault.documents.openDocument(app.documentId) };
	}

	test("stores the body as a Version", async () => {
		const app = await openLongDocument();

		await addPendingVersions(app.vault, app.documentId);

		expect(await loadHistory(app)).toEqual([{ kind: "edit", label: null, text: LONG_TEXT }]);
	});

	test("leaves no paragraph and no full copy for the flush to convert", async () => {
		const { vault, documentId } = await openLongDocument();
		const flush = jest.spyOn(vault.documents, "flushDocuments").mockResolvedValueOnce();
		await addPendingVersions(vault, documentId);
		flush.mockRestore();

		const callCounts = await countJsonCalls(/paragraph/, () => vault.documents.flushDocuments());

		expect(callCounts).toEqual({ parse: 0, stringify: 0 });
	});

	test("stores an edit that is made during a pause", async () => {
		const app = await openLongDocument();
		const vault = expireTimeSlices(app.vault);
		const { content } = createBodyFromText("Later");
		vault.services.clock.startTimer.mockImplementationOnce(async (resumeTask) => {
			await app.controller.applyChange((transform) => transform.insert(0, content));
			resumeTask();
		});

		await addPendingVersions(vault, app.documentId);

		expect(await loadHistory(app)).toMatchObject([{ text: `Later\n${LONG_TEXT}` }]);
	});

	test("stores a Version although its parent is unreadable", async () => {
		const app = await openLongDocument();
		const { versionId } = await app.controller.commitVersion();
		await app.controller.applyChange((transform) => transform.split(2));
		await corruptCiphertext(app.services.database, "contents", versionId);

		await addPendingVersions(app.vault, app.documentId);

		expect((await loadHistory(app)).at(-1)?.text).toMatch(/^w\nord /);
	});
});
