import type { Step } from "@tiptap/pm/transform";
import { type Body, type BodyRange, serializeBody } from "@/src/documents/body";
import type { Clock } from "@/src/services/clock";
import type { EditorCommand, HostMessage, PageMessage, PageUpdate } from "./protocol";

/** A terminated or suspended WebView never responds, and must not block a save or a lock. */
const DRAIN_TIMEOUT_MS = 2_000;

export interface PageLink {
	receiveMessage(message: PageMessage): Promise<void>;
	/** Detaches the page, then saves the body and adds a Version if it was edited. */
	disconnectPage(): Promise<void>;
}

/**
 * The app's end of the link to one editor page. The app is the authority, as in
 * `prosemirror-collab`: it ignores an update made before its own latest change, and the page
 * rebases those steps and sends them again.
 */
export class PageConnection {
	/** Increases whenever the app changes the body. */
	private revision = 0;
	private hasBody = false;
	private drainResolvers: (() => void)[] = [];

	constructor(
		private readonly clock: Clock,
		private readonly postMessage: (message: HostMessage) => void,
	) {}

	loadBody(body: Body, selection: BodyRange): void {
		this.hasBody = true;
		this.revision += 1;
		this.postMessage({
			type: "load",
			revision: this.revision,
			body: serializeBody(body),
			selection,
		});
		this.resolveDrains();
	}

	/** Ignores the page's updates until the next `loadBody`. */
	invalidateBody(): void {
		this.hasBody = false;
	}

	isUpdateCurrent(update: PageUpdate): boolean {
		return this.hasBody && update.revision === this.revision;
	}

	confirmUpdate({ steps }: PageUpdate): void {
		if (steps.length > 0) this.postMessage({ type: "confirmSteps", stepCount: steps.length });
	}

	applySteps(steps: readonly Step[], cursorPosition: number | null): void {
		if (!this.hasBody) return;
		this.revision += 1;
		this.postMessage({
			type: "applySteps",
			revision: this.revision,
			steps: steps.map((step) => step.toJSON()),
			cursorPosition,
		});
	}

	sendCommand(command: EditorCommand): void {
		if (this.hasBody) this.postMessage({ type: "runCommand", command });
	}

	/** Resolves when the replica has every step of the page, or after the timeout. */
	async drainSteps(): Promise<void> {
		if (!this.hasBody) return;
		const cancelTimeout = this.clock.startTimer(() => this.resolveDrains(), DRAIN_TIMEOUT_MS);
		await new Promise<void>((resolve) => {
			this.drainResolvers.push(resolve);
			this.postMessage({ type: "drain" });
		});
		cancelTimeout();
	}

	/** An acknowledgement of an older `revision` may precede steps that the page has yet to resend. */
	completeDrain(revision: number): void {
		if (revision === this.revision) this.resolveDrains();
		else this.postMessage({ type: "drain" });
	}

	resolveDrains(): void {
		for (const resolve of this.drainResolvers.splice(0)) resolve();
	}
}
