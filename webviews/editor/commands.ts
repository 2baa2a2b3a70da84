import type { Editor } from "@tiptap/core";
import type { EditorCommand } from "@/src/editor/protocol";
import { toggleFormat } from "./formats";
import { passageHighlight, sentenceHighlight } from "./range-highlights";
import { runSearchAction, setSearch } from "./search";
import { blurEditor, revealRange, scrollSelectionToTop } from "./selection";

/**
 * WKWebView grants focus only to a touch inside the page, so no edit here requests or needs it:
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
		case "scrollSelectionToTop":
			scrollSelectionToTop(editor.view);
			break;
		case "focus":
			editor.view.focus();
			break;
		case "blur":
			blurEditor(editor.view);
			break;
	}
}
