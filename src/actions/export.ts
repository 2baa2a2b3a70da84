import { ARCHIVE_EXTENSION, encodeArchive } from "@/src/documents/formats/archive";
import { createFileName } from "@/src/documents/formats/file-name";
import { PAGE_LAYOUTS, type PaperSize } from "@/src/documents/formats/page-layouts";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { PLAIN_FORMATS, type PlainFormatName } from "./export-formats";
import { type ExportItem, getExportBody, getExportText } from "./export-items";
import { assertArchivePassword } from "./export-password";
import { logAndShareFile } from "./export-sharing";

/** The name is visible without the password, so it says nothing about the content. */
const ARCHIVE_FILE_NAME = `Archive.${ARCHIVE_EXTENSION}`;

interface PlainExportOptions {
	readonly formatName: PlainFormatName;
	readonly paperSize: PaperSize;
	readonly includesConfidentialCitations: boolean;
}

export async function exportArchive(
	vault: UnlockedVault,
	item: ExportItem,
	password: string,
	signal: AbortSignal,
): Promise<void> {
	await assertArchivePassword(vault, password);
	const bytes = await encodeArchive(vault.services.cryptography, item.content, password);
	const preparedExport = {
		projectId: item.projectId,
		file: { name: ARCHIVE_FILE_NAME, mimeType: "application/octet-stream", bytes },
		destination: "Protected archive",
		text: getExportText(item, true),
	};
	await logAndShareFile(vault, preparedExport, signal);
}

export async function exportPlainFile(
	vault: UnlockedVault,
	item: ExportItem,
	{ formatName, paperSize, includesConfidentialCitations }: PlainExportOptions,
	signal: AbortSignal,
): Promise<void> {
	const { label, extension, mimeType, encodeBody } = PLAIN_FORMATS[formatName];
	const body = getExportBody(item, includesConfidentialCitations);
	const bytes = await encodeBody(vault, { body, layout: PAGE_LAYOUTS[paperSize], signal });
	const preparedExport = {
		projectId: item.projectId,
		file: { name: createFileName(item.content.title, extension), mimeType, bytes },
		destination: `${label} file, not encrypted`,
		text: getExportText(item, includesConfidentialCitations),
	};
	await logAndShareFile(vault, preparedExport, signal);
}
