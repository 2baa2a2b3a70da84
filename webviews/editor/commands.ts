import type { ChainedCommands, Editor } from "@tiptap/core";
import { redoDepth, undoDepth } from "@tiptap/pm/history";
import {
	type EditorCommand,
	FORMAT_NAMES,
	type FormatName,
	type ToolbarState,
} from "@/src/editor/protocol";

interface Format {
	readonly typeName: string;
	readonly attributes?: Record<string, unknown>;
	toggleFormat(chain: ChainedCommands): ChainedCommands;
}

function createHeadingFormat(level: 1 | 2 | 3): Format {
	return {
		typeName: "heading",
		attributes: { level },
		toggleFormat: (chain) => chain.toggleHeading({ level }),
	};
}

const FORMATS: Record<FormatName, Format> = {
	heading1: createHeadingFormat(1),
	heading2: createHeadingFormat(2),
	heading3: createHeadingFormat(3),
	bold: { typeName: "bold", toggleFormat: (chain) => chain.toggleBold() },
	italic: { typeName: "italic", toggleFormat: (chain) => chain.toggleItalic() },
	underline: { typeName: "underline", toggleFormat: (chain) => chain.toggleUnderline() },
	bulletList: { typeName: "bulletList", toggleFormat: (chain) => chain.toggleBulletList() },
	orderedList: { typeName: "orderedList", toggleFormat: (chain) => chain.toggleOrderedList() },
	blockquote: { typeName: "blockquote", toggleFormat: (chain) => chain.toggleBlockquote() },
};

export function runCommand(editor: Editor, command: EditorCommand): void {
	switch (command.type) {
		case "toggleFormat":
			FORMATS[command.format].toggleFormat(editor.chain().focus()).run();
			break;
		case "undo":
			editor.chain().focus().undo().run();
			break;
		case "redo":
			editor.chain().focus().redo().run();
			break;
		case "focus":
			editor.commands.focus();
			break;
		case "blur":
			editor.commands.blur();
			break;
	}
}

export function applyAppearance(cssVariables: Record<string, string>): void {
	for (const [name, value] of Object.entries(cssVariables))
		document.documentElement.style.setProperty(`--${name}`, value);
}

export function getToolbarState(editor: Editor): ToolbarState {
	return {
		activeFormats: FORMAT_NAMES.filter((name) =>
			editor.isActive(FORMATS[name].typeName, FORMATS[name].attributes),
		),
		canUndo: undoDepth(editor.state) > 0,
		canRedo: redoDepth(editor.state) > 0,
		hasFocus: editor.isFocused,
	};
}
