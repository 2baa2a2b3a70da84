import type { Editor } from "@tiptap/core";
import { isRightToLeft } from "@/src/documents/text-direction";
import { FORMAT_NAMES, type FormatName } from "@/src/editor/format-names";

interface Format {
	isActive(editor: Editor): boolean;
	toggleFormat(editor: Editor): void;
}

function createHeadingFormat(level: 1 | 2 | 3): Format {
	return {
		isActive: (editor) => editor.isActive("heading", { level }),
		toggleFormat: (editor) => editor.commands.toggleHeading({ level }),
	};
}

function createMarkFormat(markName: string): Format {
	return {
		isActive: (editor) => editor.isActive(markName),
		toggleFormat: (editor) => editor.commands.toggleMark(markName),
	};
}

function createListFormat(listName: string): Format {
	return {
		isActive: (editor) => editor.isActive(listName),
		toggleFormat: (editor) => editor.commands.toggleList(listName, "listItem"),
	};
}

function isSelectionRightToLeft({ state }: Editor): boolean {
	const { parent } = state.selection.$from;
	return parent.isTextblock && isRightToLeft(parent);
}

function toggleDirection(editor: Editor): void {
	const dir = isSelectionRightToLeft(editor) ? "ltr" : "rtl";
	editor.chain().updateAttributes("paragraph", { dir }).updateAttributes("heading", { dir }).run();
}

const FORMATS_BY_NAME: Record<FormatName, Format> = {
	heading1: createHeadingFormat(1),
	heading2: createHeadingFormat(2),
	heading3: createHeadingFormat(3),
	bold: createMarkFormat("bold"),
	italic: createMarkFormat("italic"),
	underline: createMarkFormat("underline"),
	strike: createMarkFormat("strike"),
	superscript: createMarkFormat("superscript"),
	subscript: createMarkFormat("subscript"),
	bulletList: createListFormat("bulletList"),
	orderedList: createListFormat("orderedList"),
	blockquote: {
		isActive: (editor) => editor.isActive("blockquote"),
		toggleFormat: (editor) => editor.commands.toggleBlockquote(),
	},
	rightToLeft: { isActive: isSelectionRightToLeft, toggleFormat: toggleDirection },
};

export function toggleFormat(editor: Editor, name: FormatName): void {
	FORMATS_BY_NAME[name].toggleFormat(editor);
}

export function getActiveFormats(editor: Editor): FormatName[] {
	return FORMAT_NAMES.filter((name) => FORMATS_BY_NAME[name].isActive(editor));
}
