import { AppError, type Failure, getFailureMessage, toFailure } from "@/src/services/app-error";
import { truncateErrorParams } from "@/src/services/error-quotation";
import type { GenerationRequest, GenerationResult } from "@/src/services/model-route";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { assertSizeLimit } from "./connection";
import type { HostContext } from "./host-context";
import { type PromptRequest, type ReplyEvent, replyEventSchema, requestSchema } from "./messages";
import type { SecureChannel } from "./secure-channel";

/** A model emits nothing while it loads or serves another request, so the host sends heartbeats. */
const HEARTBEAT_INTERVAL_MS = 5_000;
const STALL_TIMEOUT_MS = 20_000;

export type ReplyOptions = Omit<GenerationRequest, "systemPrompt" | "userPrompt">;

/** Runs on the client. An abort or a failure closes the connection, which stops the model. */
export function requestReply(
	channel: SecureChannel,
	prompt: string,
	{ maxOutputTokenCount, signal, onTextDelta }: ReplyOptions,
): Promise<GenerationResult> {
	return channel.connection.runTask(signal, async () => {
		await channel.sendMessage(requestSchema, { type: "generate", prompt, maxOutputTokenCount });
		let byteCount = 0;
		while (true) {
			const event = await channel.receiveMessage(replyEventSchema, STALL_TIMEOUT_MS);
			if (event.type === "done") return { text: event.text, isTruncated: event.isTruncated };
			if (event.type === "failed") throw createHostError(event.failure, prompt);
			if (event.type === "delta") {
				byteCount += encodeUtf8(event.text).length;
				assertSizeLimit(byteCount);
				onTextDelta(event.text);
			}
		}
	});
}

/** The sentence is this app's own, so only the host's `params` can quote `prompt`. */
function createHostError({ code, params }: Failure, prompt: string): AppError {
	return new AppError("nearbyRequestFailed", `the host's model failed with code ${code}`, {
		hostMessage: getFailureMessage({ code, params: truncateErrorParams(params, prompt) }),
	});
}

/** Runs on the host. It reports a failure of the model to the client, and never rejects. */
export async function sendReply(
	{ services: { clock }, model, requestCount }: HostContext,
	channel: SecureChannel,
	runId: string,
	{ prompt, maxOutputTokenCount }: PromptRequest,
): Promise<void> {
	const { connection } = channel;

	function sendEvent(event: ReplyEvent): void {
		channel.sendMessage(replyEventSchema, event).catch(sendFailure);
	}

	function sendFailure(error: unknown): void {
		channel
			.sendMessage(replyEventSchema, { type: "failed", failure: toFailure(error) })
			.catch(() => connection.close());
	}

	function sendHeartbeat(): void {
		sendEvent({ type: "heartbeat" });
		cancelHeartbeat = clock.startTimer(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
	}

	let cancelHeartbeat = clock.startTimer(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
	requestCount.setValue(requestCount.getValue() + 1);
	try {
		const result = await model.generateText(runId, {
			systemPrompt: "",
			userPrompt: prompt,
			maxOutputTokenCount,
			signal: connection.closeSignal,
			onTextDelta: (text) => sendEvent({ type: "delta", text }),
		});
		sendEvent({ type: "done", ...result });
	} catch (error) {
		sendFailure(error);
	} finally {
		cancelHeartbeat();
		requestCount.setValue(requestCount.getValue() - 1);
	}
}
