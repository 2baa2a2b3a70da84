import { type KeyboardShortcuts, SHORTCUTS } from "@/src/services/keyboard-shortcuts";

export const browserShortcuts: KeyboardShortcuts = {
	subscribe(listener) {
		function handleKeyDown(event: KeyboardEvent): void {
			const shortcut = SHORTCUTS.find(
				({ key, hasModifier, hasShift }) =>
					key === event.key.toLowerCase() &&
					hasModifier === (event.metaKey || event.ctrlKey) &&
					hasShift === event.shiftKey,
			);
			if (!shortcut || event.altKey) return;
			event.preventDefault();
			listener(shortcut.name);
		}

		// react-native-web stops a text field's key events from bubbling.
		window.addEventListener("keydown", handleKeyDown, { capture: true });
		return () => window.removeEventListener("keydown", handleKeyDown, { capture: true });
	},
};
