import { getEditor, openProject, openSampleVault } from "./app";

/** Opens the sample document, empties it and leaves the cursor in it. */
export async function openEmptyEditor(page) {
	await openSampleVault(page);
	await openProject(page, "Harlow v. Ostrava");
	const editor = getEditor(page);
	await editor.press("ControlOrMeta+a");
	await editor.press("Backspace");
	return editor;
}

export function pasteContent(editor, mimeType, content) {
	return editor.evaluate(
		(element, [type, data]) => {
			const clipboardData = new DataTransfer();
			clipboardData.setData(type, data);
			element.dispatchEvent(new ClipboardEvent("paste", { clipboardData, cancelable: true }));
		},
		[mimeType, content],
	);
}
