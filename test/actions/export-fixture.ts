import { exportArchive, exportPlainFile } from "@/src/actions/export";
import { loadDocumentItem } from "@/src/actions/export-items";
import {
	createBody,
	createCitationWithDetails,
	createFootnote,
	createParagraph,
} from "@/test/support/body-nodes";
import { createTestProject } from "@/test/support/test-vault";
import { serveTextExportPage } from "@/test/support/text-export-page";

export const PASSWORD = "river-stone-42";

const BODY = createBody(
	createParagraph(
		"Harlow Mills sued.",
		createFootnote("Ostrava Turbines denies it."),
		createCitationWithDetails(),
		createCitationWithDetails({ sourceKind: "audio", title: "Call with Dana Okafor" }),
		createCitationWithDetails({ sourceKind: "note", title: "Tip from Dana Okafor" }),
	),
);

/** Creates a project whose document has a footnote and cites a PDF, a recording and a note. */
export async function createExportFixture({ body = BODY, otherPages = {} } = {}) {
	const app = await createTestProject({ body });
	const { vault, device, projectId } = app;
	serveTextExportPage(vault.converter, otherPages);
	const item = await loadDocumentItem(vault, app.controller);
	const abortController = new AbortController();
	const onStage = jest.fn();
	return {
		...app,
		onStage,
		item,
		abortController,
		loadCrossings: async () => (await vault.store.loadRecords("crossings", projectId)).records,
		shareArchive: async (password = PASSWORD, sharedItem = item) => {
			await exportArchive(vault, sharedItem, password, abortController.signal, onStage);
			return device.receiveFile.mock.lastCall[0];
		},
		sharePlainFile: async (formatName, includesConfidentialCitations = false) => {
			await exportPlainFile(
				vault,
				item,
				{ formatName, paperSize: "A4", includesConfidentialCitations },
				abortController.signal,
				onStage,
			);
			return device.receiveFile.mock.lastCall[0];
		},
	};
}
