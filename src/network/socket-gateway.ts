import type { ScreenedPayload } from "@/src/screening/screened-payload";
import { AppError } from "@/src/services/app-error";
import type { MessageSocket, SocketAddress } from "@/src/services/local-network";
import type { Services } from "@/src/services/services";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { isPrivateHostname } from "./address-policy";
import { type CrossingTarget, logResponse } from "./crossing-log";
import { commitOutboundCrossing } from "./gateway";
import type { GatewayContext } from "./gateway-context";

/** Throws `nearbyAddressNotPrivate` or `offline`. Project text needs `streamScreenedText` too. */
export function openPrivateSocket(
	{ isOnline, localNetwork }: Pick<Services, "isOnline" | "localNetwork">,
	address: SocketAddress,
): MessageSocket {
	if (!isPrivateHostname(address.hostname))
		throw new AppError("nearbyAddressNotPrivate", "hostname must be private or loopback");
	if (!isOnline.getValue()) throw new AppError("offline", "the device is offline");
	return localNetwork.openSocket(address);
}

/**
 * Passes project text to `sendText`, after `commitOutboundCrossing`, and logs the reply. It rejects
 * only after a partial reply is logged.
 */
export async function streamScreenedText<Reply extends { readonly text: string }>(
	context: GatewayContext,
	payload: ScreenedPayload,
	target: CrossingTarget,
	sendText: (screenedText: string, onTextDelta: (textDelta: string) => void) => Promise<Reply>,
): Promise<Reply> {
	const { projectId, text } = payload.content;

	function logReply(replyText: string, isPartial: boolean): Promise<void> {
		const response = { body: encodeUtf8(replyText) };
		return logResponse(context, target, { projectId, response, isPartial, secret: undefined });
	}

	await commitOutboundCrossing(context, payload, target);
	let partialText = "";
	const reply = await sendText(text, (textDelta) => {
		partialText += textDelta;
	}).catch(async (error: unknown) => {
		if (partialText) await logReply(partialText, true);
		throw error;
	});
	await logReply(reply.text, false);
	return reply;
}
