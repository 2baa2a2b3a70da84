import { listDirectory } from "@/dev/fakes/disk";
import { getRecoveryStep, retrySource } from "@/src/actions/capture";
import { capturePdfs } from "@/src/actions/capture-pdf";
import { deleteSource } from "@/src/actions/sources";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { openBlob } from "@/src/stores/encrypted-blob";
import { findMarkerPaths, MARKER } from "../support/marker-scan";
import { PASSPHRASE } from "../support/test-device";
import { waitUntil } from "../support/wait-until";
import {
	blockAtPage,
	createCaptureProject,
	createFakePdf,
	loadFinishedSources,
	pickPdf,
	restartCapture,
} from "./capture-fixture";

const PDF = createFakePdf(["First", "Second", "Third"]);
const SEGMENTS = [
	{ locator: "p. 1", text: "First" },
	{ locator: "p. 2", text: "Second" },
	{ locator: "p. 3", text: "Third" },
];

async function createBlockedCapture(bytes = PDF) {
	const app = await createCaptureProject();
	await Promise.all([blockAtPage(app, "Third"), pickPdf(app, bytes)]);
	return app;
}

function stubPicker({ services }, fields) {
	const file = { name: "Scan.pdf", release: jest.fn(async () => undefined), ...fields };
	jest.spyOn(services.documentPicker, "pickFiles").mockResolvedValue([file]);
	return file;
}

test("a PDF becomes a ready source with one segment for each page", async () => {
	const app = await createCaptureProject();

	await pickPdf(app, PDF);

	expect(await loadFinishedSources(app)).toMatchObject([
		{ title: "Agreement", state: "ready", pageCount: 3, segments: SEGMENTS },
	]);
});

test("the blob holds the original's bytes", async () => {
	const app = await createCaptureProject();
	const bytes = encodeUtf8("0123456789".repeat(60_000));

	await pickPdf(app, bytes);

	const [{ id, blobRef }] = await loadFinishedSources(app);
	const blob = await openBlob(app.services, id, blobRef);
	expect(Buffer.compare(await blob.readRange(0, blob.byteCount), bytes)).toBe(0);
});

test("no file holds plaintext while a PDF is read", async () => {
	const app = await createBlockedCapture(createFakePdf([MARKER, "Third"]));

	expect(await findMarkerPaths(app.device)).toEqual([]);
});

test("a finished source keeps no checkpoint", async () => {
	const app = await createCaptureProject();

	await pickPdf(app, PDF);

	const [{ id }] = await loadFinishedSources(app);
	expect(await app.services.files.listBlobIds()).toEqual([id]);
});

describe.each([
	["pdfEmpty", new Uint8Array()],
	["notPdf", encodeUtf8("A letter")],
	["pdfDamaged", createFakePdf([null])],
])("a file that fails with %s", (code, bytes) => {
	test("does not block the queue", async () => {
		const app = await createCaptureProject();

		await pickPdf(app, bytes);
		await pickPdf(app, PDF);

		expect(await loadFinishedSources(app)).toMatchObject([{ error: { code } }, { state: "ready" }]);
	});

	test("is released", async () => {
		const app = await createCaptureProject();

		await pickPdf(app, bytes);

		expect(await listDirectory(app.device.disk, "temporary")).toEqual([]);
	});
});

test("a PDF whose pages are all damaged fails again on retry", async () => {
	const app = await createCaptureProject();
	await pickPdf(app, createFakePdf([null]));
	const [{ id }] = await loadFinishedSources(app);

	await retrySource(app.vault, id);

	expect(await loadFinishedSources(app)).toMatchObject([{ error: { code: "pdfDamaged" } }]);
});

test("damaged pages among intact ones are counted", async () => {
	const app = await createCaptureProject();

	await pickPdf(app, createFakePdf(["First", null]));

	expect(await loadFinishedSources(app)).toMatchObject([{ state: "ready", damagedPageCount: 1 }]);
});

test("an oversized file is refused unread", async () => {
	const app = await createCaptureProject();
	const file = stubPicker(app, { byteCount: 100_000_001, readRange: jest.fn() });

	await capturePdfs(app.session, app.projectId);

	expect(await loadFinishedSources(app)).toMatchObject([{ error: { code: "pdfTooLarge" } }]);
	expect(file.readRange).not.toHaveBeenCalled();
});

test("a file picked during an auto-lock is captured after the unlock", async () => {
	const app = await createCaptureProject();
	await app.session.lockVault({ type: "inactivity", autoLockMinutes: 5 });

	const capture = pickPdf(app, PDF);
	const vault = await app.session.unlockWithPassphrase(PASSPHRASE);
	await capture;

	expect(await loadFinishedSources({ ...app, vault })).toMatchObject([{ state: "ready" }]);
});

