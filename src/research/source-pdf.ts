import { z } from "zod";
import type { ByteSource } from "@/src/converter/conversion";
import type { JobExecution } from "@/src/jobs/job-handler";
import { AppError, throwIfAborted } from "@/src/services/app-error";
import { createTimeSlicer } from "@/src/services/time-slicing";
import { updateRecord, writeContent } from "@/src/stores/changes";
import { createBlobWriter, openBlob } from "@/src/stores/encrypted-blob";
import type { Source } from "@/src/stores/schemas/source";
import type { ContentTypes } from "@/src/stores/tables";
import { CheckpointLog } from "./checkpoint-log";
import { assertPdfByteCount } from "./pdf-limits";
import { readPdf } from "./pdf-reader";
import type { ResearchContext } from "./research-context";
import { fillSourceDetails } from "./source-record";

const COPY_BYTE_COUNT = 256 * 1024;

const loggedPageSchema = z.object({ text: z.string(), isDamaged: z.boolean() });

/** Streams `input` into the encrypted blob of the job's source. A failure leaves no blob. */
export async function storePdf(
	{ services }: ResearchContext,
	input: ByteSource,
	{ targetId, signal, reportProgress }: JobExecution,
): Promise<Source["blobRef"]> {
	assertPdfByteCount(input.byteCount);
	const yieldIfDue = createTimeSlicer(services.clock, signal);
	// A crash can leave the blob of an earlier attempt.
	await services.files.deleteBlob(targetId);
	const writer = await createBlobWriter(services, targetId);
	try {
		for (let offset = 0; offset < input.byteCount;) {
			await yieldIfDue();
			const bytes = await input.readRange(offset, COPY_BYTE_COUNT);
			if (bytes.length === 0)
				throw new AppError("fileUnreadable", `input ends at offset ${offset}`);
			await writer.writeBytes(bytes);
			offset += bytes.length;
			reportProgress({ fraction: offset / input.byteCount });
		}
		return await writer.finishBlob();
	} catch (error) {
		await services.files.deleteBlob(targetId);
		throw error;
	}
}

/** Reads the pages after the last checkpoint, then stores and returns one segment for each page. */
export async function readPdfSource(
	context: ResearchContext,
	{ id: sourceId, blobRef, password }: Source,
	{ signal, reportProgress }: JobExecution,
): Promise<ContentTypes["sources"]> {
	const { converter, services, store } = context;
	if (!blobRef) throw new AppError("pdfCopyInterrupted", `source ${sourceId} has no blobRef`);
	const log = await CheckpointLog.openLog(
		context,
		{ sourceId, stage: "reading" },
		loggedPageSchema,
	);
	let pageCount = 0;
	await readPdf(converter, {
		input: await openBlob(services, sourceId, blobRef),
		password,
		signal,
		firstPageIndex: log.entries.length,
		onMetadata: async (metadata) => {
			pageCount = metadata.pageCount;
			reportProgress({ fraction: log.entries.length / pageCount });
			await store.commitChanges([
				updateRecord("sources", sourceId, { pageCount }),
				fillSourceDetails(sourceId, { ...metadata, publicationDate: metadata.date }),
			]);
		},
		onPage: async ({ text, kind }) => {
			await log.appendEntry({ text, isDamaged: kind === "damaged" });
			reportProgress({ fraction: log.entries.length / pageCount });
		},
	});
	throwIfAborted(signal);

	const damagedPageCount = log.entries.filter(({ isDamaged }) => isDamaged).length;
	// `readPdf` assumes that the pages before a checkpoint were intact.
	if (damagedPageCount === pageCount) throw new AppError("pdfDamaged", "every page is damaged");
	const segments = log.entries.map(({ text }, index) => ({ locator: `p. ${index + 1}`, text }));
	await store.commitChanges([
		updateRecord("sources", sourceId, { damagedPageCount }),
		writeContent("sources", sourceId, { segments }),
	]);
	return { segments };
}
