import { listDocumentIds } from "@/src/actions/documents";
import { ImportFlow } from "@/src/actions/import-flow";
import { losesPrivilege } from "@/src/actions/import-storage";
import { createProject } from "@/src/actions/projects";
import { encodeArchive } from "@/src/documents/formats/archive";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { serveImportPage } from "@/test/import/convert-file";
import { countJsonCalls } from "@/test/support/count-json-calls";
import { findMarkerPaths, MARKER } from "@/test/support/marker-scan";
import { PASSPHRASE } from "@/test/support/test-device";
import { createTestVault, loadDocumentText } from "@/test/support/test-vault";
import { waitUntil } from "@/test/support/wait-until";

const PASSWORD = "river-stone-42";
const TEXT_FILE = { name: `${MARKER}.txt`, bytes: encodeUtf8(MARKER) };
const NOTE = {
	kind: "note",
	title: "Call",
	author: "R. Vance",
	publicationDate: "2026",
	reference: "File 3",
	text: "Eleven weeks late.",
};

async function createTestFlow({ isPageServed = true } = {}) {
	const app = await createTestVault();
	if (isPageServed) serveImportPage(app.vault.converter);
	app.device.chooseFile.mockResolvedValue(TEXT_FILE);
	const project = await createProject(app.vault, {
		name: "Case A",
		register: "legal",
		privileged: false,
	});
	const flow = new ImportFlow(app.session);
	const storeDraft = (isNewProject = false) =>
		flow.storeDraft(app.vault, flow.state.getValue().draft, { project, isNewProject });
	return { ...app, project, flow, storeDraft, getState: flow.state.getValue };
}

async function pickArchive(content, changeBytes = (bytes) => bytes) {
	const app = await createTestFlow();
	const bytes = changeBytes(await encodeArchive(app.services.cryptography, content, PASSWORD));
	app.device.chooseFile.mockResolvedValue({ name: "attachment.bin", bytes });
	await app.flow.pickFile();
	const enterPassword = (password) =>
		app.flow.decryptArchive(app.getState().archiveBytes, password);
	return { ...app, enterPassword };
}

test("an import adds a document to the project", async () => {
	const { vault, project, flow, storeDraft, getState } = await createTestFlow();

	await flow.pickFile();
	await storeDraft();

	expect(await listDocumentIds(vault.store, project.id)).toHaveLength(2);
	expect(await loadDocumentText(vault, getState().result.recordId)).toBe(MARKER);
});

test("an import replaces the blank document of a new project", async () => {
	const { vault, project, flow, storeDraft, getState } = await createTestFlow();

	await flow.pickFile();
	await storeDraft(true);

	expect(await listDocumentIds(vault.store, project.id)).toEqual([getState().result.recordId]);
});

test("storing a draft does not stringify its body again", async () => {
	const { device, flow, storeDraft } = await createTestFlow();
	device.chooseFile.mockResolvedValue({ name: "Brief.txt", bytes: encodeUtf8("Turbine") });
	await flow.pickFile();

	expect(await countJsonCalls(/Turbine/, storeDraft)).toEqual({ parse: 0, stringify: 0 });
});

test("a long file name is shortened to a valid title", async () => {
	const { device, vault, flow, storeDraft, getState } = await createTestFlow();
	device.chooseFile.mockResolvedValue({ ...TEXT_FILE, name: `${"a".repeat(119)}😀.txt` });

	await flow.pickFile();
	await storeDraft();

	const { title } = await vault.store.loadRecord("documents", getState().result.recordId);
	expect(title).toBe("a".repeat(119));
});

test("a refused file is released", async () => {
	const { device, flow, getState } = await createTestFlow();
	device.chooseFile.mockResolvedValue({ ...TEXT_FILE, name: "Brief.docx" });

	await flow.pickFile();

	expect(getState().status).toBe("failed");
	expect(await findMarkerPaths(device)).toEqual([]);
});

test("cancelling stops the conversion and releases the file", async () => {
	const { device, vault, flow, getState } = await createTestFlow({ isPageServed: false });
	const picking = flow.pickFile();
	await waitUntil(() => vault.converter.conversions.getValue().length === 1);

	flow.resetFlow();
	await picking;

	expect(getState()).toEqual({ status: "idle" });
	expect(await findMarkerPaths(device)).toEqual([]);
});

test("a file picked while the vault locks is read after the next unlock", async () => {
	const { device, session, flow, getState } = await createTestFlow();
	device.chooseFile.mockImplementation(() => session.lockVault().then(() => TEXT_FILE));
	const picking = flow.pickFile();
	await waitUntil(async () => (await findMarkerPaths(device)).length === 1);
	expect(getState().status).toBe("idle");

	await session.unlockWithPassphrase(PASSPHRASE);
	await picking;

	expect(getState().status).toBe("ready");
});

test("a manual lock drops a draft that is not stored", async () => {
	const { session, flow, getState } = await createTestFlow();
	await flow.pickFile();

	await session.lockVault();

	expect(getState()).toEqual({
		status: "failed",
		failure: { code: "importInterrupted", params: {} },
	});
});

test("a lock during decryption leaves the archive encrypted", async () => {
	const { session, enterPassword, getState } = await pickArchive(NOTE);

	await Promise.all([enterPassword(PASSWORD), session.lockVault()]);

	expect(getState().status).toBe("encrypted");
});

test("a failed write keeps the draft", async () => {
	const { device, flow, storeDraft, getState } = await createTestFlow();
	await flow.pickFile();
	device.conditions.setActive("diskFull", true);

	await expect(storeDraft()).rejects.toMatchObject({ code: "storageFull" });

	expect(getState().status).toBe("ready");
});

test("an archived note imports as a note", async () => {
	const { vault, enterPassword, storeDraft, getState } = await pickArchive(NOTE);

	await enterPassword(PASSWORD);
	await storeDraft();

	const { recordId } = getState().result;
	const { text, ...expectedFields } = NOTE;
	expect(await vault.store.loadRecord("sources", recordId)).toMatchObject(expectedFields);
	expect(await vault.store.loadContent("sources", recordId)).toEqual({
		segments: [{ locator: "", text }],
	});
});

test("a wrong password leaves the archive waiting for another", async () => {
	const { enterPassword, getState } = await pickArchive(NOTE);

	await expect(enterPassword("river-stone-43")).rejects.toMatchObject({
		code: "wrongArchivePassword",
	});

	expect(getState().status).toBe("encrypted");
});

test.each([
	["archiveDamaged", (bytes) => bytes.slice(0, -1)],
	["archiveTooNew", (bytes) => bytes.with(7, 2)],
])("%s is reported before a password is asked for", async (expectedCode, changeBytes) => {
	const { getState } = await pickArchive(NOTE, changeBytes);

	expect(getState().failure.code).toBe(expectedCode);
});

test.each([
	[true, false, true],
	[true, true, false],
	[false, false, false],
])(
	"losesPrivilege from privileged %s to privileged %s is %s",
	async (source, destination, expected) => {
		const { enterPassword, getState } = await pickArchive({ ...NOTE, privileged: source });

		await enterPassword(PASSWORD);

		expect(losesPrivilege(getState().draft.content, { privileged: destination })).toBe(expected);
	},
);
