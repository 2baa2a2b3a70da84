import { createByteSource } from "@/src/converter/conversion";
import { type Body, serializeBody } from "@/src/documents/body";
import { writeMarkdown } from "@/src/documents/formats/markdown-writer";
import { writePrintHtml } from "@/src/documents/formats/print-html";
import type { PageLayout } from "@/src/services/pdf-printer";
import { encodeUtf8 } from "@/src/services/text-encoding";
import type { UnlockedVault } from "@/src/session/unlocked-vault";

export const PLAIN_FORMAT_NAMES = ["word", "pdf", "markdown"] as const;
export type PlainFormatName = (typeof PLAIN_FORMAT_NAMES)[number];

interface EncodeRequest {
	readonly body: Body;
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

async function encodeDocx(
	{ converter }: UnlockedVault,
	{ body, layout, signal }: EncodeRequest,
): Promise<Uint8Array> {
	const args = { body: serializeBody(body), layout };
	const { outputBytes } = await converter.runConversion({ pageName: "docx-export", args, signal });
	return outputBytes;
}

async function encodePdf(
	{ converter, services }: UnlockedVault,
	{ body, layout, signal }: EncodeRequest,
): Promise<Uint8Array> {
	const bytes = await services.pdfPrinter.printHtml(writePrintHtml(body), layout);
	const { outputBytes } = await converter.runConversion({
		pageName: "pdf-export",
		args: layout,
		input: createByteSource(bytes),
		signal,
	});
	return outputBytes;
}

export const PLAIN_FORMATS: Record<PlainFormatName, PlainFormat> = {
	word: {
		label: "Word",
		extension: "docx",
		mimeType: "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
		encodeBody: encodeDocx,
	},
	pdf: { label: "PDF", extension: "pdf", mimeType: "application/pdf", encodeBody: encodePdf },
	markdown: {
		label: "Markdown",
		extension: "md",
		mimeType: "text/markdown",
		encodeBody: async (_vault, { body }) => encodeUtf8(writeMarkdown(body)),
	},
};
