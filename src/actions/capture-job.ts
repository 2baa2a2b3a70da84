import type { JobExecution } from "@/src/jobs/job-handler";
import { deleteCheckpointLogs } from "@/src/research/checkpoint-log";
import { readPdfSource } from "@/src/research/source-pdf";
import { loadSourceContent } from "@/src/research/source-record";
import { summarizeSource } from "@/src/research/source-summary";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { transcribeRecording } from "@/src/speech/recording/transcription";
import { type Change, updateRecord } from "@/src/stores/changes";
import type { Source } from "@/src/stores/schemas/source";
import type { ContentTypes } from "@/src/stores/tables";
import { createQueuedHandler } from "./capture-queue";
import { loadRecognitionOptions } from "./dictation";

/** Reads a stored original, unless the source has its text already, and summarizes the text. */
export const SOURCE_PROCESSING_HANDLER = createQueuedHandler({
	kind: "sourceProcessing",
	requiresNetwork: false,
	runJob: async (vault, execution) => {
		const source = await vault.store.loadRecord("sources", execution.targetId);
		const { segments } =
			(await loadSourceContent(vault.store, source.id)) ??
			(await readOriginal(vault, source, execution));
		await startStage(vault, execution, "summarising");
		const text = segments.map((segment) => segment.text).join("\n\n");
		const summary = await summarizeSource(vault, source, text, execution);
		await deleteCheckpointLogs(vault, source.id);
		return [updateRecord("sources", source.id, { ...summary, state: "ready" })];
	},
});

async function readOriginal(
	vault: UnlockedVault,
	source: Source,
	execution: JobExecution,
): Promise<ContentTypes["sources"]> {
	if (source.kind === "audio") {
		await startStage(vault, execution, "transcribing");
		const options = await loadRecognitionOptions(vault, source.projectId);
		return transcribeRecording(vault, source, options, execution);
	}
	await startStage(vault, execution, "reading");
	return readPdfSource(vault, source, execution);
}

/** Commits `changes`, which must give the source its original or its text, and queues it. */
export function queueSource(
	{ jobs }: UnlockedVault,
	sourceId: string,
	changes: Change[],
): Promise<void> {
	return jobs.startJob(SOURCE_PROCESSING_HANDLER, sourceId, [
		...changes,
		updateRecord("sources", sourceId, { state: "queued", error: null }),
	]);
}

/** Deletes an original that a job wrote but did not commit, whose key is therefore lost. */
export async function deleteUncommittedBlob(
	{ services, store }: UnlockedVault,
	sourceId: string,
): Promise<void> {
	const { blobRef } = await store.loadRecord("sources", sourceId);
	if (!blobRef) await services.files.deleteBlob(sourceId);
}

export function startStage(
	{ store }: UnlockedVault,
	{ targetId, reportProgress }: JobExecution,
	state: Source["state"],
): Promise<void> {
	reportProgress({ fraction: 0 });
	return store.commitChanges([updateRecord("sources", targetId, { state })]);
}
