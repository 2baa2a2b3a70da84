import { setImmediate } from "node:timers/promises";
import { startRecording } from "@/src/actions/capture-recording";
import { createTestProject } from "../support/test-vault";
import { waitUntil } from "../support/wait-until";
import { loadFinishedSources } from "./capture-fixture";

/** Returns an app whose recording has `durationMs` of audio and is still running. */
export async function startTestRecording(durationMs) {
	const app = await createTestProject();
	const transcribeSegment = jest.spyOn(app.services.speechRecognition, "transcribeSegment");
	const recording = await startRecording(app.vault, app.projectId);
	await waitUntil(() => app.vault.audioFocus.activeRecording.getValue());
	await advanceRecording(app, durationMs);
	return { ...app, recording, transcribeSegment };
}

export async function advanceRecording({ device }, durationMs) {
	await setImmediate();
	device.clock.advanceTime(durationMs);
}

export async function loadRecordedSource(app) {
	return (await loadFinishedSources(app))[0];
}

export function finishTestRecording(app) {
	app.recording.stopRecording();
	return loadRecordedSource(app);
}

/** Waits until the recording's blob has `chunkCount` chunks of 2,048 ms. */
export function waitForChunks({ device, recording }, chunkCount) {
	return waitUntil(async () => {
		const bytes = await device.disk.readFile(`blobs/${recording.sourceId}`);
		return bytes?.length > chunkCount * 64 * 1024;
	});
}
