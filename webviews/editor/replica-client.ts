import type { Editor } from "@tiptap/core";
import { closeHistory } from "@tiptap/pm/history";
import { Selection } from "@tiptap/pm/state";
import { Step } from "@tiptap/pm/transform";
import { getVersion, receiveTransaction, sendableSteps } from "prosemirror-collab";
import type { PageMessage } from "@/src/editor/protocol";
import { postToHost } from "../bridge";
import { getToolbarState } from "./commands";

const HOST_CLIENT_ID = "host";

/** Sends the editor's steps to the app's replica, one batch at a time, and applies the app's steps. */
export class ReplicaClient {
	private unconfirmedBatch: ReturnType<typeof sendableSteps> = null;
	private isDrainRequested = false;

	constructor(readonly editor: Editor) {
		editor.on("transaction", () => this.sendUpdate());
		this.sendUpdate();
	}

	confirmSteps(): void {
		if (!this.unconfirmedBatch) return;
		const { steps, clientID } = this.unconfirmedBatch;
		this.unconfirmedBatch = null;
		const { state, view } = this.editor;
		view.dispatch(
			receiveTransaction(
				state,
				steps,
				steps.map(() => clientID),
			),
		);
	}

	/** The app has ignored any batch in flight. Its steps are rebased here and sent again. */
	applyHostSteps(serializedSteps: unknown[], cursorPosition: number): void {
		const { state, view } = this.editor;
		const steps = serializedSteps.map((json) => Step.fromJSON(state.schema, json));
		const transaction = receiveTransaction(
			state,
			steps,
			steps.map(() => HOST_CLIENT_ID),
		);
		if (!sendableSteps(state)) {
			// Without a rebase, the transaction is exactly the app's change, so it can be one undo step.
			closeHistory(transaction)
				.setMeta("addToHistory", true)
				.setSelection(Selection.near(transaction.doc.resolve(cursorPosition), -1))
				.scrollIntoView();
		}
		this.unconfirmedBatch = null;
		view.dispatch(transaction);
		view.dispatch(closeHistory(view.state.tr));
	}

	drainSteps(): void {
		this.isDrainRequested = true;
		this.sendUpdate();
	}

	private sendUpdate(): void {
		if (this.unconfirmedBatch) return;
		const { state } = this.editor;
		this.unconfirmedBatch = sendableSteps(state);
		postToHost({
			type: "update",
			baseStepCount: getVersion(state),
			steps: this.unconfirmedBatch?.steps.map((step) => step.toJSON()) ?? [],
			selection: { from: state.selection.from, to: state.selection.to },
			toolbarState: getToolbarState(this.editor),
		} satisfies PageMessage);

		if (this.isDrainRequested && !this.unconfirmedBatch) {
			this.isDrainRequested = false;
			postToHost({ type: "drained" } satisfies PageMessage);
		}
	}
}
