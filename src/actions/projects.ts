import { v4 as createId } from "uuid";
import { createBlankDocumentChanges } from "@/src/editor/document-storage";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { purgeDeletedData } from "@/src/stores/blobs";
import { insertRecord, updateRecord } from "@/src/stores/changes";
import { ignoreUnreadableRecord } from "@/src/stores/record-reader";
import { DEFAULT_DOCUMENT_TITLE } from "@/src/stores/schemas/document";
import type { NewProject, Project, RegisterId } from "@/src/stores/schemas/project";
import { createSettingsChange } from "@/src/stores/settings";
import { createDocument, listDocumentIds, openDocument } from "./documents";
import { createFirstPageChanges } from "./entities-first-page";

/** `privileged` can only be turned on. */
type ProjectPatch = Partial<
	Pick<Project, "name" | "register" | "keepResearchLocal"> & { privileged: true }
>;

export function isPrivilegedByDefault(register: RegisterId): boolean {
	return register === "legal" || register === "clinical";
}

export function sortProjectsByLastEdit(projects: readonly Project[]): Project[] {
	return [...projects].sort((first, second) => second.updatedAt - first.updatedAt);
}

/** Creates a project with one blank document, and makes it the active project. */
export async function createProject(
	{ store, services }: UnlockedVault,
	fields: NewProject,
): Promise<Project> {
	const projectId = createId();
	const documentId = createId();
	const createdAt = services.clock.getTime();
	await store.commitChanges([
		insertRecord("projects", {
			...fields,
			id: projectId,
			keepResearchLocal: false,
			lastEditedDocumentId: documentId,
			createdAt,
			updatedAt: createdAt,
		}),
		...createBlankDocumentChanges({ id: documentId, projectId, sortIndex: 0, createdAt }),
		createSettingsChange(store, { activeProjectId: projectId }),
	]);
	return store.loadRecord("projects", projectId);
}

/**
 * Opens the document last edited and returns its id. If that one is corrupt, it opens another or a
 * new one, because the rest of a project is reached through the editor.
 */
export async function openProject(vault: UnlockedVault, projectId: string): Promise<string> {
	const { lastEditedDocumentId } = await vault.store.loadRecord("projects", projectId);
	const documentIds = await listDocumentIds(vault.store, projectId);
	const candidateIds = documentIds.includes(lastEditedDocumentId)
		? new Set([lastEditedDocumentId, ...documentIds])
		: documentIds;
	for (const documentId of candidateIds) {
		if (await openDocument(vault, documentId).catch(ignoreUnreadableRecord)) return documentId;
	}
	return createDocument(vault, projectId, DEFAULT_DOCUMENT_TITLE);
}

export async function updateProject(
	{ store }: UnlockedVault,
	projectId: string,
	patch: ProjectPatch,
): Promise<void> {
	const changes = [
		updateRecord("projects", projectId, ({ privileged }) => ({
			...patch,
			privileged: patch.privileged || privileged,
		})),
	];
	if (patch.register) {
		const project = await store.loadRecord("projects", projectId);
		const { records } = await store.loadRecords("entities", projectId);
		changes.push(...createFirstPageChanges({ ...project, ...patch }, records));
	}
	await store.commitChanges(changes);
}

/** Deletes the project with every record and blob in it, and aborts its jobs. */
export async function deleteProject(
	{ store, services }: UnlockedVault,
	projectId: string,
): Promise<void> {
	await store.commitDeletion(projectId);
	await purgeDeletedData(services);
}
