import { fetch } from "expo/fetch";
import type { HttpRequestInit, HttpResponse } from "@/src/services/http";

export function sendHttpRequest(url: string, init: HttpRequestInit): Promise<HttpResponse> {
	// expo/fetch ignores the `cache` option, and Android has a disk cache.
	const headers = new Headers(init.headers);
	headers.set("Cache-Control", "no-store");
	return fetch(url, { ...init, headers });
}
