import assert from "node:assert/strict";
import { synchronousCryptography } from "@/dev/fakes/synchronous-cryptography";
import { encodeArchive } from "@/src/documents/formats/archive";
import { countWords } from "@/src/documents/word-count";
import { loadDocumentBody } from "@/src/editor/document-storage";
import { runImport } from "../run-import";
import {
	createWordFile,
	createWordFileOfSize,
	createWordFileOfUnpackedSize,
	generateParagraphs,
	ILLUSTRATED_WORD_COUNT,
} from "./input-files";
import { type LimitApp, stubDocumentPicker } from "./limit-app";
import type { LimitCheck } from "./limit-check";

const ARCHIVE_PASSWORD = "archive password";
const NOTE = {
	kind: "note",
	title: "Note",
	author: "",
	publicationDate: "",
	reference: "",
} as const;

export const IMPORT_CHECKS: LimitCheck[] = [
	{
		name: "Word import, words",
		sizes: { under: 250_000, over: 250_001 },
		expectedText: "250,000 words",
		createInput: createWordFile,
		runAction: (app, wordCount) => importDocument(app, "Brief.docx", wordCount),
	},
	{
		name: "Markdown import, words",
		sizes: { under: 250_000, over: 250_001 },
		expectedText: "250,000 words",
		createInput: (wordCount) => generateParagraphs(wordCount).join("\n\n"),
		runAction: (app, wordCount) => importDocument(app, "Brief.md", wordCount),
	},
	{
		name: "Word import, bytes",
		sizes: { under: 50_000_000, over: 50_000_001 },
		expectedText: "50 MB",
		createInput: createWordFileOfSize,
		runAction: (app) => importDocument(app, "Brief.docx", ILLUSTRATED_WORD_COUNT),
	},
	{
		name: "Word import, unpacked bytes",
		sizes: { under: 200_000_000, over: 200_000_001 },
		expectedText: "200 MB",
		createInput: createWordFileOfUnpackedSize,
		runAction: (app) => importDocument(app, "Brief.docx", ILLUSTRATED_WORD_COUNT),
	},
	{
		name: "Archive import, bytes",
		sizes: { under: 50_000_000, over: 50_000_001 },
		expectedText: "50 MB",
		// `encodeArchive` writes nothing over the limit, so a longer file is padded.
		createInput: async (byteCount) =>
			Buffer.concat([await createNoteArchive(await getNoteLength(50_000_000))], byteCount),
		async runAction(app, byteCount) {
			const noteId = await importFile(app, "Note.carrel");
			const { segments } = await app.vault.store.loadContent("sources", noteId);
			assert.equal(segments[0]?.text.length, await getNoteLength(byteCount));
		},
	},
];

function createNoteArchive(textLength: number): Promise<Uint8Array> {
	const text = "".padEnd(textLength, "The turbine was delivered late. ");
	return encodeArchive(synchronousCryptography, { ...NOTE, text }, ARCHIVE_PASSWORD);
}

async function getNoteLength(archiveByteCount: number): Promise<number> {
	return archiveByteCount - (await createNoteArchive(0)).length;
}

/** Returns the id of the stored document or note. */
function importFile(app: LimitApp, fileName: string): Promise<string> {
	stubDocumentPicker(app, fileName);
	return runImport(app.session, { projectId: app.project.id, archivePassword: ARCHIVE_PASSWORD });
}

async function importDocument(
	app: LimitApp,
	fileName: string,
	expectedWordCount: number,
): Promise<void> {
	const body = await loadDocumentBody(app.vault.store, await importFile(app, fileName));
	assert.equal(countWords(body), expectedWordCount);
}
