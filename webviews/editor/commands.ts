import type { Editor } from "@tiptap/core";
import { redoDepth, undoDepth } from "@tiptap/pm/history";
import { isInTable } from "@tiptap/pm/tables";
import type { EditorCommand, ToolbarState } from "@/src/editor/protocol";
import { getActiveFormats, toggleFormat } from "./formats";
import { passageHighlight, sentenceHighlight } from "./range-highlights";
import { getSearchProgress, runSearchAction, setSearch } from "./search";
import { blurEditor, raiseSelection, revealRange } from "./selection";

/**
 * WKWebView grants focus only to a touch inside the page, so no edit here asks for it or needs it:
 * each acts on the editor state's selection. A native button leaves the focus where it is.
 */
export function runCommand(editor: Editor, command: EditorCommand): void {
	switch (command.type) {
		case "toggleFormat":
			toggleFormat(editor, command.format);
			break;
		case "runEdit":
			editor.commands[command.name]();
			break;
		case "indentListItem":
			editor.commands.sinkListItem("listItem");
			break;
		case "outdentListItem":
			editor.commands.liftListItem("listItem");
			break;
		case "setSearch":
			setSearch(editor.view, command.options);
			break;
		case "runSearchAction":
			runSearchAction(editor.view, command.name);
			break;
		case "revealRange":
			revealRange(editor.view, command.range);
			break;
		case "highlightSentence":
			sentenceHighlight.setRange(editor.view, command.range);
			break;
		case "highlightPassage":
			passageHighlight.setRange(editor.view, command.range);
			break;
		case "raiseSelection":
			raiseSelection(editor.view);
			break;
		case "focus":
			editor.view.focus();
			break;
		case "blur":
			blurEditor(editor.view);
			break;
	}
}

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
