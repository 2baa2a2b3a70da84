import type { Duration } from "date-fns";
import { sub } from "date-fns/sub";
import { createDocument, renameDocument } from "@/src/actions/documents";
import { createProject, updateProject } from "@/src/actions/projects";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import type { NewProject, Project } from "@/src/stores/schemas/project";
import type { ManualClock } from "../fakes/manual-clock";
import { createBody, type SampleBlock } from "./sample-nodes";

interface SampleEdit {
	/** The first edit with a title creates that document, and later ones append to it. */
	readonly title: string;
	/** How long before the present the edit was made. */
	readonly age: Duration;
	readonly blocks: readonly SampleBlock[];
	/** Makes the edit's Version a snapshot. */
	readonly snapshotLabel?: string;
}

export interface SampleProject extends NewProject {
	readonly keepResearchLocal?: boolean;
	/** Oldest first. The project opens the document of the last one. */
	readonly edits: readonly [SampleEdit, ...SampleEdit[]];
}

/** Replays a project's edits at their times, then returns `clock` to the present. */
export async function addSampleProject(
	vault: UnlockedVault,
	clock: ManualClock,
	{ edits, keepResearchLocal, ...fields }: SampleProject,
): Promise<Project> {
	const currentTime = clock.getTime();
	clock.setTime(sub(currentTime, edits[0].age).getTime());
	const { id: projectId, lastEditedDocumentId } = await createProject(vault, fields);
	if (keepResearchLocal) await updateProject(vault, projectId, { keepResearchLocal });
	await renameDocument(vault, lastEditedDocumentId, edits[0].title);

	const documentIdsByTitle = new Map([[edits[0].title, lastEditedDocumentId]]);
	for (const edit of edits) {
		clock.setTime(sub(currentTime, edit.age).getTime());
		const documentId =
			documentIdsByTitle.get(edit.title) ?? (await createDocument(vault, projectId, edit.title));
		documentIdsByTitle.set(edit.title, documentId);
		await applyEdit(vault, documentId, edit);
	}
	clock.setTime(currentTime);
	return vault.store.loadRecord("projects", projectId);
}

async function applyEdit(
	vault: UnlockedVault,
	documentId: string,
	{ blocks, snapshotLabel }: SampleEdit,
): Promise<void> {
	const controller = await vault.documents.openDocument(documentId);
	await controller.applyChange(
		(transform) => {
			const { textContent, content } = transform.doc;
			transform.replaceWith(
				textContent === "" ? 0 : content.size,
				content.size,
				createBody(blocks).content,
			);
		},
		{ version: { kind: snapshotLabel ? "snapshot" : "edit", label: snapshotLabel ?? null } },
	);
	// The cursor position is stored, and a sample should open at its top.
	controller.selection.setValue({ from: 0, to: 0 });
}
