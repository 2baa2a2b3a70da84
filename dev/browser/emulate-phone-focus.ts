import { TextInput } from "react-native";

/** Makes keyboard focus in the browser behave as it does on a phone. */
export function emulatePhoneFocus(): void {
	// The bottom sheet calls this function, which react-native-web has only under its older name.
	Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

	// Pressing a native button does not blur a WebView.
	document.addEventListener("mousedown", (event) => {
		const isTextField = event.target instanceof Element && event.target.matches("input, textarea");
		if (document.activeElement instanceof HTMLIFrameElement && !isTextField) event.preventDefault();
	});

	// A browser scrolls a clipping view to reveal a focused field, which displaces an opening sheet.
	document.addEventListener("focusin", ({ target }) => {
		for (let element = target; element instanceof Element; element = element.parentElement) {
			if (getComputedStyle(element).overflowY === "hidden") element.scrollTop = 0;
		}
	});
}
