// Importing this package throws on Android, so only this platform-specific file may do it.
import { AppleFoundationModels } from "@react-native-ai/apple";
import { AppState } from "react-native";
import { estimateTokenCount } from "@/src/ai/local/token-estimate";
import { AppError, throwIfAborted } from "@/src/services/app-error";
import type { SystemModel, SystemModelInfo } from "@/src/services/local-model";
import type { GenerationRequest } from "@/src/services/model-route";
import { createChatMessages, SAMPLING } from "./chat-request";
import { createSnapshotListener } from "./text-snapshots";

const MODEL_INFO: SystemModelInfo = { name: "Apple Intelligence", contextTokenCount: 4_096 };

const SENTENCE_END_PATTERN = /[.!?…。！？؟।]["'”’»)\]」*_]*$/;

export function createSystemModel(): SystemModel {
	return {
		getInfo: () => (AppleFoundationModels.isAvailable() ? MODEL_INFO : undefined),
		// The user turns the model on or off in the Settings app.
		subscribeToInfo: (listener) => {
			const subscription = AppState.addEventListener("change", listener);
			return () => subscription.remove();
		},
		generateText: async (request) => {
			throwIfAborted(request.signal);
			const text = await streamReply(request);
			return { text, isTruncated: isReplyTruncated(text, request.maxOutputTokenCount) };
		},
	};
}

function streamReply(request: GenerationRequest): Promise<string> {
	const emitSnapshot = createSnapshotListener(request.onTextDelta);
	let streamId: string | undefined;
	let text = "";

	return new Promise((resolve, reject) => {
		const subscriptions = [
			AppleFoundationModels.onStreamUpdate((event) => {
				if (event.streamId !== streamId) return;
				text = event.content;
				emitSnapshot(text);
			}),
			AppleFoundationModels.onStreamComplete((event) => {
				if (event.streamId === streamId) settleReply();
			}),
			// The error is a localized description without a code, such as a guardrail refusal.
			AppleFoundationModels.onStreamError((event) => {
				if (event.streamId !== streamId) return;
				settleReply(new AppError("modelFailed", "stream failed", { providerMessage: event.error }));
			}),
		];

		function settleReply(error?: AppError): void {
			for (const subscription of subscriptions) subscription.remove();
			request.signal.removeEventListener("abort", cancelStream);
			if (error) reject(error);
			else resolve(text);
		}

		// A cancelled stream emits no completion event.
		function cancelStream(): void {
			settleReply(new AppError("aborted", "signal was aborted"));
			if (streamId) AppleFoundationModels.cancelStream(streamId);
		}

		request.signal.addEventListener("abort", cancelStream);
		try {
			streamId = AppleFoundationModels.generateStream(createChatMessages(request), {
				...SAMPLING,
				maxTokens: request.maxOutputTokenCount,
			});
		} catch {
			settleReply(new AppError("modelFailed", "generateStream threw"));
		}
	});
}

/** The framework gives no stop reason, so a long reply that ends mid-sentence counts as truncated. */
function isReplyTruncated(text: string, maxOutputTokenCount: number): boolean {
	return (
		estimateTokenCount(text) >= maxOutputTokenCount && !SENTENCE_END_PATTERN.test(text.trimEnd())
	);
}
