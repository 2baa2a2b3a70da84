import { AppError } from "@/src/services/app-error";
import type { Biometrics } from "@/src/services/biometrics";
import type { Conditions } from "./conditions";

export function createFakeBiometrics(conditions: Conditions): Biometrics {
	return {
		getAvailableKind: async () => (conditions.isActive("noBiometrics") ? undefined : "faceId"),
		authenticateUser: async () => {
			if (conditions.isActive("permissionDenied"))
				throw new AppError("permissionDenied", "the fake Face ID permission is denied");
			assertSensorAvailable(conditions);
		},
	};
}

export function assertSensorAvailable(conditions: Conditions): void {
	if (conditions.isActive("noBiometrics") || conditions.isActive("permissionDenied")) {
		throw new AppError("biometricsFailed", "the fake biometric sensor is unavailable");
	}
}
