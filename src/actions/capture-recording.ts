import { format } from "date-fns/format";
import type { JobExecution } from "@/src/jobs/job-handler";
import { createSource } from "@/src/research/source-record";
import { subscribeToAbort } from "@/src/services/abort-signal";
import type { UnlockedVault, VaultJobHandler } from "@/src/session/unlocked-vault";
import { Recording } from "@/src/speech/recording/recording";
import { createRecoveryChange } from "@/src/speech/recording/recording-blob";
import { insertRecord, updateRecord } from "@/src/stores/changes";
import { type BlobWriter, createBlobWriter } from "@/src/stores/encrypted-blob";
import type { Source } from "@/src/stores/schemas/source";
import { queueSource } from "./capture-job";
import { deleteSource } from "./sources";

interface PreparedRecording {
	readonly recording: Recording;
	readonly writer: BlobWriter;
}

/** The recordings whose job has yet to start, by source id. Their keys are released with the vault. */
const preparedRecordingsByVault = new WeakMap<UnlockedVault, Map<string, PreparedRecording>>();

/** As a job, a recording continues behind an auto-lock, and runs again to recover from a crash. */
export const RECORDING_HANDLER: VaultJobHandler = {
	kind: "recording",
	isResumable: true,
	requiresNetwork: false,
	runJob: async (vault, execution) => {
		const prepared = getPreparedRecordings(vault).get(execution.targetId);
		if (prepared) {
			getPreparedRecordings(vault).delete(execution.targetId);
			await runRecording(vault, prepared.recording, execution);
			await storeRecording(vault, prepared, execution);
		} else {
			await recoverRecording(vault, await vault.store.loadRecord("sources", execution.targetId));
		}
		return [];
	},
	createFailureChanges: (targetId, error) => [
		updateRecord("sources", targetId, { state: "failed", error }),
	],
};

/** Inserts a source and records into it. Rejects with `microphoneDenied` or `recordingInProgress`. */
export async function startRecording(vault: UnlockedVault, projectId: string): Promise<Recording> {
	const { services, store } = vault;
	vault.audioFocus.requestFocus();
	await services.audioRecorder.requestPermission();
	const title = `Recording, ${format(services.clock.getTime(), "d MMM yyyy 'at' HH.mm")}`;
	const source = createSource(services.clock, { projectId, kind: "audio", title });
	const writer = await createBlobWriter(services, source.id);
	const recording = new Recording(source.id, {
		services,
		writeBytes: writer.writeBytes,
		onInterruption: (interruptions) => {
			// This copy is for a crash. If it fails, `storeRecording` still writes the same list.
			void Promise.allSettled([
				store.commitChanges([updateRecord("sources", source.id, { interruptions })]),
			]);
		},
	});
	getPreparedRecordings(vault).set(source.id, { recording, writer });
	await vault.jobs.startJob(RECORDING_HANDLER, source.id, [
		insertRecord("sources", { ...source, pendingBlobKey: writer.keyBase64 }),
	]);
	return recording;
}

/** Queues the stored part of a recording that did not finish. It ignores any other source. */
export async function recoverRecording(
	vault: UnlockedVault,
	{ id, pendingBlobKey }: Source,
): Promise<void> {
	if (!pendingBlobKey) return;
	await queueSource(vault, id, [await createRecoveryChange(vault.services, id, pendingBlobKey)]);
}

function getPreparedRecordings(vault: UnlockedVault): Map<string, PreparedRecording> {
	const recordings = preparedRecordingsByVault.get(vault) ?? new Map();
	preparedRecordingsByVault.set(vault, recordings);
	return recordings;
}

async function runRecording(
	{ audioFocus }: UnlockedVault,
	recording: Recording,
	{ signal }: JobExecution,
): Promise<void> {
	// A double tap can start two jobs. The second records nothing, so its source is deleted.
	if (audioFocus.activeRecording.getValue()) return;
	subscribeToAbort(signal, () => recording.stopRecording("lock"));
	audioFocus.activeRecording.setValue(recording);
	try {
		await recording.recordUntilStopped();
	} finally {
		audioFocus.activeRecording.setValue(undefined);
	}
}

async function storeRecording(
	vault: UnlockedVault,
	{ recording, writer }: PreparedRecording,
	{ setUnfinishedChanges }: JobExecution,
): Promise<void> {
	const { sourceId, interruptions } = recording;
	setUnfinishedChanges([updateRecord("sources", sourceId, { interruptions })]);
	const blobRef = await writer.finishBlob();
	const isDiscarded = !vault.store.getRecord("sources", sourceId);
	if (isDiscarded || blobRef.byteCount === 0) return deleteSource(vault, sourceId);
	const changes = [
		updateRecord("sources", sourceId, { blobRef, interruptions, pendingBlobKey: undefined }),
	];
	setUnfinishedChanges(changes);
	await queueSource(vault, sourceId, changes);
}
