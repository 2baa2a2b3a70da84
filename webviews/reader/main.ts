import type { ReaderHostMessage, ReaderMessage } from "@/src/research/reader-protocol";
import { listenToHost, postToHost } from "../bridge";
import { applyAppearance, listenToActivity } from "../visible-page";
import { ReaderView } from "./reader-view";

const postReaderMessage: (message: ReaderMessage) => void = postToHost;

/** iOS dispatches no click to a listener on `body`, so the text has a container of its own. */
const container = document.body.appendChild(document.createElement("div"));
let view: ReaderView | undefined;
/** A tap that dismisses a selection must not choose a sentence. */
let hadSelectionOnPress = false;

function receiveMessage(message: ReaderHostMessage): void {
	switch (message.type) {
		case "setAppearance":
			applyAppearance(message.cssVariables);
			break;
		case "load":
			view = new ReaderView(container, message.segments, (segmentIndex) =>
				postReaderMessage({ type: "textRequested", segmentIndex }),
			);
			break;
		case "setText":
			view?.setText(message.segmentIndex, message.text);
			break;
		case "setHighlights":
			view?.setHighlights(message.highlights);
			// Rendering can collapse the selection without a `selectionchange` event.
			reportSelection();
			break;
		case "clearSelection":
			document.getSelection()?.removeAllRanges();
			break;
	}
}

function getSelectedRange(): Range | undefined {
	const selection = document.getSelection();
	return selection && !selection.isCollapsed ? selection.getRangeAt(0) : undefined;
}

function reportSelection(): void {
	const range = getSelectedRange();
	document.body.classList.toggle("has-selection", range !== undefined);
	postReaderMessage({ type: "selectionChanged", range: range && view?.toTextRange(range) });
}

function reportTap({ target, clientX, clientY }: MouseEvent): void {
	const isOnText = target instanceof Element && target.closest("p") !== null;
	if (!isOnText || hadSelectionOnPress || getSelectedRange()) return;
	const caret = document.caretRangeFromPoint(clientX, clientY);
	const range = caret && view?.findSentence(caret);
	if (range) postReaderMessage({ type: "sentenceTapped", range });
}

listenToHost(receiveMessage);
listenToActivity(() => postReaderMessage({ type: "activity" }));
document.addEventListener("selectionchange", reportSelection);
container.addEventListener("click", reportTap);
container.addEventListener("pointerdown", () => {
	hadSelectionOnPress = getSelectedRange() !== undefined;
});
postReaderMessage({ type: "ready" });
