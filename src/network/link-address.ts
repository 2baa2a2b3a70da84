import { AppError } from "@/src/services/app-error";
import type { LinkRequest } from "@/src/stores/schemas/source";
import { isPrivateHostname, parseWebUrl } from "./address-policy";
import type { CrossingTarget } from "./crossing-log";

type LinkPurpose = LinkRequest["purpose"];

const SCHEME_PATTERN = /^https?:\/\//i;
const DOMAIN_PATTERN = /^(?:[\p{L}\d-]+\.)+\p{L}{2,}(?::\d+)?(?:[/?#]|$)/u;
/** Mail and citations put a link in brackets or quotation marks, often before punctuation. */
const ENCLOSED_LINK_PATTERN = /^[<(["“'‘](.*)[>)\]"”'’][.,;]?$/;

function trimLink(text: string): string {
	return text.trim().replace(ENCLOSED_LINK_PATTERN, "$1");
}

/** Whether `text` is meant as one web address, with or without its scheme. */
export function isLinkText(text: string): boolean {
	const link = trimLink(text);
	return !/\s/.test(link) && (SCHEME_PATTERN.test(link) || DOMAIN_PATTERN.test(link));
}

/** Returns the exact address that leaves the device for `text`, or `undefined` if it is not valid. */
export function findLinkUrl(text: string, purpose: LinkPurpose): string | undefined {
	const link = trimLink(text);
	const url = parseWebUrl(DOMAIN_PATTERN.test(link) ? `https://${link}` : link);
	if (!url) return undefined;
	if (!isPrivateHostname(url.hostname)) url.protocol = "https:";
	// An HTTP request has no fragment.
	if (purpose === "capture") url.hash = "";
	return url.href;
}

/** Like `findLinkUrl`, but throws `addressInvalid`. */
export function parseLinkUrl(text: string, purpose: LinkPurpose): string {
	const url = findLinkUrl(text, purpose);
	if (!url) throw new AppError("addressInvalid", "text must be HTTP(S) without credentials");
	return url;
}

export function getLinkTarget(url: string, purpose: LinkPurpose): CrossingTarget {
	const { host } = new URL(url);
	return { channel: "fetch", destination: purpose === "open" ? `${host} in your browser` : host };
}
