import type { z } from "zod";

/** Far below a hosted model's own limit, because a longer draft would exceed the stage's timeout. */
export const HOSTED_CONTEXT_TOKEN_COUNT = 16_384;
/** Reasoning counts against a hosted model's output limit, and is not part of the reply. */
export const REASONING_TOKEN_COUNT = 3_000;

interface ChatRequest {
	readonly model: string;
	readonly messages: readonly { readonly role: "user"; readonly content: string }[];
	readonly maxOutputTokenCount: number;
}

/** What one event of a stream adds to the reply. */
interface StreamUpdate {
	readonly textDelta?: string | null;
	readonly isTruncated?: boolean;
	readonly isRefused?: boolean;
	/** A stream that ends without a terminal event is incomplete. */
	readonly isTerminal?: boolean;
}

/** A provider's wire format. */
export interface ProviderApi {
	readonly name: string;
	/** Null if the user sets the address. Such a provider needs no key. */
	readonly baseUrl: string | null;
	readonly contextTokenCount: number;
	readonly headers?: Record<string, string>;
	readonly chatPath: string;
	readonly modelsPath: string;
	readonly streamFormat: "sse" | "ndjson";
	/** Parses the response of `modelsPath` into model names. */
	readonly modelListSchema: z.ZodType<string[]>;
	createChatBody(request: ChatRequest): object;
	/** Returns `undefined` for an error or a malformed event. */
	parseEvent(data: string): StreamUpdate | undefined;
}

export interface ProviderConnection {
	readonly api: ProviderApi;
	readonly baseUrl: string;
	readonly key: string | undefined;
}
