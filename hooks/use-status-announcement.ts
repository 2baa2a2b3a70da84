import { useEffect, useRef } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has VoiceOver speak each change of `status`. Pair it with `aria-live`, which iOS ignores. */
export function useStatusAnnouncement(status: string): void {
	const previousStatusRef = useRef(status);

	useEffect(() => {
		if (Platform.OS === "ios" && status && status !== previousStatusRef.current) {
			AccessibilityInfo.announceForAccessibilityWithOptions(status, { queue: true });
		}
		previousStatusRef.current = status;
	}, [status]);
}
