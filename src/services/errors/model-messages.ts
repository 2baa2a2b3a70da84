import { formatByteCount } from "../byte-count";
import type { MessageTable } from "./message-table";

function formatSize(byteCount: string | number | undefined): string {
	return formatByteCount(Number(byteCount));
}

export const MODEL_MESSAGES = {
	modelFailed: ({ providerMessage }) =>
		providerMessage ? `The model stopped: ${providerMessage}` : "The model stopped unexpectedly.",
	modelStalled: "The model stopped responding. Try again, and restart Carrel if it happens again.",
	modelUnavailable: "The model was removed, replaced or turned off before it finished.",
	modelContextFull: "This is more text than the model can read at once. Try a shorter passage.",
	modelLoadFailed:
		"This model could not be started. The file may be damaged, or of a kind that Carrel cannot run yet.",
	modelTooLarge: ({ requiredByteCount, availableByteCount }) =>
		`This model needs ${formatSize(requiredByteCount)} of memory, and this device can spare ${formatSize(availableByteCount)}. Choose a smaller model.`,
	modelMemoryLow: ({ requiredByteCount, availableByteCount }) =>
		`This model needs ${formatSize(requiredByteCount)} of memory, and ${formatSize(availableByteCount)} is free. Close other apps and try again, or use a smaller model.`,
	modelStorageLow: ({ requiredByteCount, availableByteCount }) =>
		`Importing this model needs ${formatSize(requiredByteCount)} of storage, and ${formatSize(availableByteCount)} is free. Free some space, then try again.`,
	modelNotGguf: "This is not a GGUF model file. Choose a model whose name ends in .gguf.",
	modelFormatUnsupported:
		"This file uses a version of GGUF that Carrel cannot read. Choose another copy of the model.",
	modelFileTruncated:
		"This model file is incomplete. Copy it to this device again, and let the copy finish.",
	modelFileCorrupt: "This model file is damaged. Import a fresh copy.",
	modelFileSplit: ({ partCount }) =>
		`This file is one of ${partCount} parts of a model. Choose a model that comes as a single file.`,
	modelNotChat:
		"This is not a chat model, so it cannot follow instructions. Choose one with “instruct” or “chat” in its name.",
	modelContextTooSmall:
		"This model reads too little text at once to work on a draft. Choose a more recent model.",
} satisfies MessageTable;