describe("a manual lock during the copy", () => {
	async function lockDuringCopy() {
		const app = await createCaptureProject();
		const readRange = jest.fn(async () => new Uint8Array(65_536));
		const file = stubPicker(app, { byteCount: 100_000_000, readRange });
		const capture = capturePdfs(app.session, app.projectId);
		await waitUntil(() => readRange.mock.calls.length > 1);

		await Promise.all([app.session.lockVault(), capture]);
		return { app, file };
	}

	test("releases the file", async () => {
		const { file } = await lockDuringCopy();

		expect(file.release).toHaveBeenCalledTimes(1);
	});

	test("leaves no blob", async () => {
		const { app } = await lockDuringCopy();

		expect(await app.services.files.listBlobIds()).toEqual([]);
	});

	test("fails the source with pdfCopyInterrupted", async () => {
		const { app } = await lockDuringCopy();

		const [source] = await loadFinishedSources(await restartCapture(app));

		expect(source.error.code).toBe("pdfCopyInterrupted");
	});
});

test("sources are read one at a time", async () => {
	const app = await createBlockedCapture();

	await pickPdf(app, createFakePdf(["Other"]));

	const states = app.vault.store.getRecords("sources", app.projectId).map(({ state }) => state);
	expect(states).toEqual(["reading", "queued"]);
});

test.each([
	["a lock", (app) => app.session.lockVault()],
	["a crash", () => undefined],
])("after %s, reading resumes at the first unread page", async (_, interruptApp) => {
	const firstApp = await createBlockedCapture();
	await interruptApp(firstApp);

	const app = await restartCapture(firstApp);

	expect(await loadFinishedSources(app)).toMatchObject([{ state: "ready", segments: SEGMENTS }]);
	expect(app.beforePage.mock.calls).toEqual([["Third"]]);
});

test("two crashes fail the source being read, and not one that was waiting", async () => {
	const firstApp = await createBlockedCapture();
	await pickPdf(firstApp, createFakePdf(["Other"]));
	await firstApp.vault.store.commitChanges([]);
	await restartCapture(firstApp, "Third");

	const app = await restartCapture(firstApp);

	expect(await loadFinishedSources(app)).toMatchObject([
		{ error: { code: "jobInterrupted" } },
		{ state: "ready" },
	]);
});

test("deleting the source being read starts the next", async () => {
	const app = await createBlockedCapture();
	const [blockedId] = await app.vault.store.listRecordIds("sources", app.projectId);
	await pickPdf(app, createFakePdf(["Other"]), "Other.pdf");

	await deleteSource(app.vault, blockedId);

	expect(await loadFinishedSources(app)).toMatchObject([{ title: "Other", state: "ready" }]);
});

describe("a multiple selection", () => {
	const FILES = [
		{ name: "Agreement.pdf", bytes: PDF },
		{ name: "Empty.pdf", bytes: new Uint8Array() },
		{ name: "Letter.pdf", bytes: createFakePdf(["Objection"]) },
	];

	async function captureSelection() {
		const app = await createCaptureProject();
		Object.assign(app.device, { chooseFiles: async () => FILES });
		await capturePdfs(app.session, app.projectId);
		return app;
	}

	test("gives each file its own source and outcome", async () => {
		const app = await captureSelection();

		expect(await loadFinishedSources(app)).toMatchObject([
			{ title: "Agreement", segments: SEGMENTS },
			{ title: "Empty", error: { code: "pdfEmpty" } },
			{ title: "Letter", segments: [{ text: "Objection" }] },
		]);
	});

	test("leaves no temporary copy", async () => {
		const app = await captureSelection();

		expect(await listDirectory(app.device.disk, "temporary")).toEqual([]);
	});
});

describe("a protected PDF", () => {
	async function createProtectedSource() {
		const app = await createCaptureProject();
		await pickPdf(app, createFakePdf(["Minutes"], "secret"));
		const [source] = await loadFinishedSources(app);
		return { app, source };
	}

	test("asks for its password", async () => {
		const { source } = await createProtectedSource();

		expect(getRecoveryStep(source)).toBe("enterPassword");
	});

	test("is read with the right password, which is kept for the viewer", async () => {
		const { app, source } = await createProtectedSource();

		await retrySource(app.vault, source.id, "secret");

		expect(await loadFinishedSources(app)).toMatchObject([{ state: "ready", password: "secret" }]);
	});

	test("does not keep a wrong password", async () => {
		const { app, source } = await createProtectedSource();

		await retrySource(app.vault, source.id, "wrong");

		const [{ error, password }] = await loadFinishedSources(app);
		expect([error.code, password]).toEqual(["pdfPasswordIncorrect", undefined]);
	});
});
