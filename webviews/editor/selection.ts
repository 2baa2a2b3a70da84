import { TextSelection } from "@tiptap/pm/state";
import type { EditorView } from "@tiptap/pm/view";
import { type BodyRange, clampRange } from "@/src/documents/body";

/** The top offset of a revealed selection, as a fraction of the viewport's height. */
const REVEAL_OFFSET_RATIO = 0.25;
const VIEWPORT_MARGIN_PX = 24;
/** Off-screen blocks have estimated heights, so the target moves while its neighbours are laid out. */
const SCROLL_FRAME_COUNT = 4;

export function revealRange(view: EditorView, range: BodyRange): void {
	const { doc, tr } = view.state;
	const { from, to } = clampRange(doc, range);
	view.dispatch(tr.setSelection(TextSelection.between(doc.resolve(from), doc.resolve(to))));
	scrollToSelection(view);
}

/** Unlike ProseMirror's `scrollIntoView`, this also works while the editor has no focus. */
export function scrollToSelection(view: EditorView): void {
	scrollToRange(view, () => ({ from: view.state.selection.from, to: view.state.selection.from }));
}

/** Calls `getRange` in each frame, because the body can change between frames. */
export function scrollToRange(
	view: EditorView,
	getRange: () => BodyRange,
	frameCount = SCROLL_FRAME_COUNT,
): void {
	if (frameCount === 0 || view.isDestroyed) return;
	// A page that loads under another screen has no viewport until that screen closes.
	if (window.innerHeight === 0) {
		window.addEventListener("resize", () => scrollToRange(view, getRange), { once: true });
		return;
	}
	const { from, to } = getRange();
	const { top } = view.coordsAtPos(from);
	const { bottom } = view.coordsAtPos(to);
	if (top < VIEWPORT_MARGIN_PX || bottom > window.innerHeight - VIEWPORT_MARGIN_PX)
		window.scrollBy(0, top - window.innerHeight * REVEAL_OFFSET_RATIO);
	requestAnimationFrame(() => scrollToRange(view, getRange, frameCount - 1));
}

export function scrollSelectionToTop(view: EditorView): void {
	const { empty, from } = view.state.selection;
	const { top } = view.coordsAtPos(from);
	if (!empty && top > window.innerHeight * REVEAL_OFFSET_RATIO)
		window.scrollBy(0, top - VIEWPORT_MARGIN_PX);
}

/** Also removes the system's selection handles and menu, which would float over a sheet. */
export function blurEditor(view: EditorView): void {
	view.dom.blur();
	window.getSelection()?.removeAllRanges();
}
