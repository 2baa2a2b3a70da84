import { Plugin } from "@tiptap/pm/state";
import { Decoration, DecorationSet } from "@tiptap/pm/view";

/**
 * Exempts the cursor's block from `content-visibility`. A new block has no layout until the next
 * frame, and a key that arrives before it would leave the caret in front of its character.
 */
export const cursorBlockPlugin = new Plugin({
	props: {
		decorations: ({ doc, selection: { $head } }) => {
			if ($head.depth === 0) return null;
			const decoration = Decoration.node($head.before(1), $head.after(1), {
				class: "cursor-block",
			});
			return DecorationSet.create(doc, [decoration]);
		},
	},
});
