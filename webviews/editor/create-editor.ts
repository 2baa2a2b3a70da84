import { Editor, Extension, type JSONContent } from "@tiptap/core";
import { ListKeymap } from "@tiptap/extension-list";
import { Gapcursor, Placeholder, Selection, UndoRedo } from "@tiptap/extensions";
import { collab } from "prosemirror-collab";
import { search } from "prosemirror-search";
import type { BodyJson, BodyRange } from "@/src/documents/body";
import { BODY_EXTENSIONS } from "@/src/documents/schema/body-schema";
import { cursorBlockPlugin } from "./cursor-block";
import { BodyInputRules, INPUT_RULE_EXTENSION_NAMES } from "./input-rules";
import { listNumberingPlugin } from "./list-numbering";
import { noteMarkersPlugin } from "./note-markers";
import { normalizePastedHtml } from "./paste/normalize-html";
import { passageHighlight, sentenceHighlight } from "./range-highlights";
import { ReadOnlyGuard } from "./read-only-guard";
import { addScrollableTables } from "./scrollable-table";
import { revealRange } from "./selection";
import { wordLimitPlugin } from "./word-limit";

const PagePlugins = Extension.create({
	name: "pagePlugins",
	addProseMirrorPlugins: () => [
		collab(),
		search(),
		cursorBlockPlugin,
		listNumberingPlugin,
		noteMarkersPlugin,
		passageHighlight.plugin,
		sentenceHighlight.plugin,
		wordLimitPlugin,
	],
});

export function createEditor(body: BodyJson, selection: BodyRange, isEditable: boolean): Editor {
	const editor = new Editor({
		element: document.body,
		content: body as JSONContent,
		editable: isEditable,
		extensions: [
			...addScrollableTables(BODY_EXTENSIONS),
			PagePlugins,
			ReadOnlyGuard,
			BodyInputRules,
			Gapcursor,
			ListKeymap,
			Placeholder.configure({ placeholder: "Start writing, or paste a draft." }),
			Selection,
			UndoRedo,
		],
		enableInputRules: INPUT_RULE_EXTENSION_NAMES,
		enablePasteRules: false,
		// It compares every pair of steps to emit `delete` events, which nothing listens to.
		enableCoreExtensions: { delete: false },
		editorProps: {
			attributes: { "aria-label": "Document", "aria-multiline": "true", role: "textbox" },
			scrollMargin: 48,
			scrollThreshold: 48,
			transformPastedHTML: normalizePastedHtml,
		},
	});
	revealRange(editor.view, selection);
	return editor;
}
