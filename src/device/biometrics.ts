import {
	AuthenticationType,
	authenticateAsync,
	type LocalAuthenticationError,
	supportedAuthenticationTypesAsync,
} from "expo-local-authentication";
import { canUseBiometricAuthentication } from "expo-secure-store";
import { Platform } from "react-native";
import { AppError, type ErrorCode } from "@/src/services/app-error";
import type { BiometricKind, Biometrics } from "@/src/services/biometrics";

/** Android lists hardware, not enrolment, and most of its face sensors are too weak for a key. */
function selectKind(types: AuthenticationType[]): BiometricKind {
	const hasFingerprint = types.includes(AuthenticationType.FINGERPRINT);
	if (Platform.OS === "ios") return hasFingerprint ? "touchId" : "faceId";
	return hasFingerprint ? "fingerprint" : "face";
}

function getErrorCode(error: LocalAuthenticationError): ErrorCode {
	switch (error) {
		case "user_cancel":
		case "user_fallback":
		case "app_cancel":
		case "system_cancel":
			return "biometricsCancelled";
		case "not_available":
			// iOS reports a denied Face ID permission as unavailable hardware.
			return Platform.OS === "ios" ? "permissionDenied" : "biometricsFailed";
		default:
			return "biometricsFailed";
	}
}

export const biometrics: Biometrics = {
	getAvailableKind: async () => {
		try {
			if (!canUseBiometricAuthentication()) return undefined;
			return selectKind(await supportedAuthenticationTypesAsync());
		} catch {
			return undefined;
		}
	},

	authenticateUser: async () => {
		const result = await authenticateAsync({
			promptMessage: "Turn on quick unlock",
			biometricsSecurityLevel: "strong",
			disableDeviceFallback: true,
			fallbackLabel: "",
		}).catch(() => {
			throw new AppError("biometricsFailed", "authenticateAsync rejected");
		});
		if (!result.success) {
			throw new AppError(getErrorCode(result.error), `authenticateAsync returned ${result.error}`);
		}
	},
};
