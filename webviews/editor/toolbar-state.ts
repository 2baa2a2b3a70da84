import type { Editor } from "@tiptap/core";
import { redoDepth, undoDepth } from "@tiptap/pm/history";
import { isInTable } from "@tiptap/pm/tables";
import type { ToolbarState } from "@/src/editor/protocol";
import { getActiveFormats } from "./formats";
import { getSearchProgress } from "./search";

export function getToolbarState(editor: Editor): ToolbarState {
	const { state } = editor;
	return {
		activeFormats: getActiveFormats(editor),
		canUndo: undoDepth(state) > 0,
		canRedo: redoDepth(state) > 0,
		hasFocus: editor.isFocused,
		hasSelection: !state.selection.empty,
		isInTable: isInTable(state),
		...getSearchProgress(state),
	};
}
