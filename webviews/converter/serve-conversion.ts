import { base64 } from "@scure/base";
import { Mutex } from "async-mutex";
import type { ByteSource } from "@/src/converter/conversion";
import type { HostMessage, PageMessage, PageRequest } from "@/src/converter/protocol";
import { toFailure } from "@/src/services/app-error";
import { listenToHost, postToHost } from "../bridge";

export interface ConversionContext {
	/** Reads ranges of any size. */
	readonly input: ByteSource;
	writeOutput(bytes: Uint8Array): Promise<void>;
	emitEvent(event: unknown): Promise<void>;
}

/** Returns a JSON value. It reports an expected failure by throwing an `AppError`. */
type Convert<Args> = (args: Args, context: ConversionContext) => Promise<unknown>;

interface HostChannel {
	listenToHost(onMessage: (message: HostMessage) => void): void;
	postToHost(message: PageMessage): void;
}

type StartMessage = Extract<HostMessage, { type: "start" }>;

/** Makes this page a converter. Its `main.ts` calls this once. */
export function serveConversion<Args>(
	convert: Convert<Args>,
	channel: HostChannel = { listenToHost, postToHost },
): void {
	const mutex = new Mutex();
	let resolveReply: ((base64Text: string) => void) | undefined;

	function sendRequest(request: PageRequest): Promise<string> {
		return mutex.runExclusive(
			() =>
				new Promise<string>((resolve) => {
					resolveReply = resolve;
					channel.postToHost(request);
				}),
		);
	}

	channel.listenToHost(async (message) => {
		if (message.type === "reply") return resolveReply?.(message.base64);
		try {
			const result = await convert(message.args as Args, createContext(message, sendRequest));
			channel.postToHost({ type: "succeeded", result: result ?? null });
		} catch (error) {
			channel.postToHost({ type: "failed", failure: toFailure(error) });
		}
	});
	channel.postToHost({ type: "ready" });
}

function createContext(
	{ inputByteCount, chunkByteCount }: StartMessage,
	sendRequest: (request: PageRequest) => Promise<string>,
): ConversionContext {
	async function readRange(offset: number, byteCount: number): Promise<Uint8Array> {
		const bytes = new Uint8Array(Math.min(byteCount, inputByteCount - offset));
		for (let index = 0; index < bytes.length; index += chunkByteCount) {
			const chunk = await sendRequest({
				type: "readInput",
				offset: offset + index,
				byteCount: Math.min(chunkByteCount, bytes.length - index),
			});
			bytes.set(base64.decode(chunk), index);
		}
		return bytes;
	}

	async function writeOutput(bytes: Uint8Array): Promise<void> {
		for (let index = 0; index < bytes.length; index += chunkByteCount) {
			await sendRequest({
				type: "writeOutput",
				base64: base64.encode(bytes.subarray(index, index + chunkByteCount)),
			});
		}
	}

	return {
		input: { byteCount: inputByteCount, readRange },
		writeOutput,
		emitEvent: async (event) => void (await sendRequest({ type: "emitEvent", event })),
	};
}
