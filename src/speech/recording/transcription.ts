import { z } from "zod";
import { formatDuration } from "@/src/documents/timestamps";
import type { JobExecution } from "@/src/jobs/job-handler";
import { CheckpointLog, deleteCheckpointLogs } from "@/src/research/checkpoint-log";
import { AppError } from "@/src/services/app-error";
import type { Services } from "@/src/services/services";
import type { RecognitionOptions } from "@/src/services/speech-recognition";
import { writeContent } from "@/src/stores/changes";
import type { RecordStore } from "@/src/stores/record-store";
import type { Source } from "@/src/stores/schemas/source";
import type { ContentTypes } from "@/src/stores/tables";
import { splitIntoPassages } from "./passages";
import { readSegment, toDurationMs } from "./pcm";
import { openRecording } from "./recording-blob";

const MAX_SEGMENT_MS = 30_000;

/** One transcribed segment. Its times are offsets from the start of the recording. */
const logEntrySchema = z.object({
	endMs: z.number(),
	passages: z.array(z.object({ startMs: z.number(), text: z.string() })),
});
type LogEntry = z.infer<typeof logEntrySchema>;

/** Transcribes from the last checkpoint and stores the text. No segment spans an interruption. */
export async function transcribeRecording(
	context: { store: RecordStore; services: Services },
	source: Source,
	options: RecognitionOptions,
	{ signal, reportProgress }: JobExecution,
): Promise<ContentTypes["sources"]> {
	const { store, services } = context;
	const audio = await openRecording(services, source);
	const durationMs = toDurationMs(audio.byteCount);
	const gapOffsetsMs = source.interruptions?.map(({ offsetMs }) => offsetMs) ?? [];
	const checkpoint = { sourceId: source.id, stage: "transcribing" } as const;
	const log = await CheckpointLog.openLog(context, checkpoint, logEntrySchema);

	async function transcribeSegmentAt(startMs: number): Promise<LogEntry> {
		const endMs = gapOffsetsMs.find((offsetMs) => offsetMs > startMs) ?? durationMs;
		const pcm = await readSegment(audio, { startMs, endMs }, MAX_SEGMENT_MS);
		const transcript = await services.speechRecognition.transcribeSegment(pcm, options, signal);
		return {
			endMs: startMs + toDurationMs(pcm.length),
			passages: splitIntoPassages(transcript).map((passage) => ({
				...passage,
				startMs: startMs + passage.startMs,
			})),
		};
	}

	let positionMs = log.entries.at(-1)?.endMs ?? 0;
	while (positionMs < durationMs) {
		reportProgress({ fraction: positionMs / durationMs });
		const entry = await transcribeSegmentAt(positionMs);
		await log.appendEntry(entry);
		positionMs = entry.endMs;
	}

	const content = createContent(log.entries, gapOffsetsMs);
	if (content.segments.length === 0) {
		// A retry, perhaps in another language, must start from the beginning.
		await deleteCheckpointLogs(context, source.id);
		throw new AppError("noSpeechFound", `${log.entries.length} segments have no text`);
	}
	await store.commitChanges([writeContent("sources", source.id, content)]);
	return content;
}

function createContent(entries: LogEntry[], gapOffsetsMs: number[]): ContentTypes["sources"] {
	const passages = entries.flatMap((entry) => entry.passages);
	const passagesAfterGaps = new Set(
		gapOffsetsMs.map((offsetMs) => passages.find(({ startMs }) => startMs >= offsetMs)),
	);
	return {
		segments: passages.map((passage) => ({
			locator: formatDuration(passage.startMs),
			text: passage.text,
			...(passagesAfterGaps.has(passage) && { isAfterGap: true }),
		})),
	};
}
