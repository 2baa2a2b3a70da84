import ipaddr from "ipaddr.js";
import { AppError } from "@/src/services/app-error";

const PRIVATE_RANGES = ["loopback", "private", "uniqueLocal"];

/** `hostname` is that of a parsed `URL`. A `.local` name resolves only on the local network. */
function isPrivateHostname(hostname: string): boolean {
	const address = hostname.replace(/^\[|\]$/g, "");
	if (ipaddr.isValid(address)) return PRIVATE_RANGES.includes(ipaddr.process(address).range());
	return hostname === "localhost" || hostname.endsWith(".local");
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
