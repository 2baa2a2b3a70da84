import { createByteSource } from "@/src/converter/conversion";
import type { PageLayout } from "@/src/services/pdf-printer";
import { decodeUtf8 } from "@/src/services/text-encoding";
import type { UnlockedVault } from "@/src/session/unlocked-vault";

export const PLAIN_FORMAT_NAMES = ["word", "pdf", "markdown"] as const;
export type PlainFormatName = (typeof PLAIN_FORMAT_NAMES)[number];

interface EncodeRequest {
	/** The body as UTF-8 JSON. */
	readonly bytes: Uint8Array;
	readonly layout: PageLayout;
	readonly signal: AbortSignal;
}

/** A format that is not encrypted. */
interface PlainFormat {
	readonly label: string;
	readonly extension: string;
	readonly mimeType: string;
	encodeBody(vault: UnlockedVault, request: EncodeRequest): Promise<Uint8Array>;
}

async function convertBytes(
	{ converter }: UnlockedVault,
	pageName: string,
	args: unknown,
	{ bytes, signal }: Pick<EncodeRequest, "bytes" | "signal">,
): Promise<Uint8Array> {
	const input = createByteSource(bytes);
	const { outputBytes } = await converter.runConversion({ pageName, args, input, signal });
	return outputBytes;
}

async function encodePdf(vault: UnlockedVault, request: EncodeRequest): Promise<Uint8Array> {
	const { layout, signal } = request;
	const html = decodeUtf8(await convertBytes(vault, "text-export", "printHtml", request));
	const bytes = await vault.services.pdfPrinter.printHtml(html, layout);
	return convertBytes(vault, "pdf-export", layout, { bytes, signal });
}

export const PLAIN_FORMATS: Record<PlainFormatName, PlainFormat> = {
	word: {
		label: "Word",
		extension: "docx",
		mimeType: "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
		encodeBody: (vault, request) => convertBytes(vault, "docx-export", request.layout, request),
	},
	pdf: { label: "PDF", extension: "pdf", mimeType: "application/pdf", encodeBody: encodePdf },
	markdown: {
		label: "Markdown",
		extension: "md",
		mimeType: "text/markdown",
		encodeBody: (vault, request) => convertBytes(vault, "text-export", "markdown", request),
	},
};
