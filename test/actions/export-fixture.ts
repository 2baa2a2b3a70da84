import { exportArchive, exportPlainFile } from "@/src/actions/export";
import { loadDocumentItem } from "@/src/actions/export-items";
import {
	createBody,
	createCitation,
	createFootnote,
	createParagraph,
} from "@/test/documents/formats/body-builders";
import { createTestProject } from "@/test/support/test-vault";

export const PASSWORD = "river-stone-42";

const BODY = createBody(
	createParagraph(
		"Harlow Mills sued.",
		createFootnote("Ostrava Turbines denies it."),
		createCitation(),
		createCitation({ sourceKind: "audio", title: "Call with Dana Okafor" }),
		createCitation({ sourceKind: "note", title: "Tip from Dana Okafor" }),
	),
);

/** Creates a project whose document has a footnote and cites a PDF, a recording and a note. */
export async function createExportFixture() {
	const app = await createTestProject({ body: BODY });
	const { vault, device, projectId } = app;
	const item = await loadDocumentItem(vault, app.controller);
	const abortController = new AbortController();
	return {
		...app,
		item,
		abortController,
		loadCrossings: async () => (await vault.store.loadRecords("crossings", projectId)).records,
		shareArchive: async (password = PASSWORD, sharedItem = item) => {
			await exportArchive(vault, sharedItem, password, abortController.signal);
			return device.receiveFile.mock.lastCall[0];
		},
		sharePlainFile: async (formatName, includesConfidentialCitations = false) => {
			await exportPlainFile(
				vault,
				item,
				{ formatName, paperSize: "A4", includesConfidentialCitations },
				abortController.signal,
			);
			return device.receiveFile.mock.lastCall[0];
		},
	};
}
