import { LOOPBACK_HOSTNAMES } from "@/dev/loopback-hostnames";
import type { HttpTransport } from "@/src/services/http";
import { PROVIDER_IDS } from "@/src/services/keychain";
import type { FakeDevice } from "./fake-device";
import { createSampleProviderResponse, SAMPLE_PROVIDER_URLS } from "./http-cloud-provider";
import { createSamplePageResponse } from "./http-sample-pages";
import { createSampleSearchResponse, SAMPLE_SEARCH_SERVICE_URL } from "./http-search-service";

const SAMPLE_HOSTNAME_PATTERN = /(?:^|\.)example\.org$/;

/** Reaches the in-process sample services and servers on this computer, and no other host. */
export function createFakeHttpTransport(device: FakeDevice): HttpTransport {
	return async (url, init) => {
		if (device.conditions.isActive("offline")) throw new TypeError("the fake device is offline");
		const parsedUrl = new URL(url);
		const providerId = PROVIDER_IDS.find((id) => SAMPLE_PROVIDER_URLS[id] === parsedUrl.origin);
		if (providerId) return createSampleProviderResponse(device, providerId, init);
		if (url === `${SAMPLE_SEARCH_SERVICE_URL}/search`) return createSampleSearchResponse(init.body);
		if (init.method === "GET" && SAMPLE_HOSTNAME_PATTERN.test(parsedUrl.hostname))
			return createSamplePageResponse(parsedUrl);
		if (LOOPBACK_HOSTNAMES.includes(parsedUrl.hostname)) return fetch(url, init);
		throw new TypeError("url is neither a sample service nor a loopback address");
	};
}
