import { setStringAsync } from "expo-clipboard";
import {
	ImpactFeedbackStyle,
	impactAsync,
	NotificationFeedbackType,
	notificationAsync,
} from "expo-haptics";
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Linking, Platform } from "react-native";
import { v4 as createUuid } from "uuid";
import type { HapticKind, SystemUi } from "@/src/services/services";

const MAX_BLUR_INTENSITY = 1;

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
	light: () => impactAsync(ImpactFeedbackStyle.Light),
	success: () => notificationAsync(NotificationFeedbackType.Success),
	warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const systemUi: SystemUi = {
	playHaptic: (kind) => void HAPTIC_EFFECTS[kind]().catch(() => undefined),
	copyText: async (text) => {
		await setStringAsync(text);
	},
	openSettings: () => Linking.openSettings(),
	enableScreenPrivacy: () => {
		if (Platform.OS === "ios") return enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
		// The library skips a key that it has seen, but a recreated activity needs FLAG_SECURE again.
		return preventScreenCaptureAsync(createUuid());
	},
};
