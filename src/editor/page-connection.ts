import type { Step } from "@tiptap/pm/transform";
import { type Body, type BodyRange, serializeBody } from "@/src/documents/body";
import type { Clock } from "@/src/services/clock";
import type { EditorCommand, HostMessage, PageUpdate } from "./protocol";

/** A terminated or suspended WebView never answers, and must not block a save or a lock. */
const DRAIN_TIMEOUT_MS = 2_000;

/**
 * The app's end of the link to one editor page. The app is the authority, as in
 * `prosemirror-collab`: the page rebases its unconfirmed steps on the app's and sends them again.
 */
export class PageConnection {
	/** It is `undefined` until the page has a body. */
	private confirmedStepCount?: number;
	private drainResolvers: (() => void)[] = [];

	constructor(
		private readonly clock: Clock,
		private readonly postMessage: (message: HostMessage) => void,
	) {}

	loadBody(body: Body, selection: BodyRange): void {
		this.confirmedStepCount = 0;
		this.postMessage({ type: "load", body: serializeBody(body), selection });
		this.resolveDrains();
	}

	isUpdateCurrent(update: PageUpdate): boolean {
		return update.baseStepCount === this.confirmedStepCount;
	}

	confirmUpdate({ baseStepCount, steps }: PageUpdate): void {
		if (steps.length === 0) return;
		this.confirmedStepCount = baseStepCount + steps.length;
		this.postMessage({ type: "confirmSteps" });
	}

	applySteps(steps: readonly Step[], cursorPosition: number): void {
		if (this.confirmedStepCount === undefined) return;
		this.confirmedStepCount += steps.length;
		this.postMessage({
			type: "applySteps",
			steps: steps.map((step) => step.toJSON()),
			cursorPosition,
		});
	}

	sendCommand(command: EditorCommand): void {
		this.postMessage({ type: "runCommand", command });
	}

	/** Resolves when the page has no unconfirmed steps, or after the timeout. */
	async drainSteps(): Promise<void> {
		if (this.confirmedStepCount === undefined) return;
		const cancelTimeout = this.clock.startTimer(() => this.resolveDrains(), DRAIN_TIMEOUT_MS);
		await new Promise<void>((resolve) => {
			this.drainResolvers.push(resolve);
			this.postMessage({ type: "drain" });
		});
		cancelTimeout();
	}

	resolveDrains(): void {
		for (const resolve of this.drainResolvers.splice(0)) resolve();
	}
}
