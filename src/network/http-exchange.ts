import { subscribeToAbort } from "@/src/services/abort-signal";
import { AppError } from "@/src/services/app-error";
import { MEGABYTE } from "@/src/services/byte-count";
import { concatBytes } from "@/src/services/bytes";
import type { GatewayContext } from "./gateway-context";
import { type HttpRequest, openResponse } from "./http-client";

interface ResponseHead {
	readonly status: number;
	readonly headers: Headers;
}

export interface GatewayResponse extends ResponseHead {
	readonly body: Uint8Array;
}

export interface ExchangeOptions {
	readonly signal?: AbortSignal;
	/** The limit for the request and the whole response together. */
	readonly timeoutMs: number;
	readonly maxResponseByteCount: number;
	/** Receives each part of the body as it arrives. It can throw an `AppError` to end the request. */
	onChunk?(chunk: Uint8Array, head: ResponseHead): void;
}

/** After an error, `response` holds what had arrived, if anything had. */
type Exchange =
	| { readonly response: GatewayResponse; readonly error?: undefined }
	| { readonly response?: GatewayResponse; readonly error: AppError };

/** Sends `request` and reads its response within the limits. It never rejects. */
export async function runExchange(
	{ clock, httpTransport, isOnline }: GatewayContext["services"],
	request: HttpRequest,
	{ signal, timeoutMs, maxResponseByteCount, onChunk }: ExchangeOptions,
): Promise<Exchange> {
	const controller = new AbortController();
	const abortRequest = (): void => controller.abort();
	const cancelTimeout = clock.startTimer(abortRequest, timeoutMs);
	const unsubscribe = subscribeToAbort(signal, abortRequest);

	function convertError(error: unknown, hasHead: boolean): AppError {
		if (error instanceof AppError) return error;
		if (signal?.aborted) return new AppError("aborted", "signal was aborted");
		if (controller.signal.aborted) return createTimeoutError(timeoutMs);
		if (!isOnline.getValue()) return new AppError("offline", "the device went offline");
		return new AppError(hasHead ? "connectionLost" : "hostUnreachable", "the transport failed");
	}

	const chunks: Uint8Array[] = [];
	let head: ResponseHead | undefined;
	try {
		const { status, headers, body } = await openResponse(httpTransport, request, controller.signal);
		head = { status, headers };
		const reader = body?.getReader();
		let remainingByteCount = maxResponseByteCount;
		for (let part = await reader?.read(); part?.value; part = await reader?.read()) {
			chunks.push(part.value.subarray(0, remainingByteCount));
			remainingByteCount -= part.value.length;
			if (remainingByteCount < 0) throw createSizeError(maxResponseByteCount);
			onChunk?.(part.value, head);
		}
		return { response: { ...head, body: concatBytes(chunks) } };
	} catch (error) {
		const appError = convertError(error, head !== undefined);
		abortRequest();
		return { response: head && { ...head, body: concatBytes(chunks) }, error: appError };
	} finally {
		cancelTimeout();
		unsubscribe();
	}
}

function createTimeoutError(timeoutMs: number): AppError {
	return new AppError("requestTimedOut", `request exceeded timeoutMs ${timeoutMs}`, {
		timeoutSeconds: timeoutMs / 1_000,
	});
}

function createSizeError(maxByteCount: number): AppError {
	return new AppError("responseTooLarge", `body exceeded maxResponseByteCount ${maxByteCount}`, {
		maxMegabytes: maxByteCount / MEGABYTE,
	});
}
