import { searchCrossings } from "@/src/actions/crossings";
import { prepareDictation } from "@/src/actions/dictation";
import { loadNameSuggestions } from "@/src/actions/name-suggestions";
import { searchVault } from "@/src/actions/vault-search";
import { verifyDocument } from "@/src/actions/verification";
import { compareWithDocument } from "@/src/actions/versions";
import { createBodyFromText } from "@/src/documents/body";
import { MARKER } from "../../support/marker-scan";
import { addTestCrossing } from "../../support/test-crossings";
import { loadTable, type Scenario } from "../scenario-fixture";
import { addPdf } from "./sources";

const { signal } = new AbortController();
const OPTIONS = { signal, cache: new WeakMap(), onProgress: () => undefined };

/** The features that handle the user's text and write nothing. */
export const READ_ONLY_SCENARIOS: Scenario[] = [
	{
		name: "searchVault",
		prepareApp: addPdf,
		runAction: ({ vault }) => searchVault(vault, MARKER, OPTIONS),
	},
	{
		name: "searchCrossings",
		prepareApp: async (app) => void (await addTestCrossing(app, MARKER)),
		runAction: async ({ vault }) =>
			searchCrossings(vault, await loadTable(vault, "crossings"), MARKER, OPTIONS),
	},
	{
		name: "verifyDocument",
		prepareApp: addPdf,
		runAction: ({ vault, documentId }) => verifyDocument(vault, documentId, undefined, OPTIONS),
	},
	{
		name: "loadNameSuggestions",
		runAction: ({ vault, projectId }) => loadNameSuggestions(vault, projectId, signal),
	},
	{
		name: "compareWithDocument",
		runAction: ({ vault, documentId }) =>
			compareWithDocument(
				vault,
				documentId,
				createBodyFromText(MARKER),
				signal,
				OPTIONS.onProgress,
			),
	},
	{
		name: "prepareDictation",
		runAction: ({ vault, projectId }) => prepareDictation(vault, projectId),
	},
];
