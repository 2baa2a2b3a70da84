import type { OutboundText } from "@/src/screening/screened-payload";
import { AppError, type ErrorCode, hasErrorCode } from "@/src/services/app-error";
import { formatByteCount, MEGABYTE } from "@/src/services/byte-count";
import { isPublicHostname } from "./address-policy";
import { screenUnattendedText, sendScreenedRequest } from "./gateway";
import type { GatewayContext } from "./gateway-context";
import type { GatewayResponse } from "./http-exchange";
import { findLinkUrl, getLinkTarget } from "./link-address";

const MAX_BYTE_COUNT = 10 * MEGABYTE;
const MAX_REDIRECT_COUNT = 5;
/** The limit for a link and its redirects together. */
const TIMEOUT_SECONDS = 30;
const ACCEPTED_TYPES = "text/html,application/xhtml+xml,application/pdf,text/plain;q=0.9,*/*;q=0.1";
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const ERROR_CODES_BY_STATUS: Record<number, ErrorCode> = {
	401: "linkForbidden",
	402: "linkForbidden",
	403: "linkForbidden",
	404: "linkNotFound",
	410: "linkNotFound",
};

export interface DownloadedLink {
	/** The address after all redirects. */
	readonly url: string;
	/** The Content-Type header, or an empty string. */
	readonly contentType: string;
	readonly bytes: Uint8Array;
}

interface DownloadOptions {
	readonly signal: AbortSignal;
	/** Receives the address that has a protected term, before the call rejects for it. */
	onBlocked(url: string): void;
}

/** Screens and logs `link.text`, a result of `findLinkUrl`, and each address that it redirects to. */
export async function downloadLink(
	context: GatewayContext,
	link: OutboundText,
	options: DownloadOptions,
): Promise<DownloadedLink> {
	const deadline = context.services.clock.getTime() + TIMEOUT_SECONDS * 1_000;
	let outbound = link;
	for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
		const url = outbound.text;
		const { status, headers, body } = await sendRequest(context, outbound, deadline, options);
		if (status < 300) return { url, contentType: headers.get("content-type") ?? "", bytes: body };
		const location = headers.get("location");
		if (!location || !REDIRECT_STATUSES.includes(status)) {
			const code = ERROR_CODES_BY_STATUS[status] ?? "linkFailed";
			throw new AppError(code, `response has status ${status}`, { status });
		}
		outbound = { ...link, text: resolveRedirect(url, location), isEdited: false };
	}
	throw new AppError("linkRedirectLimit", `redirectCount exceeds ${MAX_REDIRECT_COUNT}`, {
		maxRedirectCount: MAX_REDIRECT_COUNT,
	});
}

/** A public name that resolves to a private address passes, and then fails the TLS name check. */
function resolveRedirect(baseUrl: string, location: string): string {
	const url =
		URL.canParse(location, baseUrl) && findLinkUrl(new URL(location, baseUrl).href, "capture");
	if (!url) throw new AppError("linkRedirectInvalid", "location must be HTTP(S)");
	const { hostname } = new URL(url);
	const baseHostname = new URL(baseUrl).hostname;
	// A phone's `URL` omits the IDNA mapping, by which the system turns "１２７.０.０.１" into loopback.
	if (hostname !== baseHostname && /[^ -~]/.test(hostname))
		throw new AppError("linkRedirectInvalid", "hostname of location must be ASCII");
	if (isPublicHostname(baseHostname) && !isPublicHostname(hostname)) {
		throw new AppError("linkRedirectPrivate", "location of a public host must be public");
	}
	return url;
}

async function sendRequest(
	context: GatewayContext,
	outbound: OutboundText,
	deadline: number,
	{ signal, onBlocked }: DownloadOptions,
): Promise<GatewayResponse> {
	let byteCount = 0;
	try {
		const target = getLinkTarget(outbound.text, "capture");
		const payload = await screenUnattendedText(context, outbound, target);
		return await sendScreenedRequest(context, payload, {
			channel: "fetch",
			signal,
			timeoutMs: Math.max(0, deadline - context.services.clock.getTime()),
			maxResponseByteCount: MAX_BYTE_COUNT,
			buildRequest: (url) => ({ method: "GET", url, headers: { Accept: ACCEPTED_TYPES } }),
			onChunk: (chunk) => {
				byteCount += chunk.length;
			},
			describeResponse: (bodyText) => describeBody(bodyText, byteCount),
		});
	} catch (error) {
		if (hasErrorCode(error, "protectedTermFound")) onBlocked(outbound.text);
		throw convertError(error);
	}
}

function describeBody(bodyText: string, byteCount: number): string | undefined {
	if (bodyText.startsWith("%PDF-")) return `PDF, ${formatByteCount(byteCount)}`;
	return /^\s*</.test(bodyText) ? `Web page, ${formatByteCount(byteCount)}` : undefined;
}

/** The gateway's errors describe one request to a service. */
function convertError(error: unknown): unknown {
	if (!(error instanceof AppError)) return error;
	const { code, message } = error;
	switch (code) {
		case "hostUnreachable":
			return new AppError("linkUnreachable", message);
		case "responseTooLarge":
			return new AppError("linkTooLarge", message, { maxByteCount: MAX_BYTE_COUNT });
		case "requestTimedOut":
			return new AppError(code, message, { timeoutSeconds: TIMEOUT_SECONDS });
		default:
			return error;
	}
}
