import { Plugin, PluginKey } from "@tiptap/pm/state";
import { Decoration, DecorationSet, type EditorView } from "@tiptap/pm/view";
import { type BodyRange, clampRange } from "@/src/documents/body";
import { scrollToRange } from "./selection";

const PLUGIN_KEY = new PluginKey<DecorationSet>("sentenceHighlight");

/** Marks the sentence that is being read aloud. An edit removes the mark. */
export const sentenceHighlightPlugin = new Plugin<DecorationSet>({
	key: PLUGIN_KEY,
	state: {
		init: () => DecorationSet.empty,
		apply: (transaction, decorations) =>
			transaction.docChanged
				? DecorationSet.empty
				: (transaction.getMeta(PLUGIN_KEY) ?? decorations),
	},
	props: { decorations: (state) => PLUGIN_KEY.getState(state) },
});

export function highlightSentence(view: EditorView, range: BodyRange | null): void {
	const { doc, tr } = view.state;
	if (!range) {
		view.dispatch(tr.setMeta(PLUGIN_KEY, DecorationSet.empty));
		return;
	}
	const { from, to } = clampRange(doc, range);
	const decoration = Decoration.inline(from, to, { class: "spoken-sentence" });
	view.dispatch(tr.setMeta(PLUGIN_KEY, DecorationSet.create(doc, [decoration])));
	scrollToRange(view, () => clampRange(view.state.doc, range));
}
