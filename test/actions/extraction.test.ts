import {
	ensureExtraction,
	extractDocument,
	loadExtractionResult,
	locateCitedSource,
	revealExtractedRange,
} from "@/src/actions/extraction";
import { getPlainText } from "@/src/documents/body";
import { deleteRecord } from "@/src/stores/changes";
import { insertSource } from "../support/research-records";
import { insertText, mockReplies } from "../support/test-branch";
import { createTestProject, restartAndUnlock } from "../support/test-vault";
import { addVersion } from "../support/version-fixtures";
import { waitUntil } from "../support/wait-until";

const RULE_CLAIM = "The rent rose by 12%.";
const MODEL_CLAIM = "The roof leaks in winter.";
const TEXT = `${RULE_CLAIM} ${MODEL_CLAIM}`;

async function loadResult({ vault, documentId }) {
	await vault.jobs.waitUntilIdle();
	const [extraction] = (await vault.store.loadRecords("extractions", documentId)).records;
	return { extraction, ...(await loadExtractionResult(vault, extraction)) };
}

async function createExtractedProject(reply = "Claims: 2\nTopics:\n- Repair duties") {
	const app = await createTestProject({ text: TEXT });
	const generateText = mockReplies(app, [reply]);
	await extractDocument(app.vault, app.documentId);
	return { ...app, generateText };
}

test("the local model chooses the claims and topics", async () => {
	expect(await loadResult(await createExtractedProject())).toMatchObject({
		extraction: { modelState: "done" },
		content: { claims: [{ text: MODEL_CLAIM }], followUps: ["Repair duties"] },
	});
});

test("the rules work without a model", async () => {
	const app = await createTestProject({ text: TEXT });
	app.device.conditions.setActive("noModel", true);

	await extractDocument(app.vault, app.documentId);

	expect(await loadResult(app)).toMatchObject({
		extraction: { modelState: "unused" },
		content: { claims: [{ text: RULE_CLAIM }] },
	});
});

test.each([
	["fails", { text: "Claims: 2", ending: "failure" }],
	["invents a claim", "Claims: The landlord lied."],
	["is cut off in its list", { text: "Claims: 2", ending: "truncated" }],
])("a model that %s leaves the result of the rules", async (_, reply) => {
	expect(await loadResult(await createExtractedProject(reply))).toMatchObject({
		extraction: { modelState: "failed" },
		content: { claims: [{ text: RULE_CLAIM }] },
	});
});

test("a lock while the model runs keeps the result of the rules", async () => {
	const app = await createExtractedProject({ text: "Cla", ending: "stall" });
	await waitUntil(() => app.generateText.mock.calls.length > 0);

	await app.session.lockVault();

	expect(await loadResult({ ...app, ...(await restartAndUnlock(app.device)) })).toMatchObject({
		extraction: { modelState: "failed" },
		content: { claims: [{ text: RULE_CLAIM }] },
	});
});

test("a stored Extraction is reused after a restart", async () => {
	const app = await createExtractedProject();
	const expectedResult = await loadResult(app);
	const { vault } = await restartAndUnlock(app.device);

	await ensureExtraction(vault, app.documentId);

	expect(await loadResult({ ...app, vault })).toEqual(expectedResult);
});

test("extracting again replaces an Extraction whose model is still running", async () => {
	const app = await createExtractedProject({ text: "Cla", ending: "stall" });
	await waitUntil(() => app.generateText.mock.calls.length > 0);
	mockReplies(app, ["Claims: 2"]);

	await extractDocument(app.vault, app.documentId);

	await app.vault.jobs.waitUntilIdle();
	expect(app.vault.store.getRecords("extractions", app.documentId)).toMatchObject([
		{ modelState: "done" },
	]);
});

test.each([
	["an edit", `${TEXT} More.`, true],
	["a Version with the same text", TEXT, false],
])("isOutdated follows the text after %s", async (_, text, isOutdated) => {
	const app = await createExtractedProject();

	await addVersion(app, text, { kind: "snapshot" });

	expect(await loadResult(app)).toMatchObject({ isOutdated });
});

test("a claim is revealed where an edit has moved it", async () => {
	const app = await createExtractedProject();
	const { extraction, content } = await loadResult(app);
	await insertText(app, 1, "A new opening. ");

	await revealExtractedRange(app.vault, extraction, content.claims[0].range);

	const { body, selection } = await app.controller.readState();
	expect(getPlainText(body, selection)).toBe(MODEL_CLAIM);
});

test("a clipped citation leads to its page", async () => {
	const app = await createTestProject();
	const { id } = await insertSource(app, "Lease", ["One.", "Two."]);

	expect(await locateCitedSource(app.vault, id, "p. 2")).toMatchObject({
		match: { segmentIndex: 1 },
	});
});

test("a deleted source has no location", async () => {
	const app = await createTestProject();
	const { id } = await insertSource(app, "Lease", ["One."]);
	await app.vault.store.commitChanges([deleteRecord(id)]);

	expect(await locateCitedSource(app.vault, id, "p. 1")).toBeUndefined();
});
