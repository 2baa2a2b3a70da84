import type { HttpTransport } from "@/src/services/http";
import type { Conditions } from "./conditions";

const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

/** Reaches servers on this computer only. Any other host is unreachable. */
export function createFakeHttpTransport(conditions: Conditions): HttpTransport {
	return async (url, init) => {
		const isReachable =
			!conditions.isActive("offline") && LOOPBACK_HOSTNAMES.includes(new URL(url).hostname);
		if (!isReachable) throw new TypeError("Network request failed");
		return fetch(url, init);
	};
}
