import {
	assertNoBlockingMatches,
	type OutboundText,
	type ScreenedPayload,
	screenOutboundText,
} from "@/src/screening/screened-payload";
import { loadScreeningRecords, loadTermIndex } from "@/src/screening/term-index-cache";
import { AppError, hasErrorCode, throwIfAborted } from "@/src/services/app-error";
import { parseRequestUrl } from "./address-policy";
import { assertChannelPermitted, type NetworkChannel } from "./channel-policy";
import { type CrossingTarget, logBlockedText, logResponse, logSentText } from "./crossing-log";
import type { GatewayContext } from "./gateway-context";
import type { HttpRequest } from "./http-client";
import { type ExchangeOptions, type GatewayResponse, runExchange } from "./http-exchange";

interface ScreenedRequestOptions extends ExchangeOptions {
	readonly channel: NetworkChannel;
	/** Encodes `screenedText`. It must add no other project text. */
	buildRequest(screenedText: string): HttpRequest;
	/** Returns the log's preview of a body, which may be partial or malformed. It must not throw. */
	describeResponse?(bodyText: string): string | undefined;
}

/**
 * Sends project text, after `commitOutboundCrossing`, and logs whatever comes back. It resolves for
 * any status, follows no redirect, and rejects only after a partial response is logged.
 */
export async function sendScreenedRequest(
	context: GatewayContext,
	payload: ScreenedPayload,
	{ channel, buildRequest, describeResponse, ...options }: ScreenedRequestOptions,
): Promise<GatewayResponse> {
	const { projectId, text } = payload.content;
	await checkChannelPolicy(context, projectId, channel);
	const request = buildRequest(text);
	const { host, href } = parseRequestUrl(request.url);
	const target = { channel, destination: host };
	assertCanConnect(context, options);
	await commitOutboundCrossing(context, payload, target);

	const { response, error } = await runExchange(
		context.services,
		{ ...request, url: href },
		options,
	);
	if (response) {
		const isPartial = error !== undefined;
		const { secret } = request;
		await logResponse(context, target, {
			projectId,
			response,
			isPartial,
			secret,
			describeResponse,
		});
	}
	if (error) throw error;
	return response;
}

/** Sends a request that holds no project text, such as a connection test. It is not logged. */
export async function sendControlRequest(
	context: Pick<GatewayContext, "services">,
	request: HttpRequest,
	options: ExchangeOptions,
): Promise<GatewayResponse> {
	const url = parseRequestUrl(request.url).href;
	assertCanConnect(context, options);
	const { response, error } = await runExchange(context.services, { ...request, url }, options);
	if (error) throw error;
	return response;
}

/**
 * Checks policy and protected terms again, and stores the outbound Crossing. The text may leave,
 * also by the clipboard or the browser, only after this resolves.
 */
export async function commitOutboundCrossing(
	context: GatewayContext,
	{ content }: ScreenedPayload,
	target: CrossingTarget,
): Promise<void> {
	const { store } = context;
	await runScreeningStep(context, content, target, async () => {
		await loadScreeningRecords(store, content.projectId);
		await logSentText(context, content, target, () => {
			assertChannelPermitted(store, content.projectId, target.channel);
			assertNoBlockingMatches(store, content);
		});
	});
}

/** Screens text that no review is showing, such as a queued request, and logs it if it is blocked. */
export function screenUnattendedText(
	context: GatewayContext,
	outbound: OutboundText,
	target: CrossingTarget,
): Promise<ScreenedPayload> {
	return runScreeningStep(context, outbound, target, async () => {
		// After an unlock no review has built the index, and `screenOutboundText` would without a pause.
		await loadTermIndex(context, outbound.projectId);
		return screenOutboundText(context.store, outbound);
	});
}

/** Rejects where `assertChannelPermitted` throws. A refusal by policy writes no Crossing. */
export async function checkChannelPolicy(
	{ store }: GatewayContext,
	projectId: string,
	channel: NetworkChannel,
): Promise<void> {
	await store.loadRecord("projects", projectId);
	assertChannelPermitted(store, projectId, channel);
}

async function runScreeningStep<Result>(
	context: GatewayContext,
	outbound: OutboundText,
	target: CrossingTarget,
	runStep: () => Promise<Result>,
): Promise<Result> {
	await checkChannelPolicy(context, outbound.projectId, target.channel);
	try {
		return await runStep();
	} catch (error) {
		if (hasErrorCode(error, "protectedTermFound", "entityUnreadable")) {
			await logBlockedText(context, outbound, target);
		}
		throw error;
	}
}

function assertCanConnect(
	{ services }: Pick<GatewayContext, "services">,
	{ signal }: ExchangeOptions,
): void {
	if (signal) throwIfAborted(signal);
	if (!services.isOnline.getValue()) throw new AppError("offline", "the device is offline");
}
