import { Plugin } from "@tiptap/pm/state";
import { Decoration, DecorationSet, type EditorView } from "@tiptap/pm/view";
import { type BodyRange, clampRange } from "@/src/documents/body";
import { scrollToRange } from "./selection";

interface RangeHighlight {
	readonly plugin: Plugin<DecorationSet>;
	/** Highlights `range` and scrolls to it. `null`, or any edit, removes the highlight. */
	setRange(view: EditorView, range: BodyRange | null): void;
}

/** The current text-to-speech sentence. */
export const sentenceHighlight = createRangeHighlight("spoken-sentence");

/** The passage of the branch in the side panel. */
export const passageHighlight = createRangeHighlight("branch-passage");

function createRangeHighlight(className: string): RangeHighlight {
	const plugin: Plugin<DecorationSet> = new Plugin<DecorationSet>({
		state: {
			init: () => DecorationSet.empty,
			apply: (transaction, decorations) =>
				transaction.docChanged ? DecorationSet.empty : (transaction.getMeta(plugin) ?? decorations),
		},
		props: { decorations: (state) => plugin.getState(state) },
	});

	function setRange(view: EditorView, range: BodyRange | null): void {
		const { doc, tr } = view.state;
		if (!range) {
			view.dispatch(tr.setMeta(plugin, DecorationSet.empty));
			return;
		}
		const { from, to } = clampRange(doc, range);
		const decoration = Decoration.inline(from, to, { class: className });
		view.dispatch(tr.setMeta(plugin, DecorationSet.create(doc, [decoration])));
		scrollToRange(view, () => clampRange(view.state.doc, range));
	}

	return { plugin, setRange };
}
