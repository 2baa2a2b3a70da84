import type { Editor } from "@tiptap/core";
import { closeHistory } from "@tiptap/pm/history";
import { type EditorState, Selection, type Transaction } from "@tiptap/pm/state";
import { ReplaceStep, Step } from "@tiptap/pm/transform";
import { receiveTransaction, sendableSteps } from "prosemirror-collab";
import type { HostMessage } from "@/src/editor/protocol";
import { postPageMessage } from "./post-page-message";
import { scrollToSelection } from "./selection";
import { getToolbarState } from "./toolbar-state";

const HOST_CLIENT_ID = "host";
const CONFIRMATION_META = "isConfirmation";
/** During IME composition, ProseMirror can wait 20 ms before it reads a change from the DOM. */
const COMPOSITION_DELAY_MS = 50;

type HostSteps = Extract<HostMessage, { type: "applySteps" }>;

/**
 * Sends the editor's steps to the app's replica, and applies the app's steps. A step is sent without
 * waiting for earlier ones to be confirmed, so the page never holds the only copy of a keystroke.
 */
export class ReplicaClient {
	/** How many of the unconfirmed steps were sent for the current revision. */
	private sentStepCount = 0;

	constructor(
		readonly editor: Editor,
		private revision: number,
	) {
		editor.on("transaction", ({ transaction, appendedTransactions }) => {
			if (!transaction.getMeta(CONFIRMATION_META) || appendedTransactions.length > 0)
				this.sendUpdate();
		});
		this.sendUpdate();
	}

	confirmSteps(stepCount: number): void {
		const { state, view } = this.editor;
		const unconfirmed = sendableSteps(state);
		if (!unconfirmed) return;
		const steps = unconfirmed.steps.slice(0, stepCount);
		const clientIds = steps.map(() => unconfirmed.clientID);
		this.sentStepCount -= stepCount;
		view.dispatch(receiveTransaction(state, steps, clientIds).setMeta(CONFIRMATION_META, true));
	}

	/** The app has ignored any unconfirmed steps. They are rebased here and sent again. */
	applyHostSteps({ revision, steps: serializedSteps, cursorPosition }: HostSteps): void {
		const { state, view, isFocused } = this.editor;
		const steps = serializedSteps.map((json) => Step.fromJSON(state.schema, json));
		const clientIds = steps.map(() => HOST_CLIENT_ID);
		const transaction = receiveTransaction(state, steps, clientIds);
		if (!sendableSteps(state)) {
			// Without a rebase, the transaction is exactly the app's change, so it can be one undo step.
			closeHistory(transaction).setMeta("addToHistory", true);
			if (!isFocused && cursorPosition !== null)
				transaction.setSelection(Selection.near(transaction.doc.resolve(cursorPosition), -1));
		}
		this.revision = revision;
		this.sentStepCount = 0;
		view.dispatch(transaction);
		const droppedText = getDroppedText(state, view.state);
		const nextTransaction = closeHistory(view.state.tr);
		if (droppedText) nextTransaction.insertText(droppedText, nextTransaction.selection.to);
		view.dispatch(nextTransaction);
		scrollToSelection(view);
	}

	drainSteps(): void {
		const acknowledgeDrain = (): void =>
			postPageMessage({ type: "drained", revision: this.revision });
		if (this.editor.view.composing) setTimeout(acknowledgeDrain, COMPOSITION_DELAY_MS);
		else acknowledgeDrain();
	}

	private sendUpdate(): void {
		const { state } = this.editor;
		const steps = sendableSteps(state)?.steps.slice(this.sentStepCount) ?? [];
		this.sentStepCount += steps.length;
		postPageMessage({
			type: "update",
			revision: this.revision,
			steps: steps.map((step) => step.toJSON()),
			selection: { from: state.selection.from, to: state.selection.to },
			toolbarState: getToolbarState(this.editor),
		});
	}
}

/** `prosemirror-collab` sets this metadata on each transaction of `receiveTransaction`. */
export function isHostTransaction(transaction: Transaction): boolean {
	return transaction.getMeta("rebased") !== undefined;
}

/** Returns what was typed inside a range that the app replaced, because rebasing drops those steps. */
function getDroppedText(stateBefore: EditorState, stateAfter: EditorState): string {
	const { steps = [], origins = [] } = sendableSteps(stateBefore) ?? {};
	const rebasedOrigins = new Set<unknown>(sendableSteps(stateAfter)?.origins);
	return steps
		.filter((_step, index) => !rebasedOrigins.has(origins[index]))
		.filter((step) => step instanceof ReplaceStep)
		.map(({ slice: { content } }) => content.textBetween(0, content.size, " "))
		.join("");
}
