import { generateAudio } from "@/dev/fakes/audio";
import { retrySource } from "@/src/actions/capture";
import { startRecording } from "@/src/actions/capture-recording";
import { prepareDictation } from "@/src/actions/dictation";
import { correctTranscript, createPlayback } from "@/src/actions/recordings";
import { CheckpointLog } from "@/src/research/checkpoint-log";
import { chunkSummarySchema } from "@/src/research/condense-text";
import { AppError } from "@/src/services/app-error";
import { mockReplies } from "../support/test-branch";
import { restartAndUnlock } from "../support/test-vault";
import { waitUntil } from "../support/wait-until";
import { finishTestRecording, loadRecordedSource, startTestRecording } from "./recording-fixture";

const SPEECH_ERROR = new AppError("speechFailed", "the recognizer failed");

async function createTestPlayback(durationMs) {
	const app = await startTestRecording(durationMs);
	const playback = createPlayback(app.vault, await finishTestRecording(app));
	return { ...app, playback, playSegment: jest.spyOn(app.services.audioPlayer, "playSegment") };
}

function waitUntilPaused(playback) {
	return waitUntil(() => !playback.state.getValue().isPlaying);
}

test("the transcribed segments cover the audio exactly once", async () => {
	const app = await startTestRecording(70_000);

	await finishTestRecording(app);

	const segments = app.transcribeSegment.mock.calls.map(([pcm]) => pcm);
	expect(Buffer.concat(segments).equals(generateAudio(0, 70_000))).toBe(true);
});

test("a failed transcription keeps the audio", async () => {
	const app = await startTestRecording(1_000);
	app.transcribeSegment.mockRejectedValue(SPEECH_ERROR);

	expect(await finishTestRecording(app)).toMatchObject({
		error: { code: "speechFailed" },
		blobRef: { byteCount: 32_000 },
	});
});

test("a retry resumes after the last transcribed segment", async () => {
	const app = await startTestRecording(40_000);
	app.transcribeSegment
		.mockResolvedValueOnce({ text: "First." })
		.mockRejectedValueOnce(SPEECH_ERROR)
		.mockResolvedValue({ text: "Second." });
	const { id } = await finishTestRecording(app);

	await retrySource(app.vault, id);

	const { segments } = await loadRecordedSource(app);
	expect(segments.map(({ text }) => text)).toEqual(["First.", "Second."]);
});

test("an empty transcript fails with noSpeechFound", async () => {
	const app = await startTestRecording(1_000);
	app.transcribeSegment.mockResolvedValueOnce({ text: "" });

	expect((await finishTestRecording(app)).error.code).toBe("noSpeechFound");
});

test("a retry of an empty transcript starts from the beginning", async () => {
	const app = await startTestRecording(1_000);
	app.transcribeSegment.mockResolvedValueOnce({ text: "" });
	const { id } = await finishTestRecording(app);

	await retrySource(app.vault, id);

	expect((await loadRecordedSource(app)).segments).toHaveLength(1);
});

test("correctTranscript changes the text of one passage only", async () => {
	const app = await startTestRecording(20_000);
	const { id, segments } = await finishTestRecording(app);

	await correctTranscript(app.vault, id, 1, "Corrected.");

	const expectedSegments = [segments[0], { ...segments[1], text: "Corrected." }];
	expect((await loadRecordedSource(app)).segments).toEqual(expectedSegments);
});

test("correctTranscript renews the summary", async () => {
	const app = await startTestRecording(1_000);
	app.device.conditions.setActive("noModel", true);
	const { id } = await finishTestRecording(app);

	await correctTranscript(app.vault, id, 0, "We reported the leak to the foreman four times.");

	expect((await loadRecordedSource(app)).summary).toContain("foreman");
});

test("correctTranscript discards the checkpoint of an interrupted summary", async () => {
	const app = await startTestRecording(1_000);
	const { id } = await finishTestRecording(app);
	const checkpoint = { sourceId: id, stage: "summarising" } as const;
	const log = await CheckpointLog.openLog(app.vault, checkpoint, chunkSummarySchema);
	await log.appendEntry({ chunkLength: 1_000, summary: "Outdated." });

	await correctTranscript(app.vault, id, 0, "We reported the leak to the foreman four times.");

	expect((await loadRecordedSource(app)).summary).not.toBe("Outdated.");
});

test("a transcript that is corrected during its summary is summarized after a lock", async () => {
	const app = await startTestRecording(1_000);
	const generateText = mockReplies(app, [{ text: "", ending: "stall" }]);
	app.recording.stopRecording();
	await waitUntil(() => generateText.mock.calls.length === 1);

	await correctTranscript(app.vault, app.recording.sourceId, 0, "We reported the leak.");
	await app.session.lockVault();

	const source = await loadRecordedSource({ ...app, ...(await restartAndUnlock(app.device)) });
	expect(source).toMatchObject({ state: "ready", error: null });
});

test("playback delivers the audio from its position to the end", async () => {
	const { playback, playSegment } = await createTestPlayback(70_000);
	playSegment.mockResolvedValue();

	playback.setPosition(5_000);
	playback.startPlayback();
	await waitUntilPaused(playback);

	const segments = playSegment.mock.calls.map(([{ pcm }]) => pcm);
	expect(Buffer.concat(segments).equals(generateAudio(5_000, 65_000))).toBe(true);
});

test("a seek during playback continues from the new position", async () => {
	const { playback, playSegment, device } = await createTestPlayback(5_000);
	playback.startPlayback();
	await waitUntil(() => playSegment.mock.calls.length === 1);

	playback.setPosition(3_000);
	await waitUntil(() => playSegment.mock.calls.length === 2);
	device.clock.advanceTime(500);

	expect(playback.state.getValue()).toMatchObject({ isPlaying: true, positionMs: 3_500 });
});

test("dictation pauses playback", async () => {
	const { playback, vault, projectId } = await createTestPlayback(1_000);
	playback.startPlayback();

	await prepareDictation(vault, projectId);

	expect(playback.state.getValue().isPlaying).toBe(false);
});

test("playback is refused during a recording", async () => {
	const { playback, vault, projectId } = await createTestPlayback(1_000);
	await startRecording(vault, projectId);
	await waitUntil(() => vault.audioFocus.activeRecording.getValue());

	playback.startPlayback();
	await waitUntilPaused(playback);

	expect(playback.state.getValue().failure.code).toBe("recordingInProgress");
});
