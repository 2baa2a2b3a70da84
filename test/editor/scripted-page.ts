import { EditorState } from "@tiptap/pm/state";
import { Step } from "@tiptap/pm/transform";
import { collab, receiveTransaction, sendableSteps } from "prosemirror-collab";
import { getPlainText, parseBody } from "@/src/documents/body";
import { loadVersionBody } from "@/src/editor/versions";
import { createTestProject } from "../support/test-vault";

/** Speaks the editor page's protocol without a DOM. While paused, its messages stay in transit. */
export class ScriptedPage {
	receivedMessages = [];
	messagesInTransit = [];
	isPaused = false;
	sentStepCount = 0;

	constructor(controller) {
		this.link = controller.connectPage((message) => this.receiveMessage(message));
	}

	loadPage() {
		return this.postMessage({ type: "ready" });
	}

	getText() {
		return getPlainText(this.state.doc);
	}

	/** Appends `text` to the last paragraph. */
	typeText(text) {
		return this.dispatchTransaction(
			this.state.tr.insertText(text, this.state.doc.content.size - 1),
		);
	}

	deleteRange(from, to) {
		return this.dispatchTransaction(this.state.tr.delete(from, to));
	}

	pauseMessages() {
		this.isPaused = true;
	}

	resumeMessages() {
		this.isPaused = false;
		return Promise.all(
			this.messagesInTransit.splice(0).map((message) => this.postMessage(message)),
		);
	}

	findLastMessage(type) {
		return this.receivedMessages.findLast((message) => message.type === type);
	}

	async postMessage(message) {
		if (this.isPaused) this.messagesInTransit.push(message);
		else await this.link.receiveMessage(message);
	}

	dispatchTransaction(transaction) {
		this.state = this.state.apply(transaction);
		const { from, to } = this.state.selection;
		const steps = sendableSteps(this.state)?.steps.slice(this.sentStepCount) ?? [];
		this.sentStepCount += steps.length;
		return this.postMessage({
			type: "update",
			revision: this.revision,
			steps: steps.map((step) => step.toJSON()),
			selection: { from, to },
			toolbarState: { hasFocus: true },
		});
	}

	receiveMessage(message) {
		this.receivedMessages.push(message);
		if (message.revision !== undefined) {
			this.revision = message.revision;
			this.sentStepCount = 0;
		}
		if (message.type === "load") {
			this.state = EditorState.create({
				doc: parseBody(message.body),
				plugins: [collab({ clientID: "page" })],
			});
		} else if (message.type === "confirmSteps") {
			const steps = sendableSteps(this.state).steps.slice(0, message.stepCount);
			this.sentStepCount -= steps.length;
			this.state = this.state.apply(this.receiveSteps(steps, "page"));
		} else if (message.type === "applySteps") {
			const steps = message.steps.map((json) => Step.fromJSON(this.state.schema, json));
			void this.dispatchTransaction(this.receiveSteps(steps, "host"));
		} else if (message.type === "drain") {
			void this.postMessage({ type: "drained", revision: this.revision });
		}
	}

	receiveSteps(steps, clientId) {
		const clientIds = steps.map(() => clientId);
		return receiveTransaction(this.state, steps, clientIds);
	}
}

/** Creates a project whose document holds `text` and is shown by a loaded page. */
export async function openTestDocument(text = "") {
	const project = await createTestProject({ text });
	const page = new ScriptedPage(project.controller);
	await page.loadPage();
	return { ...project, page };
}

export async function loadVersionTexts({ store }, documentId) {
	const versionIds = await store.listRecordIds("versions", documentId);
	return Promise.all(versionIds.map(async (id) => getPlainText(await loadVersionBody(store, id))));
}
