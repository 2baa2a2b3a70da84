import { unzipSync, zipSync } from "fflate";
import { createSamplePdf } from "@/dev/sample/sample-pdf";
import { runImport } from "@/scripts/run-import";
import { BackupFlow } from "@/src/actions/backup-flow";
import { exportArchive, exportPlainFile } from "@/src/actions/export";
import { loadDocumentItem } from "@/src/actions/export-items";
import { exportOriginalPdf } from "@/src/actions/sources";
import { createBodyFromText } from "@/src/documents/body";
import { encodeArchive } from "@/src/documents/formats/archive";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { MARKER } from "../../support/marker-scan";
import { createBackupBytes, runBackup, runRestore } from "../../support/test-backup";
import { insertBlobSource } from "../../support/test-sync";
import { addTestProject, createTestVault } from "../../support/test-vault";
import { writeDocx } from "../../support/write-docx";
import { createScenarioDevice, type Scenario, throwIfFailed } from "../scenario-fixture";

const { signal } = new AbortController();
const MARKDOWN_FILE = { name: `${MARKER}.md`, bytes: encodeUtf8(`# ${MARKER}\n\n${MARKER}`) };
const NOTE = {
	kind: "note",
	title: MARKER,
	author: MARKER,
	publicationDate: MARKER,
	reference: MARKER,
	text: MARKER,
} as const;

export function importFile({ device, session, projectId }, file, isNewProject = false) {
	device.chooseFile.mockResolvedValueOnce(file);
	return runImport(session, { projectId, archivePassword: MARKER, isNewProject });
}

/** The file is not compressed, so the scan finds a copy of it inside any other file. */
async function createWordFile() {
	const parts = unzipSync(await writeDocx(createBodyFromText(MARKER)));
	return { file: { name: `${MARKER}.docx`, bytes: zipSync(parts, { level: 0 }) } };
}

async function exportDocument({ vault, controller }, formatName) {
	const options = { formatName, paperSize: "A4", includesConfidentialCitations: true } as const;
	await exportPlainFile(vault, await loadDocumentItem(vault, controller), options, signal);
}

function exportPdf(app) {
	app.device.pdfPrinter.printHtml.mockImplementation(async (html) =>
		createSamplePdf([html.match(/<p\b.*?<\/p>/g)]),
	);
	return exportDocument(app, "pdf");
}

async function backUpOtherVault() {
	const app = await createTestVault({ device: createScenarioDevice() });
	const { projectId } = await addTestProject(app.vault, { name: MARKER, text: MARKER });
	await insertBlobSource({ ...app, projectId }, encodeUtf8(MARKER));
	return { backupBytes: await createBackupBytes(app) };
}

async function restoreBackup(app) {
	throwIfFailed(await runRestore(app, app.backupBytes));
}

export const FILE_SCENARIOS: Scenario[] = [
	{ name: "import of a Markdown file", runAction: (app) => importFile(app, MARKDOWN_FILE) },
	{
		name: "import of a Word file",
		prepareApp: createWordFile,
		runAction: (app) => importFile(app, app.file),
	},
	{ name: "import into a new project", runAction: (app) => importFile(app, MARKDOWN_FILE, true) },
	{
		name: "import of an archived note",
		prepareApp: async ({ services }) => ({
			bytes: await encodeArchive(services.cryptography, NOTE, MARKER),
		}),
		runAction: (app) => importFile(app, { name: MARKER, bytes: app.bytes }),
	},
	{
		name: "exportArchive",
		runAction: async ({ vault, controller }) =>
			exportArchive(vault, await loadDocumentItem(vault, controller), MARKER, signal),
	},
	{ name: "export as Markdown", runAction: (app) => exportDocument(app, "markdown") },
	{ name: "export as Word", runAction: (app) => exportDocument(app, "word") },
	{ name: "export as PDF", runAction: exportPdf },
	{
		name: "exportOriginalPdf",
		prepareApp: async (app) => ({ sourceId: await insertBlobSource(app, encodeUtf8(MARKER)) }),
		runAction: async ({ vault, sourceId }) =>
			exportOriginalPdf(vault, await vault.store.loadRecord("sources", sourceId), signal),
	},
	{
		name: "backup",
		prepareApp: async (app) => void (await insertBlobSource(app, encodeUtf8(MARKER))),
		runAction: async (app) => throwIfFailed(await runBackup(app)),
	},
	{
		name: "confirmation of a backup",
		runAction: ({ session, vault }) =>
			new BackupFlow(session).confirmSaved(vault, { createdAt: 1, omittedCount: 0 }),
	},
	{ name: "restore into a vault", prepareApp: backUpOtherVault, runAction: restoreBackup },
	{
		name: "restore on a fresh install",
		isFreshInstall: true,
		prepareApp: backUpOtherVault,
		runAction: restoreBackup,
	},
];
