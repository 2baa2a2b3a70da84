export interface HttpRequestInit {
	method: string;
	headers: Record<string, string>;
	body?: string;
	signal?: AbortSignal;
	credentials: "omit";
	redirect: "manual";
}

export interface HttpResponse {
	readonly status: number;
	readonly statusText: string;
	readonly headers: Headers;
	readonly body: ReadableStream<Uint8Array> | null;
}

/** A streaming `fetch`. Only the gateway in `src/network/` may call it. */
export type HttpTransport = (url: string, init: HttpRequestInit) => Promise<HttpResponse>;
