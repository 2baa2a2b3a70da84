import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import { Platform } from "react-native";
import { runWithScreenAwake } from "../keep-awake";

const KEEP_AWAKE_TAG = "speech-recognition";

/**
 * Keeps the screen on during `recognize`. Afterwards it restores iOS's audio session, which the
 * library leaves in a mode that makes playback quiet.
 */
export async function runMicrophoneSession(recognize: () => Promise<void>): Promise<void> {
	const category = Platform.OS === "ios" && recognizer.getAudioSessionCategoryAndOptionsIOS();

	async function restoreCategory(): Promise<void> {
		if (category) recognizer.setCategoryIOS(category);
	}

	try {
		await runWithScreenAwake(KEEP_AWAKE_TAG, recognize);
	} finally {
		// This can fail during a call, which must not hide the outcome of `recognize`.
		await Promise.allSettled([restoreCategory()]);
	}
}
