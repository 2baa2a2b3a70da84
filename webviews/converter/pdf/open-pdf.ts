import {
	GlobalWorkerOptions,
	getDocument,
	PasswordException,
	PDFDataRangeTransport,
	type PDFDocumentProxy,
	VerbosityLevel,
} from "pdfjs-dist/legacy/build/pdf.mjs";
import type { ByteSource } from "@/src/converter/conversion";
import { assertPdfByteCount, assertPdfPageCount } from "@/src/research/pdf-limits";
import { AppError } from "@/src/services/app-error";
import { decodeUtf8 } from "@/src/services/text-encoding";
import { readAsset, startEmbeddedWorker } from "./assets";

const HEADER_BYTE_COUNT = 4096;
const RANGE_BYTE_COUNT = 256 * 1024;

class InputTransport extends PDFDataRangeTransport {
	constructor(private readonly input: ByteSource) {
		super(input.byteCount, null);
	}

	override async requestDataRange(begin: number, end: number): Promise<void> {
		this.onDataRange(begin, await this.input.readRange(begin, end - begin));
	}
}

/** Supplies the CMaps, fonts and image decoders that pdf.js would otherwise request. */
class EmbeddedDataFactory {
	async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
		return readAsset(filename);
	}
}

/** Opens `input`, of which pdf.js then reads only the ranges that it needs. */
export async function openPdf(input: ByteSource, password?: string): Promise<PDFDocumentProxy> {
	assertPdfByteCount(input.byteCount);
	GlobalWorkerOptions.workerPort = await startEmbeddedWorker();
	if (!decodeUtf8(await input.readRange(0, HEADER_BYTE_COUNT)).includes("%PDF-"))
		throw new AppError("notPdf", `the first ${HEADER_BYTE_COUNT} bytes have no PDF signature`);

	const pdf = await getDocument({
		range: new InputTransport(input),
		rangeChunkSize: RANGE_BYTE_COUNT,
		disableAutoFetch: true,
		disableStream: true,
		password,
		BinaryDataFactory: EmbeddedDataFactory,
		useWorkerFetch: false,
		// Warnings can quote the file's content.
		verbosity: VerbosityLevel.ERRORS,
	}).promise.catch((error: unknown) => {
		throw toOpenError(error, password);
	});
	assertPdfPageCount(pdf.numPages);
	return pdf;
}

function toOpenError(error: unknown, password: string | undefined): AppError {
	if (!(error instanceof PasswordException))
		return new AppError("pdfDamaged", "the document structure failed to parse");
	return password
		? new AppError("pdfPasswordIncorrect", "password does not decrypt the document")
		: new AppError("pdfPasswordRequired", "the document is encrypted and password is empty");
}
