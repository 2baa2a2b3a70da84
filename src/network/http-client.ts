import axios from "axios";
import type { HttpRequestInit, HttpResponse, HttpTransport } from "@/src/services/http";

export interface HttpRequest {
	readonly method: "GET" | "POST";
	readonly url: string;
	readonly headers?: Record<string, string>;
	readonly body?: string;
	/** A key that `headers` carries. It is removed from a logged response that repeats it. */
	readonly secret?: string;
}

interface AdapterInit extends Pick<HttpRequestInit, "method" | "headers" | "body"> {
	readonly transport: HttpTransport;
	/** axios detaches its own signal when the headers arrive, so it could not abort the body. */
	readonly callerSignal: AbortSignal;
}

async function fetchWithTransport(
	url: string,
	{ transport, callerSignal, method, headers, body }: AdapterInit,
): Promise<Omit<HttpResponse, "body"> & { stream(): HttpResponse }> {
	const response = await transport(url, {
		method,
		headers: { ...headers },
		body,
		signal: callerSignal,
		credentials: "omit",
		redirect: "manual",
	});
	const { status, statusText } = response;
	return { status, statusText, headers: response.headers, stream: () => response };
}

/**
 * React Native's `Request` and `Response` have no streams. Given `null` for both, which its types
 * omit, axios calls `fetch(url, init)` and takes its data from the result's `stream()`.
 */
const env: object = { fetch: fetchWithTransport, Request: null, Response: null };

const client = axios.create({
	adapter: "fetch",
	env,
	headers: { "Cache-Control": "no-store" },
	responseType: "stream",
	// The default transform trims or quotes a string body.
	transformRequest: [],
	validateStatus: null,
});

/** Resolves when the headers arrive. Its rejection holds the request, so it must not be kept. */
export async function openResponse(
	transport: HttpTransport,
	{ method, url, headers, body }: HttpRequest,
	signal: AbortSignal,
): Promise<HttpResponse> {
	const fetchOptions = { transport, callerSignal: signal };
	const { data } = await client.request<HttpResponse>({
		method,
		url,
		headers,
		data: body,
		fetchOptions,
	});
	return data;
}
