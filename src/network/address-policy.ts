import ipaddr from "ipaddr.js";
import { AppError } from "@/src/services/app-error";

const PRIVATE_RANGES = ["loopback", "private", "uniqueLocal"];
/** Matches a name that has one label, or a suffix that only a local network resolves. */
const LOCAL_NAME_PATTERN =
	/(?:^[^.]*|\.(?:local|localhost|localdomain|internal|intranet|lan|corp|home|home\.arpa))\.*$/;

/** `hostname` is that of a parsed `URL`. Returns `undefined` unless it is an IP address. */
function getAddressRange(hostname: string): string | undefined {
	const address = hostname.replace(/^\[|\]$/g, "");
	return ipaddr.isValid(address) ? ipaddr.process(address).range() : undefined;
}

/** A `.local` name resolves only on the local network. */
export function isPrivateHostname(hostname: string): boolean {
	const range = getAddressRange(hostname);
	if (range) return PRIVATE_RANGES.includes(range);
	return hostname === "localhost" || hostname.endsWith(".local");
}

/** A link-local or reserved address is neither private nor public. */
export function isPublicHostname(hostname: string): boolean {
	const range = getAddressRange(hostname);
	return range ? range === "unicast" : !LOCAL_NAME_PATTERN.test(hostname);
}

/** Returns `undefined` unless `address` is an HTTP or HTTPS URL without credentials. */
export function parseWebUrl(address: string): URL | undefined {
	if (!URL.canParse(address)) return undefined;
	const url = new URL(address);
	const hasCredentials = url.username !== "" || url.password !== "";
	return ["http:", "https:"].includes(url.protocol) && !hasCredentials ? url : undefined;
}

/** Throws `addressInvalid` or `cleartextForbidden` unless a request may go to `address`. */
export function parseRequestUrl(address: string): URL {
	const url = parseWebUrl(address);
	if (!url) throw new AppError("addressInvalid", "address must be HTTP(S) without credentials");
	if (url.protocol === "http:" && !isPrivateHostname(url.hostname)) {
		throw new AppError("cleartextForbidden", "an http: address must be private or loopback");
	}
	return url;
}
