import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import { Platform } from "react-native";
import { AppError } from "@/src/services/app-error";
import { runWithScreenAwake } from "../keep-awake";

const KEEP_AWAKE_TAG = "speech-recognition";

/** Never requests iOS's speech authorization, which only recognition on a server needs. */
export async function requestMicrophone(): Promise<void> {
	// On Android a request can pause the activity even if the permission is already granted.
	if ((await recognizer.getMicrophonePermissionsAsync()).granted) return;
	if ((await recognizer.requestMicrophonePermissionsAsync()).granted) return;
	throw new AppError("microphoneDenied", "the microphone permission is denied");
}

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
