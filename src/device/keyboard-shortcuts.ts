import { CarrelKeyboard } from "@/modules/carrel-keyboard";
import { type KeyboardShortcuts, SHORTCUTS } from "@/src/services/keyboard-shortcuts";

export const keyboardShortcuts: KeyboardShortcuts = {
	subscribe(listener) {
		const subscription = CarrelKeyboard.addListener("onShortcut", ({ index }) => {
			const shortcut = SHORTCUTS[index];
			if (shortcut) listener(shortcut.name);
		});
		// Registration needs the window, which exists once a component subscribes.
		void CarrelKeyboard.setShortcutsAsync(SHORTCUTS);
		return () => subscription.remove();
	},
};
