import type { ByteSource } from "@/src/converter/conversion";
import { AppError } from "@/src/services/app-error";
import type { Services } from "@/src/services/services";
import { type Change, updateRecord } from "@/src/stores/changes";
import { openBlob, openInterruptedBlob } from "@/src/stores/encrypted-blob";
import { createNotFoundError } from "@/src/stores/record-reader";
import type { Source } from "@/src/stores/schemas/source";
import { toDurationMs } from "./pcm";

/** Rejects with `recordNotFound` if the source has no audio yet, or with `recordUnreadable`. */
export async function openRecording(
	services: Services,
	{ id, blobRef }: Source,
): Promise<ByteSource> {
	if (!blobRef) throw createNotFoundError(id);
	if (!blobRef.isUnfinished) return openBlob(services, id, blobRef);
	const audio = await openInterruptedBlob(services, id, blobRef.keyBase64);
	if (audio.byteCount === blobRef.byteCount) return audio;
	throw new AppError(
		"recordUnreadable",
		`blob ${id} has ${audio.byteCount} bytes, expected ${blobRef.byteCount}`,
	);
}

/** Returns the change that adopts and marks the audio that a crash or a failed write left. */
export async function createRecoveryChange(
	services: Services,
	sourceId: string,
	keyBase64: string,
): Promise<Change> {
	const { byteCount } = await openInterruptedBlob(services, sourceId, keyBase64);
	if (byteCount === 0) throw new AppError("recordingEmpty", `blob ${sourceId} has no chunk`);
	const durationMs = toDurationMs(byteCount);
	return updateRecord(
		"sources",
		sourceId,
		({ interruptions = [] }): Partial<Source> => ({
			blobRef: { keyBase64, byteCount, isUnfinished: true },
			pendingBlobKey: undefined,
			interruptions: [
				...interruptions.filter(({ offsetMs }) => offsetMs < durationMs),
				{ offsetMs: durationMs, cause: "failure" },
			],
		}),
	);
}
