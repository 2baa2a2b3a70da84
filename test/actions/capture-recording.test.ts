import { generateAudio } from "@/dev/fakes/audio";
import { getRecoveryStep, retrySource } from "@/src/actions/capture";
import { startRecording } from "@/src/actions/capture-recording";
import { prepareDictation } from "@/src/actions/dictation";
import { deleteSource } from "@/src/actions/sources";
import { createTextToSpeechPlayer, playVoiceSample } from "@/src/actions/text-to-speech";
import { openRecording } from "@/src/speech/recording/recording-blob";
import { PASSPHRASE } from "../support/test-device";
import { createTestProject, restartAndUnlock } from "../support/test-vault";
import { waitUntil } from "../support/wait-until";
import { loadFinishedSources } from "./capture-fixture";
import {
	advanceRecording,
	finishTestRecording,
	loadRecordedSource,
	startTestRecording,
	waitForChunks,
} from "./recording-fixture";

const AUTO_LOCK = { type: "inactivity", autoLockMinutes: 5 } as const;

async function readAudio({ services }, source) {
	const audio = await openRecording(services, source);
	return Buffer.from(await audio.readRange(0, audio.byteCount));
}

async function unlockAndLoadSource(app) {
	return loadRecordedSource({ ...app, vault: await app.session.unlockWithPassphrase(PASSPHRASE) });
}

async function restartAndLoadSource(app) {
	return loadRecordedSource({ ...app, ...(await restartAndUnlock(app.device)) });
}

async function simulateCall(app) {
	app.device.conditions.setActive("phoneCall", true);
	await advanceRecording(app, 5_000);
	app.device.conditions.setActive("phoneCall", false);
}

test("a recording is stored with its transcript and summary", async () => {
	const source = await finishTestRecording(await startTestRecording(3_000));

	expect(source).toMatchObject({
		kind: "audio",
		state: "ready",
		summary: expect.stringMatching(/\w/),
		segments: [{ locator: "0:00", text: expect.stringContaining("night shift") }],
	});
});

test("the stored audio is what the microphone delivered", async () => {
	const app = await startTestRecording(3_000);

	const audio = await readAudio(app, await finishTestRecording(app));

	expect(audio.equals(generateAudio(0, 3_000))).toBe(true);
});

test("audio is stored encrypted while the recording runs", async () => {
	const app = await startTestRecording(3_000);
	await waitForChunks(app, 1);

	const storedBytes = await app.device.disk.readFile(`blobs/${app.recording.sourceId}`);

	expect(Buffer.from(storedBytes).indexOf(generateAudio(1_000, 2))).toBe(-1);
});

test("a denied microphone stores no source", async () => {
	const app = await createTestProject();
	app.device.conditions.setActive("permissionDenied", true);

	await expect(startRecording(app.vault, app.projectId)).rejects.toMatchObject({
		code: "microphoneDenied",
	});
	expect(await loadRecordedSource(app)).toBeUndefined();
});

test("a microphone that cannot start leaves a failure to dismiss", async () => {
	const app = await createTestProject();
	app.device.conditions.setActive("phoneCall", true);

	await startRecording(app.vault, app.projectId);

	expect(getRecoveryStep(await loadRecordedSource(app))).toBe("dismiss");
});

test("a recording that is stopped before any audio stores no source", async () => {
	expect(await finishTestRecording(await startTestRecording(0))).toBeUndefined();
});

test("two simultaneous starts store one recording", async () => {
	const app = await createTestProject();
	const { vault, projectId } = app;

	await Promise.all([startRecording(vault, projectId), startRecording(vault, projectId)]);
	// Test time passes at once, so the first recording could otherwise end before the second starts.
	await waitUntil(async () => (await vault.store.listRecordIds("sources", projectId)).length === 1);
	await advanceRecording(app, 1_000);
	vault.audioFocus.activeRecording.getValue().stopRecording();

	expect(await loadFinishedSources(app)).toHaveLength(1);
});

