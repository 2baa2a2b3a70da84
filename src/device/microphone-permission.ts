import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import { AppError } from "@/src/services/app-error";

/** Never requests iOS's speech authorization, which only recognition on a server needs. */
export async function requestMicrophonePermission(): Promise<void> {
	// On Android a request can pause the activity even if the permission is already granted.
	if ((await recognizer.getMicrophonePermissionsAsync()).granted) return;
	if ((await recognizer.requestMicrophonePermissionsAsync()).granted) return;
	throw new AppError("microphoneDenied", "the microphone permission is denied");
}
