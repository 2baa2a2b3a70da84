import { Editor, Extension, type JSONContent } from "@tiptap/core";
import { ListKeymap } from "@tiptap/extension-list";
import { Gapcursor, UndoRedo } from "@tiptap/extensions";
import { Plugin, TextSelection } from "@tiptap/pm/state";
import { collab } from "prosemirror-collab";
import { search } from "prosemirror-search";
import type { BodyJson, BodyRange } from "@/src/documents/body";
import { BODY_EXTENSIONS } from "@/src/documents/schema/body-schema";
import { countWords, MAX_DOCUMENT_WORD_COUNT } from "@/src/documents/word-count";
import type { PageMessage } from "@/src/editor/protocol";
import { postToHost } from "../bridge";

const wordLimitPlugin = new Plugin({
	filterTransaction: ({ doc, docChanged }) => {
		// A word takes at least one position, so a smaller body needs no count.
		const isAllowed =
			!docChanged ||
			doc.content.size <= MAX_DOCUMENT_WORD_COUNT ||
			countWords(doc) <= MAX_DOCUMENT_WORD_COUNT;
		if (!isAllowed) postToHost({ type: "wordLimitExceeded" } satisfies PageMessage);
		return isAllowed;
	},
});

const PagePlugins = Extension.create({
	name: "pagePlugins",
	addProseMirrorPlugins: () => [collab(), search(), wordLimitPlugin],
});

export function createEditor(body: BodyJson, { from, to }: BodyRange): Editor {
	const editor = new Editor({
		element: document.body,
		content: body as JSONContent,
		extensions: [...BODY_EXTENSIONS, PagePlugins, Gapcursor, ListKeymap, UndoRedo],
		editorProps: {
			attributes: { "aria-label": "Document", "aria-multiline": "true", role: "textbox" },
			scrollMargin: 48,
			scrollThreshold: 48,
		},
	});
	const { doc, tr } = editor.state;
	editor.view.dispatch(tr.setSelection(TextSelection.between(doc.resolve(from), doc.resolve(to))));
	return editor;
}