test("discarding a running recording leaves no blob", async () => {
	const { vault, services, recording } = await startTestRecording(3_000);

	await deleteSource(vault, recording.sourceId);
	await vault.jobs.waitUntilIdle();

	expect(await services.files.listBlobIds()).toEqual([]);
});

test("a call is marked in the source and in its transcript", async () => {
	const app = await startTestRecording(2_000);
	await simulateCall(app);
	await advanceRecording(app, 1_000);

	expect(await finishTestRecording(app)).toMatchObject({
		interruptions: [{ offsetMs: 2_000, cause: "microphone" }],
		segments: [{ locator: "0:00" }, { locator: "0:02", isAfterGap: true }],
	});
});

test("a recording continues behind an auto-lock", async () => {
	const app = await startTestRecording(1_000);

	await app.session.lockVault(AUTO_LOCK);
	await advanceRecording(app, 2_000);
	app.recording.stopRecording();

	expect((await unlockAndLoadSource(app)).blobRef.byteCount).toBe(96_000);
});

test("the key is dropped once a recording behind an auto-lock is processed", async () => {
	const { session, vault, recording, projectId } = await startTestRecording(1_000);
	await session.lockVault(AUTO_LOCK);

	recording.stopRecording();
	await waitUntil(() => !vault.store.getRecord("projects", projectId));

	await expect(vault.store.loadRecord("projects", projectId)).rejects.toMatchObject({
		code: "vaultLocked",
	});
});

test("a manual lock stops a recording and keeps all of it", async () => {
	const app = await startTestRecording(3_000);

	await app.session.lockVault();

	expect(await unlockAndLoadSource(app)).toMatchObject({
		state: "ready",
		blobRef: { byteCount: 96_000 },
		interruptions: [{ offsetMs: 3_000, cause: "lock" }],
	});
});

test("a crash keeps the audio up to the last chunk", async () => {
	const app = await startTestRecording(5_000);
	await waitForChunks(app, 2);

	const audio = await readAudio(app, await restartAndLoadSource(app));

	expect(audio.equals(generateAudio(0, 4_096))).toBe(true);
});

test("a crash is marked after the earlier interruptions", async () => {
	const app = await startTestRecording(1_000);
	await simulateCall(app);
	await app.vault.store.loadRecord("sources", app.recording.sourceId);
	await advanceRecording(app, 2_000);
	await waitForChunks(app, 1);

	expect(await restartAndLoadSource(app)).toMatchObject({
		state: "ready",
		interruptions: [
			{ offsetMs: 1_000, cause: "microphone" },
			{ offsetMs: 2_048, cause: "failure" },
		],
	});
});

test("a crash before the first chunk is reported", async () => {
	const source = await restartAndLoadSource(await startTestRecording(1_000));

	expect(source.error.code).toBe("recordingEmpty");
});

test("a retry recovers the audio from before the disk became full", async () => {
	const app = await startTestRecording(3_000);
	await waitForChunks(app, 1);
	app.device.conditions.setActive("diskFull", true);
	await advanceRecording(app, 2_000);
	expect((await loadRecordedSource(app)).error.code).toBe("storageFull");
	app.device.conditions.setActive("diskFull", false);

	await retrySource(app.vault, app.recording.sourceId);

	expect(await loadRecordedSource(app)).toMatchObject({
		state: "ready",
		interruptions: [{ offsetMs: 2_048, cause: "failure" }],
	});
});

test.each([
	["another recording", (app) => startRecording(app.vault, app.projectId)],
	["dictation", (app) => prepareDictation(app.vault, app.projectId)],
	["text-to-speech", (app) => createTextToSpeechPlayer(app.vault, app.controller)],
	["a voice sample", (app) => playVoiceSample(app.vault, undefined, new AbortController().signal)],
])("%s is refused during a recording", async (_name, startAudio) => {
	const app = await startTestRecording(1_000);

	await expect(startAudio(app)).rejects.toMatchObject({ code: "recordingInProgress" });
});
