import { subscribeToAbort } from "@/src/services/abort-signal";
import { AppError } from "@/src/services/app-error";
import type { Clock } from "@/src/services/clock";
import { MAX_MESSAGE_BYTE_COUNT, type MessageSocket } from "@/src/services/local-network";

/** Adds timeouts, the size limit and error codes to a socket. */
export class Connection {
	private closeError?: AppError;

	constructor(
		private readonly socket: MessageSocket,
		private readonly clock: Clock,
	) {}

	get closeSignal(): AbortSignal {
		return this.socket.closeSignal;
	}

	sendFrame(frame: Uint8Array): void {
		assertSizeLimit(frame.length);
		this.socket.sendMessage(frame);
	}

	/** Rejects with `connectionLost`, `nearbyStalled`, or the error that was passed to `close`. */
	async receiveFrame(timeoutMs: number): Promise<Uint8Array> {
		const cancelTimeout = this.clock.startTimer(
			() => this.close(new AppError("nearbyStalled", `no frame within timeoutMs ${timeoutMs}`)),
			timeoutMs,
		);
		const frame = await this.socket.receiveMessage();
		cancelTimeout();
		if (this.closeError) throw this.closeError;
		if (!frame) throw new AppError("connectionLost", "the peer closed the socket");
		assertSizeLimit(frame.length);
		return frame;
	}

	/** Closes the connection if `signal` aborts before `task` settles, or if `task` rejects. */
	async runTask<Result>(
		signal: AbortSignal | undefined,
		task: () => Promise<Result>,
	): Promise<Result> {
		const unsubscribe = subscribeToAbort(signal, () =>
			this.close(new AppError("aborted", "signal was aborted")),
		);
		try {
			return await task();
		} catch (error) {
			this.close();
			throw error;
		} finally {
			unsubscribe();
		}
	}

	/** Frames that have arrived and are unread are never delivered. */
	close(error = new AppError("connectionLost", "the connection was closed")): void {
		this.closeError ??= error;
		this.socket.close();
	}
}

export function assertSizeLimit(byteCount: number): void {
	if (byteCount <= MAX_MESSAGE_BYTE_COUNT) return;
	throw new AppError(
		"nearbyMessageTooLarge",
		`byteCount must be at most ${MAX_MESSAGE_BYTE_COUNT}, received ${byteCount}`,
	);
}
