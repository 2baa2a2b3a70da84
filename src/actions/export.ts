import { ARCHIVE_EXTENSION, encodeArchive } from "@/src/documents/formats/archive";
import { createFileName } from "@/src/documents/formats/file-name";
import { PAGE_LAYOUTS, type PaperSize } from "@/src/documents/formats/page-layouts";
import { stringifyBodyInSlices } from "@/src/documents/version-json";
import { encodeUtf8InSlices } from "@/src/services/text-encoding";
import { createTimeSlicer } from "@/src/services/time-slicing";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { PLAIN_FORMATS, type PlainFormatName } from "./export-formats";
import { createExportBody, createExportText, type ExportItem } from "./export-items";
import { assertArchivePassword } from "./export-password";
import { logAndShareFile } from "./export-sharing";

/** The name is visible without the password, so it says nothing about the content. */
const ARCHIVE_FILE_NAME = `Archive.${ARCHIVE_EXTENSION}`;

export type ExportStage = "preparing" | "encoding" | "sharing";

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
	onStage?: (stage: ExportStage) => void,
): Promise<void> {
	onStage?.("preparing");
	await assertArchivePassword(vault, password);
	const yieldIfDue = createTimeSlicer(vault.services.clock, signal);
	const body = await createExportBody(item, true, yieldIfDue);
	const text = await createExportText(item.content.title, body, yieldIfDue);
	onStage?.("encoding");
	const bytes = await encodeArchive(
		vault.services.cryptography,
		item.content,
		password,
		yieldIfDue,
	);
	const preparedExport = {
		projectId: item.projectId,
		file: { name: ARCHIVE_FILE_NAME, mimeType: "application/octet-stream", bytes },
		destination: "Protected archive",
		text,
	};
	onStage?.("sharing");
	await logAndShareFile(vault, preparedExport, signal);
}

export async function exportPlainFile(
	vault: UnlockedVault,
	item: ExportItem,
	{ formatName, paperSize, includesConfidentialCitations }: PlainExportOptions,
	signal: AbortSignal,
	onStage?: (stage: ExportStage) => void,
): Promise<void> {
	const { label, extension, mimeType, encodeBody } = PLAIN_FORMATS[formatName];
	onStage?.("preparing");
	const yieldIfDue = createTimeSlicer(vault.services.clock, signal);
	const body = await createExportBody(item, includesConfidentialCitations, yieldIfDue);
	const text = await createExportText(item.content.title, body, yieldIfDue);
	const bodyJson = await stringifyBodyInSlices(body, yieldIfDue);
	const bodyBytes = await encodeUtf8InSlices(bodyJson, yieldIfDue);
	onStage?.("encoding");
	const layout = PAGE_LAYOUTS[paperSize];
	const bytes = await encodeBody(vault, { bytes: bodyBytes, layout, signal });
	const preparedExport = {
		projectId: item.projectId,
		file: { name: createFileName(item.content.title, extension), mimeType, bytes },
		destination: `${label} file, not encrypted`,
		text,
	};
	onStage?.("sharing");
	await logAndShareFile(vault, preparedExport, signal);
}
