import { v4 as createId } from "uuid";
import { createBodyFromText } from "@/src/documents/body";
import { createDocumentChanges } from "@/src/editor/document-storage";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { insertRecord, updateRecord } from "@/src/stores/changes";
import type { Project } from "@/src/stores/schemas/project";
import { createSettingsChange } from "@/src/stores/settings";

export type NewProject = Pick<Project, "name" | "register" | "privileged">;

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
		...createDocumentChanges(
			{ id: documentId, projectId, title: "Untitled", sortIndex: 0, createdAt },
			createBodyFromText(""),
		),
		createSettingsChange(store, { activeProjectId: projectId }),
	]);
	return store.loadRecord("projects", projectId);
}

export function renameProject(
	{ store }: UnlockedVault,
	projectId: string,
	name: string,
): Promise<void> {
	return store.commitChanges([updateRecord("projects", projectId, { name })]);
}
