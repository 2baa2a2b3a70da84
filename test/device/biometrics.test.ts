import { AuthenticationType } from "expo-local-authentication";
import { Platform } from "react-native";
import { biometrics } from "@/src/device/biometrics";
import { nativeLocalAuthentication, nativeSecureStore } from "./native/system-modules";

test("no kind is available without strong biometrics", async () => {
	nativeSecureStore.canUseBiometricAuthentication.mockReturnValueOnce(false);
	nativeLocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue([
		AuthenticationType.FACIAL_RECOGNITION,
	]);

	expect(await biometrics.getAvailableKind()).toBeUndefined();
});

test.each([
	[AuthenticationType.FINGERPRINT, Platform.select({ ios: "touchId", android: "fingerprint" })],
	[AuthenticationType.FACIAL_RECOGNITION, Platform.select({ ios: "faceId", android: "face" })],
])("authentication type %i is reported as %s", async (type, expectedKind) => {
	nativeSecureStore.canUseBiometricAuthentication.mockReturnValueOnce(true);
	nativeLocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue([type]);

	expect(await biometrics.getAvailableKind()).toBe(expectedKind);
});

test("the prompt accepts neither weak biometrics nor the passcode", async () => {
	nativeLocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });

	await biometrics.authenticateUser();

	expect(nativeLocalAuthentication.authenticateAsync).toHaveBeenCalledWith(
		expect.objectContaining({ biometricsSecurityLevel: "strong", disableDeviceFallback: true }),
	);
});

test.each([
	["user_cancel", "biometricsCancelled"],
	["system_cancel", "biometricsCancelled"],
	["lockout", "biometricsFailed"],
	["not_available", Platform.select({ ios: "permissionDenied", android: "biometricsFailed" })],
])("the prompt result %s rejects with %s", async (error, code) => {
	nativeLocalAuthentication.authenticateAsync.mockResolvedValue({ success: false, error });

	await expect(biometrics.authenticateUser()).rejects.toMatchObject({ code });
});
