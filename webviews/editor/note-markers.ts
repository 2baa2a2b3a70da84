import type { Node } from "@tiptap/pm/model";
import { NodeSelection, Plugin, type Transaction } from "@tiptap/pm/state";
import { Decoration, DecorationSet, type EditorView } from "@tiptap/pm/view";
import { postPageMessage } from "./post-page-message";

const MARKER_SELECTOR = "[data-carrel-runs], [data-carrel-citation]";

/**
 * Numbers footnotes and citations, and reports a tap on one. The numbers are decorations because
 * the containment of `content-visibility` restarts a CSS counter in every block.
 */
export const noteMarkersPlugin: Plugin<DecorationSet> = new Plugin({
	state: { init: (_config, { doc }) => createDecorations(doc), apply: updateDecorations },
	props: {
		decorations: (state) => noteMarkersPlugin.getState(state),
		handleDOMEvents: { mousedown: preventMarkerFocus, click: reportMarkerTap },
	},
});

/** Citations of the same source share a number. */
function createDecorations(doc: Node): DecorationSet {
	const decorations: Decoration[] = [];
	const sourceIds: string[] = [];
	let footnoteCount = 0;
	doc.descendants(({ type, attrs }, position) => {
		if (type.name === "footnote") {
			footnoteCount += 1;
			decorations.push(createDecoration(position, "Footnote", footnoteCount));
		}
		if (type.name === "citation") {
			const { sourceId } = attrs.citation;
			if (!sourceIds.includes(sourceId)) sourceIds.push(sourceId);
			decorations.push(createDecoration(position, "Citation", sourceIds.indexOf(sourceId) + 1));
		}
	});
	return DecorationSet.create(doc, decorations);
}

function createDecoration(position: number, label: string, noteNumber: number): Decoration {
	return Decoration.node(position, position + 1, {
		role: "button",
		"aria-label": `${label} ${noteNumber}`,
		"data-number": String(noteNumber),
	});
}

/** Scans the whole body only if `transaction` added or removed a marker. */
function updateDecorations(transaction: Transaction, decorations: DecorationSet): DecorationSet {
	const { doc, mapping } = transaction;
	const range = transaction.changedRange();
	if (!range) return decorations;
	let isStale = false;
	const mappedDecorations = decorations.map(mapping, doc, {
		onRemove: () => {
			isStale = true;
		},
	});
	doc.nodesBetween(range.from, range.to, ({ type }) => {
		isStale ||= type.name === "footnote" || type.name === "citation";
	});
	return isStale ? createDecorations(doc) : mappedDecorations;
}

function findMarker({ target }: Event): Element | null {
	return target instanceof Element ? target.closest(MARKER_SELECTOR) : null;
}

/** Keeps the keyboard from opening just before the marker's sheet closes it. */
function preventMarkerFocus(_view: EditorView, event: Event): void {
	if (findMarker(event)) event.preventDefault();
}

function reportMarkerTap(view: EditorView, event: Event): void {
	const marker = findMarker(event);
	if (!marker) return;
	const selection = NodeSelection.create(view.state.doc, view.posAtDOM(marker, 0));
	view.dispatch(view.state.tr.setSelection(selection));
	const nodeName = selection.node.type.name === "footnote" ? "footnote" : "citation";
	postPageMessage({ type: "nodeTapped", nodeName });
}
