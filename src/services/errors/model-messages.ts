import type { MessageTable } from "./message-table";

export const MODEL_MESSAGES = {
	modelFailed: ({ providerMessage }) =>
		providerMessage ? `The model stopped: ${providerMessage}` : "The model stopped unexpectedly.",
} satisfies MessageTable;
