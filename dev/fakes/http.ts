import type { HttpTransport } from "@/src/services/http";
import type { Conditions } from "./conditions";
import { createSamplePageResponse } from "./http-sample-pages";
import { createSampleSearchResponse, SAMPLE_SEARCH_SERVICE_URL } from "./http-search-service";

const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

/** Reaches the in-process sample sites and servers on this computer, and no other host. */
export function createFakeHttpTransport(conditions: Conditions): HttpTransport {
	return async (url, init) => {
		if (!conditions.isActive("offline")) {
			if (url === `${SAMPLE_SEARCH_SERVICE_URL}/search`)
				return createSampleSearchResponse(init.body);
			if (init.method === "GET" && /(?:^|\.)example\.org$/.test(new URL(url).hostname))
				return createSamplePageResponse(new URL(url));
			if (LOOPBACK_HOSTNAMES.includes(new URL(url).hostname)) return fetch(url, init);
		}
		throw new TypeError("Network request failed");
	};
}
