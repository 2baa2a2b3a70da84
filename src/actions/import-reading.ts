import { z } from "zod";
import { parsePageData } from "@/src/converter/conversion";
import type { Converter } from "@/src/converter/converter";
import type { Body } from "@/src/documents/body";
import {
	countWordsInSlices,
	parseBodyInSlices,
	serializeBodyInSlices,
} from "@/src/documents/body-slicing";
import { ARCHIVE_EXTENSION, hasArchiveSignature } from "@/src/documents/formats/archive";
import {
	type ArchiveContent,
	parseArchiveContent,
	serializeArchiveContent,
} from "@/src/documents/formats/archive-content";
import {
	CONVERSION_KINDS,
	type NoticeCounts,
	OMISSION_KINDS,
} from "@/src/documents/formats/import-notices";
import { AppError, hasErrorCode } from "@/src/services/app-error";
import { MEGABYTE } from "@/src/services/byte-count";
import type { ReadableFile } from "@/src/services/readable-file";
import { decodeUtf8 } from "@/src/services/text-encoding";
import { createTimeSlicer, type YieldIfDue } from "@/src/services/time-slicing";
import { decryptResult, type EncryptedResult, encryptResult } from "@/src/session/encrypted-result";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { cacheBodyJson } from "@/src/stores/content-json";
import { bodyJsonSchema } from "@/src/stores/schemas/document";
import { countSchema } from "@/src/stores/schemas/fields";

const MAX_DOCUMENT_BYTE_COUNT = 50 * MEGABYTE;
const SIGNATURE_BYTE_COUNT = 16;
const EXTENSION_PATTERN = /\.(do[ct][xm]?|md|markdown|mdown|mkd|te?xt)$/i;

const noticeCountsSchema = z.partialRecord(
	z.enum([...OMISSION_KINDS, ...CONVERSION_KINDS]),
	countSchema,
);

/** A file that has been read but not stored. */
export interface ImportDraft {
	readonly content: ArchiveContent;
	readonly noticeCounts: NoticeCounts;
}

export async function isArchiveFile({ name, readRange }: ReadableFile): Promise<boolean> {
	if (name.toLowerCase().endsWith(`.${ARCHIVE_EXTENSION}`)) return true;
	return hasArchiveSignature(await readRange(0, SIGNATURE_BYTE_COUNT));
}

export function assertFileSize({ byteCount }: ReadableFile, maxByteCount: number): void {
	if (byteCount === 0) throw new AppError("importEmpty", "byteCount is 0");
	if (byteCount > maxByteCount)
		throw new AppError("importTooLarge", `byteCount ${byteCount} exceeds ${maxByteCount}`);
}

/** Converts a Word, Markdown or plain text file. */
export async function readDocumentFile(
	converter: Converter,
	file: ReadableFile,
	signal?: AbortSignal,
	yieldIfDue?: YieldIfDue,
): Promise<ImportDraft> {
	assertFileSize(file, MAX_DOCUMENT_BYTE_COUNT);
	const { result, outputBytes } = await converter.runConversion({
		pageName: "document-import",
		args: { fileName: file.name },
		input: file,
		signal,
	});
	const body = await parseOutputBody(outputBytes, yieldIfDue);
	const title = file.name.replace(EXTENSION_PATTERN, "");
	const noticeCounts = parsePageData(() => noticeCountsSchema.parse(result));
	return createDraft({ kind: "document", title, body }, noticeCounts, yieldIfDue);
}

/** Fills a body's caches in time slices, so that counting its words and storing it do not block. */
export async function createDraft(
	content: ArchiveContent,
	noticeCounts: NoticeCounts,
	yieldIfDue?: YieldIfDue,
): Promise<ImportDraft> {
	if (content.kind === "document") {
		await countWordsInSlices(content.body, yieldIfDue);
		await cacheBodyJson(await serializeBodyInSlices(content.body, yieldIfDue), yieldIfDue);
	}
	return { content, noticeCounts };
}

export async function encryptDraft(
	vault: UnlockedVault,
	draft: ImportDraft,
): Promise<EncryptedResult> {
	const bytes = await serializeArchiveContent(draft.content);
	return encryptResult(vault, { metadata: draft.noticeCounts, bytes });
}

export async function decryptDraft(
	vault: UnlockedVault,
	encryptedDraft: EncryptedResult,
): Promise<ImportDraft> {
	const { metadata, bytes } = await decryptResult(vault, encryptedDraft, noticeCountsSchema);
	const yieldIfDue = createTimeSlicer(vault.services.clock);
	return createDraft(await parseArchiveContent(bytes, yieldIfDue), metadata, yieldIfDue);
}

async function parseOutputBody(bytes: Uint8Array, yieldIfDue?: YieldIfDue): Promise<Body> {
	const text = decodeUtf8(bytes);
	await yieldIfDue?.();
	const json = parsePageData(() => bodyJsonSchema.parse(JSON.parse(text)));
	return parseBodyInSlices(json, yieldIfDue).catch((error) => {
		if (hasErrorCode(error, "aborted")) throw error;
		throw new AppError("converterStopped", "the page's output does not match the rich-text schema");
	});
}
