/** Converts a socket's events into the receiving half of a `MessageSocket`. */
export class MessageQueue {
	private readonly controller = new AbortController();
	readonly closeSignal = this.controller.signal;
	private readonly messages: Uint8Array[] = [];
	private resumeReader?: () => void;

	addMessage(message: Uint8Array): void {
		if (this.closeSignal.aborted) return;
		this.messages.push(message);
		this.resumeReader?.();
	}

	async takeMessage(): Promise<Uint8Array | undefined> {
		if (this.messages.length === 0 && !this.closeSignal.aborted) {
			await new Promise<void>((resolve) => {
				this.resumeReader = resolve;
			});
		}
		return this.messages.shift();
	}

	closeQueue(): void {
		this.controller.abort();
		this.resumeReader?.();
	}
}
