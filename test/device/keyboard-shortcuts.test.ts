import { keyboardShortcuts } from "@/src/device/keyboard-shortcuts";
import { nativeCarrelKeyboard } from "./native/system-modules";

test("a native event reports the name of the shortcut that was registered at its index", () => {
	const listener = jest.fn();
	keyboardShortcuts.subscribe(listener);
	const [shortcuts] = nativeCarrelKeyboard.setShortcutsAsync.mock.lastCall;

	nativeCarrelKeyboard.addListener.mock.lastCall[1]({
		index: shortcuts.findIndex(({ key }) => key === "l"),
	});

	expect(listener).toHaveBeenCalledWith("lockVault");
});
