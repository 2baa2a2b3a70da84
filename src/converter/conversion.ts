// Without a JIT, this is three to five times as fast as @scure/base.
import { fromByteArray, toByteArray } from "base64-js";
import { v4 as createId } from "uuid";
import { AppError } from "@/src/services/app-error";
import { concatBytes } from "@/src/services/bytes";
import type { CancelTimer } from "@/src/services/clock";
import type { Services } from "@/src/services/services";
import {
	CHUNK_BYTE_COUNT,
	type HostMessage,
	type PageMessage,
	type PageRequest,
	pageMessageSchema,
} from "./protocol";

const STALL_TIMEOUT_MS = 120_000;

export interface ByteSource {
	readonly byteCount: number;
	readRange(offset: number, byteCount: number): Promise<Uint8Array>;
}

export function createByteSource(bytes: Uint8Array): ByteSource {
	return {
		byteCount: bytes.length,
		readRange: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
	};
}

export interface ConversionRequest {
	/** The name of a directory in `webviews/converter/`. */
	readonly pageName: string;
	/** A JSON value. */
	readonly args?: unknown;
	readonly input?: ByteSource;
	readonly signal?: AbortSignal;
	/** Receives progress or a partial result. The page waits until it resolves. */
	onEvent?(event: unknown): void | Promise<void>;
}

export interface ConversionOutcome {
	/** The page has handled an untrusted file, so the caller validates this with `parsePageData`. */
	readonly result: unknown;
	readonly outputBytes: Uint8Array;
}

/** Replaces a parser's error, which may quote the file's text, with `converterStopped`. */
export function parsePageData<Value>(parseData: () => Value): Value {
	try {
		return parseData();
	} catch {
		throw new AppError("converterStopped", "the page sent malformed data");
	}
}

/** The app's end of one run of one converter page. */
export class Conversion {
	readonly id = createId();
	/** Rejects with the page's failure, `aborted` or `converterStopped`. */
	readonly outcome: Promise<ConversionOutcome>;
	private readonly outputChunks: Uint8Array[] = [];
	private resolveOutcome?: (outcome: ConversionOutcome) => void;
	private rejectOutcome?: (error: unknown) => void;
	private cancelStallTimer?: CancelTimer;
	private state: "loading" | "running" | "ended" = "loading";

	constructor(
		private readonly services: Pick<Services, "clock" | "isAppActive">,
		readonly request: ConversionRequest,
	) {
		const abortConversion = (): void =>
			this.failConversion(new AppError("aborted", "signal was aborted"));
		request.signal?.addEventListener("abort", abortConversion);
		const unsubscribe = services.isAppActive.subscribe(() => this.restartStallTimer());
		this.restartStallTimer();

		this.outcome = new Promise<ConversionOutcome>((resolve, reject) => {
			this.resolveOutcome = resolve;
			this.rejectOutcome = reject;
		}).finally(() => {
			this.state = "ended";
			this.cancelStallTimer?.();
			unsubscribe();
			request.signal?.removeEventListener("abort", abortConversion);
		});
	}

	/** Handles one message from the page and passes any response to `postMessage`. Never rejects. */
	async receiveMessage(json: string, postMessage: (json: string) => void): Promise<void> {
		if (this.state === "ended") return;
		this.restartStallTimer();
		try {
			const message = parsePageData(() => pageMessageSchema.parse(JSON.parse(json)));
			const response = await this.handleMessage(message);
			if (response) postMessage(JSON.stringify(response));
		} catch (error) {
			this.failConversion(error);
		}
	}

	failConversion(error: unknown): void {
		this.rejectOutcome?.(error);
	}

	private async handleMessage(message: PageMessage): Promise<HostMessage | undefined> {
		const { args, input, pageName } = this.request;
		switch (message.type) {
			case "ready":
				// A page is loaded again only after its process has terminated.
				if (this.state === "running")
					throw new AppError("converterStopped", `page ${pageName} terminated`);
				this.state = "running";
				return {
					type: "start",
					args,
					inputByteCount: input?.byteCount ?? 0,
					chunkByteCount: CHUNK_BYTE_COUNT,
				};
			case "succeeded":
				this.resolveOutcome?.({
					result: message.result,
					outputBytes: concatBytes(this.outputChunks),
				});
				return undefined;
			case "failed":
				throw new AppError(message.failure.code, `page ${pageName} failed`, message.failure.params);
			default:
				return { type: "reply", base64: await this.handleRequest(message) };
		}
	}

	private async handleRequest(request: PageRequest): Promise<string> {
		const { input, onEvent } = this.request;
		if (request.type === "readInput" && input)
			return fromByteArray(await input.readRange(request.offset, request.byteCount));
		if (request.type === "writeOutput")
			this.outputChunks.push(parsePageData(() => toByteArray(request.base64)));
		if (request.type === "emitEvent") await onEvent?.(request.event);
		return "";
	}

	/** The system suspends a WebView in the background, so only foreground time counts. */
	private restartStallTimer(): void {
		this.cancelStallTimer?.();
		if (!this.services.isAppActive.getValue()) return;
		this.cancelStallTimer = this.services.clock.startTimer(() => {
			this.failConversion(
				new AppError(
					"converterStopped",
					`page ${this.request.pageName} sent nothing for ${STALL_TIMEOUT_MS} ms`,
				),
			);
		}, STALL_TIMEOUT_MS);
	}
}
