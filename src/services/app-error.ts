import { AI_MESSAGES } from "./errors/ai-messages";
import { ARTICLE_MESSAGES } from "./errors/article-messages";
import { BACKUP_MESSAGES } from "./errors/backup-messages";
import { CAPTURE_MESSAGES } from "./errors/capture-messages";
import { DOCUMENT_MESSAGES } from "./errors/document-messages";
import { EXPORT_MESSAGES } from "./errors/export-messages";
import { GENERAL_MESSAGES } from "./errors/general-messages";
import { IMPORT_MESSAGES } from "./errors/import-messages";
import type { ErrorParams } from "./errors/message-table";
import { MODEL_MESSAGES } from "./errors/model-messages";
import { NEARBY_MESSAGES } from "./errors/nearby-messages";
import { NETWORK_MESSAGES } from "./errors/network-messages";
import { PDF_MESSAGES } from "./errors/pdf-messages";
import { PURCHASE_MESSAGES } from "./errors/purchase-messages";
import { RECORDING_MESSAGES } from "./errors/recording-messages";
import { SPEECH_MESSAGES } from "./errors/speech-messages";
import { SYNC_MESSAGES } from "./errors/sync-messages";
import { TEXT_TO_SPEECH_MESSAGES } from "./errors/text-to-speech-messages";
import { VAULT_MESSAGES } from "./errors/vault-messages";

const MESSAGES = {
	...GENERAL_MESSAGES,
	...VAULT_MESSAGES,
	...BACKUP_MESSAGES,
	...SYNC_MESSAGES,
	...DOCUMENT_MESSAGES,
	...EXPORT_MESSAGES,
	...TEXT_TO_SPEECH_MESSAGES,
	...AI_MESSAGES,
	...CAPTURE_MESSAGES,
	...RECORDING_MESSAGES,
	...MODEL_MESSAGES,
	...NETWORK_MESSAGES,
	...NEARBY_MESSAGES,
	...ARTICLE_MESSAGES,
	...PDF_MESSAGES,
	...PURCHASE_MESSAGES,
	...IMPORT_MESSAGES,
	...SPEECH_MESSAGES,
};

export type ErrorCode = keyof typeof MESSAGES;

/** The part of an error that a record stores and the UI displays. */
export interface Failure {
	readonly code: ErrorCode;
	readonly params: ErrorParams;
}

/**
 * An expected failure. It has no `cause`, because a library's error may hold a prompt or a key.
 * Neither `message` nor `params` may contain document text, a query or a key.
 */
export class AppError extends Error implements Failure {
	override readonly name = "AppError";

	constructor(
		readonly code: ErrorCode,
		message: string,
		readonly params: ErrorParams = {},
	) {
		super(message);
	}
}

export function isErrorCode(value: unknown): value is ErrorCode {
	return typeof value === "string" && Object.hasOwn(MESSAGES, value);
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
	return error instanceof AppError && codes.includes(error.code);
}

export function toFailure(error: unknown): Failure {
	if (error instanceof AppError) return { code: error.code, params: error.params };
	return { code: "unexpected", params: {} };
}

export function getFailureMessage({ code, params }: Failure): string {
	const message = MESSAGES[code];
	return typeof message === "string" ? message : message(params);
}

/** Returns the sentence that the UI shows for any thrown value. */
export function getErrorMessage(error: unknown): string {
	return getFailureMessage(toFailure(error));
}

/** React Native's `AbortSignal` has neither `throwIfAborted` nor `reason`. */
export function throwIfAborted(signal: AbortSignal): void {
	if (signal.aborted) throw new AppError("aborted", "signal was aborted");
}
