import { captureNote, retrySource } from "@/src/actions/capture";
import {
	captureLink,
	deleteLinkRequest,
	openLink,
	startLinkReview,
} from "@/src/actions/capture-link";
import { startRecording } from "@/src/actions/capture-recording";
import { clipSelectionToNote, clipToDocument, deleteClip } from "@/src/actions/clips";
import { loadSelectedCitation, setCitationLocator } from "@/src/actions/clips-citations";
import { duplicateDocument } from "@/src/actions/documents";
import { correctTranscript } from "@/src/actions/recordings";
import { deleteSource, updateSourceDetails } from "@/src/actions/sources";
import { createFakePdf, pickPdf } from "../../actions/capture-fixture";
import { listCitations } from "../../actions/clips-fixture";
import { advanceRecording } from "../../actions/recording-fixture";
import { screenText } from "../../network/gateway-fixture";
import { MARKER } from "../../support/marker-scan";
import { waitUntil } from "../../support/wait-until";
import { loadNewestRecord, type Scenario } from "../scenario-fixture";

const QUOTE = `The ${MARKER} dates are firm.`;
const LINK_URL = `https://law.example.org/${MARKER}?q=${MARKER}`;
const DETAILS = { title: MARKER, author: MARKER, publicationDate: MARKER, reference: MARKER };

export async function addPdf(app, password = undefined) {
	await pickPdf(app, createFakePdf([QUOTE], password), `${MARKER}.pdf`);
	return { source: await loadNewestRecord(app.vault, "sources") };
}

function clipQuote({ vault, documentId, source }) {
	return clipToDocument(vault, { sourceId: source.id, documentId, quote: QUOTE, locator: "p. 1" });
}

/** Cites a PDF in two documents. */
async function addCitations(app) {
	const { source } = await addPdf(app);
	await clipQuote({ ...app, source });
	await duplicateDocument(app.vault, app.documentId);
	return { source, clip: await loadNewestRecord(app.vault, "clips") };
}

async function addLinkRequest({ vault, projectId }) {
	const fields = { projectId, purpose: "capture", url: LINK_URL } as const;
	return { request: { ...fields, id: await startLinkReview(vault, fields) } };
}

async function recordAudio(app) {
	const { vault, projectId } = app;
	const recording = await startRecording(vault, projectId);
	const hasJob = () => vault.store.getRecords("jobs", recording.sourceId).length > 0;
	await waitUntil(() => vault.audioFocus.activeRecording.getValue() || !hasJob());
	await advanceRecording(app, 2_500);
	recording.stopRecording();
	await vault.jobs.waitUntilIdle();
	return { sourceId: recording.sourceId };
}

export const SOURCE_SCENARIOS: Scenario[] = [
	{
		name: "captureNote",
		runAction: ({ vault, projectId }) => captureNote(vault, projectId, `${QUOTE} `.repeat(20)),
	},
	{
		name: "capturePdfs",
		runAction: (app) => pickPdf(app, createFakePdf([QUOTE]), `${MARKER}.pdf`),
	},
	{
		name: "retrySource",
		prepareApp: (app) => addPdf(app, MARKER),
		runAction: ({ vault, source }) => retrySource(vault, source.id, MARKER),
	},
	{ name: "startLinkReview", runAction: addLinkRequest },
	{
		name: "deleteLinkRequest",
		prepareApp: addLinkRequest,
		runAction: ({ vault, request }) => deleteLinkRequest(vault, request.id),
	},
	{
		name: "captureLink",
		prepareApp: addLinkRequest,
		runAction: async (app) => captureLink(app.vault, app.request, await screenText(app, LINK_URL)),
	},
	{
		name: "openLink",
		prepareApp: addLinkRequest,
		runAction: async (app) =>
			openLink(app.session, app.request.id, await screenText(app, LINK_URL)),
	},
	{
		name: "startRecording",
		runAction: recordAudio,
		// The audio up to the last stored chunk is kept.
		partialFields: ["blobRef", "blobHash", "interruptions", "segments", "summary"],
	},
	{
		name: "correctTranscript",
		prepareApp: recordAudio,
		runAction: ({ vault, sourceId }) => correctTranscript(vault, sourceId, 0, QUOTE),
	},
	{
		name: "updateSourceDetails",
		prepareApp: addCitations,
		runAction: ({ vault, source }) => updateSourceDetails(vault, source.id, DETAILS),
	},
	{
		name: "deleteSource",
		prepareApp: addCitations,
		runAction: ({ vault, source }) => deleteSource(vault, source.id),
	},
	{ name: "clipToDocument", prepareApp: addPdf, runAction: clipQuote },
	{
		name: "clipSelectionToNote",
		runAction: ({ vault, controller }) => {
			controller.selection.setValue({ from: 1, to: 30 });
			return clipSelectionToNote(vault, controller);
		},
	},
	{
		name: "deleteClip",
		prepareApp: addCitations,
		runAction: ({ vault, clip }) => deleteClip(vault, clip.id),
	},
	{
		name: "setCitationLocator",
		prepareApp: addCitations,
		runAction: async ({ vault, controller }) => {
			const [{ position }] = await listCitations({ controller });
			controller.selection.setValue({ from: position, to: position + 1 });
			await setCitationLocator(controller, await loadSelectedCitation(vault, controller), MARKER);
		},
	},
];
