import { insertDictation, saveDictationDraft } from "@/src/actions/dictation";
import { findRecoverableVersion, recoverDocument } from "@/src/actions/document-recovery";
import {
	createDocument,
	deleteDocument,
	duplicateDocument,
	moveDocument,
	renameDocument,
	undoDocumentDeletion,
} from "@/src/actions/documents";
import { extractDocument } from "@/src/actions/extraction";
import { startProjectDeletion } from "@/src/actions/project-deletion-job";
import { createProject, openProject, updateProject } from "@/src/actions/projects";
import { createSnapshot, restoreVersion } from "@/src/actions/versions";
import { MARKER } from "../../support/marker-scan";
import type { Scenario } from "../scenario-fixture";
import { addPdf } from "./sources";

async function addProject({ vault }) {
	await createProject(vault, { name: MARKER, register: "clinical", privileged: true });
}

async function addDocument({ vault, projectId }) {
	return { otherDocumentId: await createDocument(vault, projectId, MARKER) };
}

/** Types in an editor page, then closes it. */
async function typeText({ controller }) {
	const step = {
		stepType: "replace",
		from: 1,
		to: 1,
		slice: { content: [{ type: "text", text: MARKER }] },
	};
	const link = controller.connectPage(() => undefined);
	void link.receiveMessage({ type: "ready" });
	void link.receiveMessage({
		type: "update",
		revision: 1,
		steps: [step],
		selection: { from: 1, to: 1 },
	});
	await link.disconnectPage();
}

export const DOCUMENT_SCENARIOS: Scenario[] = [
	{ name: "createProject", runAction: addProject },
	{
		name: "openProject",
		prepareApp: addProject,
		runAction: ({ vault, projectId }) => openProject(vault, projectId),
		// A project opens on a full disk too.
		partialFields: ["activeProjectId"],
	},
	{
		name: "updateProject",
		runAction: ({ vault, projectId }) =>
			updateProject(vault, projectId, { name: MARKER, privileged: true }),
	},
	{
		name: "startProjectDeletion",
		prepareApp: addPdf,
		runAction: ({ vault, projectId }) => startProjectDeletion(vault, projectId),
	},
	{ name: "createDocument", runAction: addDocument },
	{
		name: "renameDocument",
		runAction: ({ vault, documentId }) => renameDocument(vault, documentId, MARKER),
	},
	{
		name: "duplicateDocument",
		runAction: ({ vault, documentId }) => duplicateDocument(vault, documentId),
	},
	{
		name: "moveDocument",
		prepareApp: addDocument,
		runAction: (app) => moveDocument(app.vault, app.documentId, app.otherDocumentId),
	},
	{
		name: "deleteDocument",
		runAction: ({ vault, documentId }) => deleteDocument(vault, documentId),
	},
	{
		name: "undoDocumentDeletion",
		prepareApp: async ({ vault, documentId }) => void (await deleteDocument(vault, documentId)),
		runAction: ({ vault, documentId }) => undoDocumentDeletion(vault, documentId),
	},
	{
		name: "recoverDocument",
		runAction: async ({ vault, documentId }) =>
			recoverDocument(vault, await findRecoverableVersion(vault, documentId)),
	},
	{
		name: "createSnapshot",
		runAction: ({ vault, documentId }) => createSnapshot(vault, documentId, MARKER),
	},
	{
		name: "restoreVersion",
		prepareApp: async ({ controller }) => {
			const { versionId } = await controller.commitVersion();
			await insertDictation(controller, MARKER);
			return { versionId };
		},
		runAction: ({ vault, versionId }) => restoreVersion(vault, versionId),
	},
	{ name: "autosave", runAction: typeText },
	{ name: "insertDictation", runAction: ({ controller }) => insertDictation(controller, MARKER) },
	{
		name: "saveDictationDraft",
		runAction: ({ vault, documentId }) =>
			saveDictationDraft(vault, { ownerId: documentId, formName: "dictation" }, { text: MARKER }),
	},
	{
		name: "extractDocument",
		runAction: ({ vault, documentId }) => extractDocument(vault, documentId),
	},
];
