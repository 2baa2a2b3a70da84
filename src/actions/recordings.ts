import { deleteCheckpointLogs } from "@/src/research/checkpoint-log";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { toDurationMs } from "@/src/speech/recording/pcm";
import { Playback } from "@/src/speech/recording/playback";
import { openRecording } from "@/src/speech/recording/recording-blob";
import { writeContent } from "@/src/stores/changes";
import type { Source } from "@/src/stores/schemas/source";
import { queueSource } from "./capture-job";
import { assertBlobSynced } from "./sync";

/** Returns `undefined` unless `source` is a recording that has ended. */
export function getRecordingDurationMs({ kind, blobRef }: Source): number | undefined {
	return kind === "audio" && blobRef ? toDurationMs(blobRef.byteCount) : undefined;
}

export function createPlayback(vault: UnlockedVault, source: Source): Playback {
	const { audioFocus, services } = vault;
	return new Playback(getRecordingDurationMs(source) ?? 0, {
		audioFocus,
		audioPlayer: services.audioPlayer,
		openAudio: async () => {
			await assertBlobSynced(vault, source);
			return openRecording(services, source);
		},
	});
}

/** Replaces the text of one passage, and summarizes the transcript again. Clips keep their text. */
export async function correctTranscript(
	vault: UnlockedVault,
	sourceId: string,
	segmentIndex: number,
	text: string,
): Promise<void> {
	const { store } = vault;
	const content = await store.loadContent("sources", sourceId);
	const segments = content.segments.map((segment, index) =>
		index === segmentIndex ? { ...segment, text: text.trim() } : segment,
	);
	const changes = [writeContent("sources", sourceId, { segments })];
	// A checkpoint holds summaries of the uncorrected text.
	await deleteCheckpointLogs(vault, sourceId);
	const { state } = await store.loadRecord("sources", sourceId);
	if (state === "queued") await store.commitChanges(changes);
	else await queueSource(vault, sourceId, changes);
}
