import { clipToDocument } from "@/src/actions/clips";
import { createSource } from "@/src/research/source-record";
import { insertRecord, writeContent } from "@/src/stores/changes";
import { createBlobWriter } from "@/src/stores/encrypted-blob";
import { createTestProject } from "../support/test-vault";

export const QUOTE = "Delivery dates are firm.";
export const PDF_BYTES = Uint8Array.from([37, 80, 68, 70]);

const SEGMENTS = [
	{ locator: "p. 1", text: `Summary: ${QUOTE}` },
	{ locator: "p. 2", text: `9.2 ${QUOTE} No delay is a waiver.` },
];

/** Creates a project with a PDF that has `QUOTE` on both pages. */
export async function createSourceProject(sourceFields = {}) {
	const app = await createTestProject({ text: "The date was binding." });
	const { vault, services, projectId, documentId } = app;
	const fields = { projectId, kind: "pdf", title: "Supply agreement", state: "ready" } as const;
	const source = createSource(services.clock, { ...fields, ...sourceFields });
	const writer = await createBlobWriter(services, source.id);
	await writer.writeBytes(PDF_BYTES);
	source.blobRef = await writer.finishBlob();
	await vault.store.commitChanges([
		insertRecord("sources", source),
		writeContent("sources", source.id, { segments: SEGMENTS }),
	]);
	const clipQuote = (quote = QUOTE) =>
		clipToDocument(vault, { sourceId: source.id, documentId, quote, locator: "p. 2" });
	return { ...app, source, clipQuote };
}

/** Clips `QUOTE` from the second page, and selects its citation. */
export async function createCitedProject() {
	const app = await createSourceProject();
	await app.clipQuote();
	const [{ position }] = await listCitations(app);
	app.controller.selection.setValue({ from: position, to: position + 1 });
	return { ...app, position };
}

export async function listCitations({ controller }) {
	const citations = [];
	(await controller.readState()).body.descendants(({ attrs }, position) => {
		if (attrs.citation) citations.push({ ...attrs.citation, position });
	});
	return citations;
}
