import { base64 } from "@scure/base";
import { v4 as createId } from "uuid";
import type { OutboundText } from "@/src/screening/screened-payload";
import { decodeUtf8 } from "@/src/services/text-encoding";
import { type Change, insertRecord, updateRecord, writeContent } from "@/src/stores/changes";
import type { Crossing } from "@/src/stores/schemas/crossing";
import type { NetworkChannel } from "./channel-policy";
import type { GatewayContext } from "./gateway-context";
import { redactKey } from "./key-redaction";

const MAX_PREVIEW_LENGTH = 200;

export interface CrossingTarget {
	readonly channel: NetworkChannel;
	/** A host or a display name. It never holds a path or a credential. */
	readonly destination: string;
}

interface InboundDetails {
	readonly projectId: string;
	/** A reply over a socket has no `status`. */
	readonly response: { readonly body: Uint8Array; readonly status?: number };
	readonly isPartial: boolean;
	readonly secret: string | undefined;
	describeResponse?(bodyText: string): string | undefined;
}

function createCrossing(
	{ services }: GatewayContext,
	fields: Omit<Crossing, "id" | "at">,
): Crossing {
	const preview = fields.preview.trimStart().slice(0, MAX_PREVIEW_LENGTH).replace(/\s+/g, " ");
	return { ...fields, preview, id: createId(), at: services.clock.getTime() };
}

function createInsertChanges(crossing: Crossing, payload: string, bytesBase64?: string): Change[] {
	return [
		insertRecord("crossings", crossing),
		writeContent("crossings", crossing.id, { payload, bytesBase64 }),
	];
}

/** `assertSendable` runs inside the commit, after every earlier write. If it throws, nothing is stored. */
export function logSentText(
	context: GatewayContext,
	{ projectId, text, isEdited }: OutboundText,
	target: Pick<Crossing, "channel" | "destination">,
	assertSendable: () => void,
): Promise<void> {
	const screenResult = isEdited ? "edited" : "clean";
	const crossing = createCrossing(context, {
		...target,
		projectId,
		direction: "out",
		screenResult,
		preview: text,
	});
	return context.store.commitChanges([
		...createInsertChanges(crossing, text),
		updateRecord("crossings", crossing.id, () => {
			assertSendable();
			return {};
		}),
	]);
}

export function logBlockedText(
	context: GatewayContext,
	{ projectId, text }: OutboundText,
	target: CrossingTarget,
): Promise<void> {
	const crossing = createCrossing(context, {
		...target,
		projectId,
		direction: "out",
		screenResult: "blocked",
		preview: text,
	});
	return context.store.commitChangesWithRetry(createInsertChanges(crossing, text));
}

/** The response has already arrived, so a failed write is retried instead of reported. */
export function logResponse(
	context: GatewayContext,
	target: CrossingTarget,
	{ projectId, response, isPartial, secret, describeResponse }: InboundDetails,
): Promise<void> {
	const bodyText = decodeUtf8(response.body);
	const payload = redactKey(bodyText, secret);
	const isBinary = payload === bodyText && bodyText.includes("\ufffd");
	const preview = [
		isPartial && "Incomplete reply",
		(response.status ?? 0) >= 300 && `Status ${response.status}`,
		describeResponse?.(payload) ?? (payload || "No content"),
	]
		.filter(Boolean)
		.join(": ");
	const crossing = createCrossing(context, {
		...target,
		projectId,
		direction: "in",
		screenResult: "clean",
		preview,
	});
	const bytesBase64 = isBinary ? base64.encode(response.body) : undefined;
	return context.store.commitChangesWithRetry(createInsertChanges(crossing, payload, bytesBase64));
}
