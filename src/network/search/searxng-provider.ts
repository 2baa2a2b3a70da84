import { z } from "zod";
import { AppError } from "@/src/services/app-error";
import { parseJson } from "@/src/services/json";
import { decodeUtf8 } from "@/src/services/text-encoding";
import { parseRequestUrl, parseWebUrl } from "../address-policy";
import { sendControlRequest, sendScreenedRequest } from "../gateway";
import type { GatewayContext } from "../gateway-context";
import type { HttpRequest } from "../http-client";
import type { GatewayResponse } from "../http-exchange";
import type { SearchProvider, SearchResult } from "./search-provider";

const LIMITS = { timeoutMs: 30_000, maxResponseByteCount: 2_000_000 };

const textSchema = z.string().trim().catch("");

const resultSchema = z
	.object({
		url: z.string().refine((url) => parseWebUrl(url) !== undefined),
		title: textSchema,
		content: textSchema,
		publishedDate: textSchema,
	})
	.transform(
		({ url, title, content, publishedDate }): SearchResult => ({
			url,
			title: title || new URL(url).host,
			snippet: content,
			publicationDate: /^\d{4}-\d\d-\d\d/.exec(publishedDate)?.[0] ?? "",
		}),
	);

const responseSchema = z.object({
	// Some engines return rows without a web address, which must not discard the others.
	results: z
		.array(z.unknown())
		.transform((rows) => rows.flatMap((row) => resultSchema.safeParse(row).data ?? [])),
	unresponsive_engines: z.array(z.unknown()).default([]),
});

export function createSearxngProvider(context: GatewayContext, serviceUrl: string): SearchProvider {
	function buildRequest(query: string): HttpRequest {
		return {
			// A POST keeps the query out of access logs.
			method: "POST",
			url: `${serviceUrl}/search`,
			headers: { Accept: "application/json", "Content-Type": "application/x-www-form-urlencoded" },
			body: new URLSearchParams({ q: query, format: "json" }).toString(),
		};
	}

	return {
		searchWeb: (query, signal) =>
			sendScreenedRequest(context, query, {
				...LIMITS,
				channel: "search",
				signal,
				buildRequest,
				describeResponse,
			}).then(readResults),
		testConnection: async () => {
			readResults(await sendControlRequest(context, buildRequest("test"), LIMITS));
		},
	};
}

/** Accepts a host, a base URL or the URL of a results page. Throws as `parseRequestUrl` does. */
export function parseServiceUrl(address: string): string {
	const url = parseRequestUrl(address.includes("://") ? address : `https://${address.trim()}`);
	return url.origin + url.pathname.replace(/(?:\/search)?\/*$/, "");
}

function describeResponse(bodyText: string): string | undefined {
	const titles = parseJson(responseSchema, bodyText)?.results.map(({ title }) => title);
	if (!titles) return undefined;
	if (titles.length === 0) return "No results";
	return `${titles.length} ${titles.length === 1 ? "result" : "results"}: ${titles.join("; ")}`;
}

function readResults({ status, body }: GatewayResponse): SearchResult[] {
	const message = `search service returned status ${status}`;
	if (status === 403) throw new AppError("searchFormatForbidden", message);
	if (status === 429) throw new AppError("searchRateLimited", message);
	if (status >= 400) throw new AppError("searchServiceFailed", message, { status });
	if (status >= 300) throw new AppError("searchRedirected", message);
	const response = parseJson(responseSchema, decodeUtf8(body));
	if (!response) throw new AppError("searchResponseInvalid", "body is not a SearXNG JSON response");
	if (response.results.length === 0 && response.unresponsive_engines.length > 0) {
		throw new AppError("searchEnginesUnresponsive", "no results and unresponsive_engines is set");
	}
	return response.results;
}
