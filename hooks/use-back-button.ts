import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";
import { useShortcuts } from "@/contexts/shortcut-context";

/** While `isEnabled`, Android's back button and Escape call `onBack` instead of leaving the screen. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
	const handleBack = useEffectEvent(onBack);

	useShortcuts({ closeOverlay: onBack }, { isEnabled });

	useEffect(() => {
		if (!isEnabled || Platform.OS !== "android") return;
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			handleBack();
			return true;
		});
		return () => subscription.remove();
	}, [isEnabled]);
}
