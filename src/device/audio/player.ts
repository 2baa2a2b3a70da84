import { Mutex } from "async-mutex";
import {
	type AudioStatus,
	createAudioPlayer as createNativePlayer,
	type AudioPlayer as NativePlayer,
	setAudioModeAsync,
} from "expo-audio";
import { AppError, throwIfAborted } from "@/src/services/app-error";
import type { AudioPlayer, PlaybackSegment } from "@/src/services/audio";
import { runWithScreenAwake } from "../keep-awake";
import { deleteWavFile, writeWavFile } from "../wav-file";

/** For a data URI, expo-audio on iOS writes a file of its own and never deletes it. */
const FILE_NAME = "playback-segment.wav";
const UPDATE_INTERVAL_MS = 200;
/** iOS can report that it is not playing just before it reports the end. */
const END_TOLERANCE_SECONDS = 0.25;

export function createAudioPlayer(): AudioPlayer {
	const mutex = new Mutex();
	// A crash can leave the file behind. If this fails, the next segment overwrites it.
	void mutex.runExclusive(() => deleteWavFile(FILE_NAME)).catch(() => undefined);
	return {
		playSegment: (segment, signal) =>
			mutex.runExclusive(() => runWithScreenAwake("playback", () => playFile(segment, signal))),
	};
}

async function playFile(segment: PlaybackSegment, signal: AbortSignal): Promise<void> {
	throwIfAborted(signal);
	let player: NativePlayer | undefined;
	try {
		const uri = await writeWavFile(FILE_NAME, segment.pcm);
		// A recording leaves iOS's session in a category that has no output.
		await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "doNotMix" });
		throwIfAborted(signal);
		// Otherwise iOS deactivates the session 100 ms after a pause, when dictation may have it.
		const options = { keepAudioSessionActive: true, updateInterval: UPDATE_INTERVAL_MS };
		player = createNativePlayer({ uri }, options);
		await playUntilEnd(player, segment, signal);
	} catch (error) {
		throw error instanceof AppError ? error : new AppError("playbackFailed", "expo-audio threw");
	} finally {
		// The library would resume a player that it still holds after a call or in the foreground.
		player?.removeAllListeners("playbackStatusUpdate");
		player?.pause();
		player?.remove();
		player?.release();
		await deleteWavFile(FILE_NAME);
	}
}

function playUntilEnd(
	player: NativePlayer,
	{ speed, onPosition }: PlaybackSegment,
	signal: AbortSignal,
): Promise<void> {
	return new Promise((resolve, reject) => {
		let hasPlayed = false;

		function settlePlayback(error?: AppError): void {
			signal.removeEventListener("abort", abortPlayback);
			if (error) reject(error);
			else resolve();
		}

		function abortPlayback(): void {
			settlePlayback(new AppError("aborted", "playback was paused"));
		}

		player.addListener("playbackStatusUpdate", (status) => {
			if (status.error) settlePlayback(new AppError("playbackFailed", "status has an error"));
			else if (status.didJustFinish) settlePlayback();
			else if (status.playing) onPosition(1000 * status.currentTime);
			else if (hasPlayed && isPausedBeforeEnd(status)) abortPlayback();
			hasPlayed ||= status.playing && status.currentTime > 0;
		});
		signal.addEventListener("abort", abortPlayback);
		player.setPlaybackRate(speed, "high");
		player.play();
	});
}

function isPausedBeforeEnd({ isBuffering, currentTime, duration }: AudioStatus): boolean {
	return !isBuffering && currentTime < duration - END_TOLERANCE_SECONDS;
}
