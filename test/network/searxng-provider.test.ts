import { normalizeSearchQuery } from "@/src/network/search/search-query";
import { parseServiceUrl } from "@/src/network/search/searxng-provider";
import { createSearchProject, runSearch } from "../actions/web-search-fixture";
import { startLoopbackServer } from "./loopback-server";

async function searchWithResponse(status, body) {
	const server = await startLoopbackServer((response) => response.writeHead(status).end(body));
	return runSearch(await createSearchProject(server.url), "waiver");
}

test.each([
	[403, "Forbidden", "searchFormatForbidden"],
	[429, "Too many requests", "searchRateLimited"],
	[302, "", "searchRedirected"],
	[500, "", "searchServiceFailed"],
	[200, "<html></html>", "searchResponseInvalid"],
	[
		200,
		'{"results":[],"unresponsive_engines":[["wikipedia","timeout"]]}',
		"searchEnginesUnresponsive",
	],
])("status %i with body %j fails with %s", async (status, body, code) => {
	expect(await searchWithResponse(status, body)).toMatchObject({
		state: "failed",
		error: { code },
	});
});

test.each([
	["has no address", { title: "Answer" }],
	["is not a web page", { url: "magnet:?xt=1" }],
	["repeats a page", { url: "http://www.example.org/a/?utm_source=feed#top" }],
])("a result that %s gets no note", async (_kind, result) => {
	const results = [{ url: "https://example.org/a", title: null }, result];

	expect((await searchWithResponse(200, JSON.stringify({ results }))).sourceIds).toHaveLength(1);
});

test.each([
	["!!g late delivery", "g late delivery"],
	["waiver !wp :fr ?news", "waiver wp fr news"],
	["dose <5 mg", "dose < 5 mg"],
	["one\n!two\u001f!three\u00a0\u200b!four", "one two three four"],
	["Is s 2:1 valid? Yes! ", "Is s 2:1 valid? Yes! "],
])("the query %j is shown and sent as %j", (text, expectedQuery) => {
	expect(normalizeSearchQuery(text)).toBe(expectedQuery);
});

test.each([
	[" search.example.org ", "https://search.example.org"],
	["https://example.org/searx/", "https://example.org/searx"],
	["https://example.org/search?q=old", "https://example.org"],
	["http://192.168.1.20:8888", "http://192.168.1.20:8888"],
])("the address %j is saved as %s", (address, expectedUrl) => {
	expect(parseServiceUrl(address)).toBe(expectedUrl);
});
