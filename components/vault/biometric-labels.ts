import type { LucideIcon } from "lucide-react-native";
import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import ScanFace from "lucide-react-native/icons/scan-face";
import type { BiometricKind } from "@/src/services/biometrics";

/** Each `name` fits after "Use" and "Unlock with". */
export const BIOMETRIC_LABELS: Record<BiometricKind, { name: string; icon: LucideIcon }> = {
	faceId: { name: "Face ID", icon: ScanFace },
	touchId: { name: "Touch ID", icon: FingerprintPattern },
	face: { name: "your face", icon: ScanFace },
	fingerprint: { name: "your fingerprint", icon: FingerprintPattern },
};
