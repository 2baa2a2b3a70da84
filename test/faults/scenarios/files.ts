import { BackupFlow } from "@/src/actions/backup-flow";
import { exportArchive, exportPlainFile } from "@/src/actions/export";
import { loadDocumentItem } from "@/src/actions/export-items";
import { ImportFlow } from "@/src/actions/import-flow";
import { exportOriginalPdf } from "@/src/actions/sources";
import { encodeArchive } from "@/src/documents/formats/archive";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { MARKER } from "../../support/marker-scan";
import { createBackupBytes, runBackup, runRestore } from "../../support/test-backup";
import { insertBlobSource } from "../../support/test-sync";
import { createTestProject } from "../../support/test-vault";
import { type Scenario, throwIfFailed } from "../scenario-fixture";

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

export async function importFile({ device, session, projectId }, file, isNewProject = false) {
	const flow = new ImportFlow(session);
	const getState = () => throwIfFailed(flow.state.getValue());
	device.chooseFile.mockResolvedValueOnce(file);
	await flow.pickFile();
	// After a lock during decryption, the flow asks for the password again.
	while (getState().archiveBytes) await flow.decryptArchive(getState().archiveBytes, MARKER);
	const vault = await session.waitUntilUnlocked();
	const project = await vault.store.loadRecord("projects", projectId);
	await flow.storeDraft(vault, getState().draft, { project, isNewProject });
}

async function exportMarkdown({ vault, controller }) {
	const options = {
		formatName: "markdown",
		paperSize: "A4",
		includesConfidentialCitations: true,
	} as const;
	await exportPlainFile(vault, await loadDocumentItem(vault, controller), options, signal);
}

async function backUpOtherVault() {
	const app = await createTestProject({ name: MARKER, text: MARKER });
	await insertBlobSource(app, encodeUtf8(MARKER));
	return { backupBytes: await createBackupBytes(app) };
}

async function restoreBackup(app) {
	throwIfFailed(await runRestore(app, app.backupBytes));
}

export const FILE_SCENARIOS: Scenario[] = [
	{ name: "import of a document", runAction: (app) => importFile(app, MARKDOWN_FILE) },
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
	{ name: "exportPlainFile", runAction: exportMarkdown },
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
