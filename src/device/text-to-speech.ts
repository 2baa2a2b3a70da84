import * as Speech from "expo-speech";
import { Platform } from "react-native";
import { CarrelSystem } from "@/modules/carrel-system";
import { CarrelVoices, type NativeVoice } from "@/modules/carrel-voices";
import { AppError, throwIfAborted } from "@/src/services/app-error";
import type { Clock } from "@/src/services/clock";
import type { TextToSpeech, Utterance, Voice } from "@/src/services/text-to-speech";

/** `Speech.speak` discards the native promise, so a rejected utterance emits no event at all. */
const START_TIMEOUT_MS = 10_000;
/** On iOS, the rates from 1 to 2 span about one to four times the normal speed. */
const IOS_SPEED_PER_RATE = 3;

/**
 * Unpatched, expo-speech on Android replaces an unknown voice with the default, which may be
 * remote. Its patch also refuses a voice that was removed after the catalog was loaded.
 */
export function createTextToSpeech(clock: Clock): TextToSpeech {
	let offlineVoices: Voice[] = [];
	return {
		async loadVoiceCatalog() {
			offlineVoices = await listOfflineVoices();
			return {
				voices: offlineVoices,
				deviceLocale: CarrelSystem.getDeviceLocale(),
				personalVoiceAccess: CarrelVoices.getPersonalVoiceAccess(),
			};
		},
		requestPersonalVoiceAccess: async () => CarrelVoices.requestPersonalVoiceAccessAsync?.(),
		async speakUtterance(utterance, signal) {
			const { voiceId } = utterance;
			throwIfAborted(signal);
			if (!offlineVoices.some(({ id }) => id === voiceId))
				throw new AppError("voiceUnavailable", `voiceId ${voiceId} is not an offline voice`);
			await runUtterance(clock, utterance, signal);
		},
	};
}

/**
 * On Android, expo-speech stays bound to the engine that it first used, so a voice must be in its
 * list too. That list also waits for the engine, before which an utterance could not be stopped.
 */
async function listOfflineVoices(): Promise<Voice[]> {
	const [voices, libraryVoices] = await Promise.all([
		CarrelVoices.getVoicesAsync(),
		Speech.getAvailableVoicesAsync(),
	]).catch(() => {
		throw new AppError("textToSpeechFailed", "the engine did not list its voices");
	});
	const libraryVoiceIds = new Set(libraryVoices.map(({ identifier }) => identifier));
	return voices.filter((voice) => libraryVoiceIds.has(voice.id) && isUsableVoice(voice));
}

function isUsableVoice({ id, isInstalled, isNovelty, requiresNetwork }: NativeVoice): boolean {
	// An identifier such as "en-GB-language" leaves the choice of voice to Google's engine.
	const isAlias = id.endsWith("-language");
	return isInstalled && !requiresNetwork && !isAlias && !isNovelty;
}

function runUtterance(clock: Clock, utterance: Utterance, signal: AbortSignal): Promise<void> {
	return new Promise((resolve, reject) => {
		const cancelTimeout = clock.startTimer(
			() => stopUtterance(new AppError("textToSpeechFailed", "the utterance did not start")),
			START_TIMEOUT_MS,
		);

		function settleUtterance(error?: AppError): void {
			cancelTimeout();
			signal.removeEventListener("abort", handleAbort);
			if (error) reject(error);
			else resolve();
		}

		function stopUtterance(error: AppError): void {
			settleUtterance(error);
			void Speech.stop();
		}

		function handleAbort(): void {
			stopUtterance(new AppError("aborted", "signal was aborted"));
		}

		signal.addEventListener("abort", handleAbort);
		Speech.speak(utterance.text, {
			voice: utterance.voiceId,
			rate: toNativeRate(utterance.speed),
			// The app's audio session obeys the silent switch, and dictation changes its mode.
			useApplicationAudioSession: false,
			onStart: cancelTimeout,
			onBoundary: ({ charIndex }: { charIndex: number }) => {
				if (!signal.aborted) utterance.onWord?.(charIndex);
			},
			onDone: () => settleUtterance(),
			onStopped: () =>
				settleUtterance(new AppError("textToSpeechInterrupted", "the system stopped the engine")),
			onError: () => settleUtterance(new AppError("textToSpeechFailed", "the engine failed")),
		});
	});
}

function toNativeRate(speed: number): number {
	return Platform.OS === "ios" && speed > 1 ? 1 + (speed - 1) / IOS_SPEED_PER_RATE : speed;
}
