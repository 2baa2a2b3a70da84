import { generateAudio } from "@/dev/fakes/audio";
import { SAMPLE_SEARCH_SERVICE_URL } from "@/dev/fakes/http-search-service";
import type { ManualClock } from "@/dev/fakes/manual-clock";
import { LEGAL_PROJECT } from "@/dev/sample/legal-project";
import { addReadySource } from "@/dev/sample/ready-source";
import { addSampleClip } from "@/dev/sample/sample-clips";
import { addSampleKnowledge } from "@/dev/sample/sample-knowledge";
import { addSampleProject } from "@/dev/sample/sample-project";
import { addSampleSources } from "@/dev/sample/sample-sources";
import { startBranch } from "@/src/actions/branches";
import { captureNote } from "@/src/actions/capture";
import { askQuestion } from "@/src/actions/conversation";
import { extractDocument } from "@/src/actions/extraction";
import { updateGroundingSelection } from "@/src/actions/grounding";
import { dismissSuggestion } from "@/src/actions/name-suggestions";
import { allowTerm } from "@/src/actions/outbound-review";
import { syncVault } from "@/src/actions/sync";
import { saveSearchService } from "@/src/actions/web-search-service";
import { bodySchema } from "@/src/documents/schema/body-schema";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { deleteRecord } from "@/src/stores/changes";
import type { Project } from "@/src/stores/schemas/project";
import { createFormattedBlocks } from "./fixture-body";

/** Adds a project with a tombstone, and with a record in every synced table but `conflicts`. */
export async function addSyncedRecords(vault: UnlockedVault, clock: ManualClock): Promise<Project> {
	const project = await addSampleProject(vault, clock, LEGAL_PROJECT);
	const { id: projectId, lastEditedDocumentId: documentId } = project;
	await saveSearchService(vault, SAMPLE_SEARCH_SERVICE_URL);
	await addSampleKnowledge(vault, clock);
	await addSampleSources(vault, projectId);
	await addSampleClip(vault, projectId);
	const recordingId = await addReadySource(
		vault,
		{ projectId, kind: "audio", title: "Voice note" },
		[{ locator: "0:00", text: "Noted." }],
		generateAudio(0, 50),
	);
	await allowTerm(vault, projectId, "Harlow");
	await dismissSuggestion(vault, projectId, "Supply Agreement");
	const scope = { projectId, ownerId: documentId, isRemote: false };
	await updateGroundingSelection(vault, scope, [recordingId], false);
	const deletedNoteId = await captureNote(vault, projectId, "This leaves a tombstone.");
	await vault.store.commitChanges([deleteRecord(deletedNoteId)]);

	const controller = await vault.documents.openDocument(documentId);
	await startBranch(vault, controller, { action: "continue", prompt: "Address the delay." });
	await controller.applyChange((transform) =>
		transform.insert(transform.doc.content.size, createFormattedBlocks()),
	);
	await extractDocument(vault, documentId);
	await askQuestion(vault, { projectId, text: "How can a delivery date be varied?" });
	await vault.jobs.waitUntilIdle();
	return project;
}

/** Edits a document in both synced vaults at once, which leaves a conflict in the first. */
export async function addConflict(
	vaults: [UnlockedVault, UnlockedVault],
	documentId: string,
): Promise<void> {
	for (const [index, { documents }] of vaults.entries()) {
		const controller = await documents.openDocument(documentId);
		await controller.applyChange((transform) => transform.insert(1, bodySchema.text(`${index}. `)));
	}
	await syncVault(vaults[1]);
	await syncVault(vaults[0]);
}
