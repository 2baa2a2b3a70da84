import { createByteSource } from "@/src/converter/conversion";
import type { JobExecution } from "@/src/jobs/job-handler";
import { type DownloadedLink, downloadLink } from "@/src/network/link-download";
import { readArticle } from "@/src/research/article-reader";
import { storePdf } from "@/src/research/source-pdf";
import { fillSourceDetails, updateLinkOrigin } from "@/src/research/source-record";
import { AppError } from "@/src/services/app-error";
import { decodeUtf8 } from "@/src/services/text-encoding";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { type Change, updateRecord, writeContent } from "@/src/stores/changes";
import { deleteUncommittedBlob, queueSource, startStage } from "./capture-job";
import { createQueuedHandler } from "./capture-queue";

/** A PDF's header may follow other bytes, up to this offset. */
const PDF_HEADER_BYTE_COUNT = 1_024;
const PAGE_TYPE_PATTERN = /^(?:$|text\/(?:html|plain|markdown)|application\/xhtml\+xml)/i;

/** Fetches a link. The work that needs no network is a job of its own. */
export const LINK_FETCH_HANDLER = createQueuedHandler({
	kind: "linkFetch",
	requiresNetwork: true,
	runJob: (vault, execution) =>
		fetchLink(vault, execution).finally(() => deleteUncommittedBlob(vault, execution.targetId)),
});

async function fetchLink(vault: UnlockedVault, execution: JobExecution): Promise<Change[]> {
	const { targetId, signal } = execution;
	const { projectId, pendingLink } = await vault.store.loadRecord("sources", targetId);
	// The app can end between queuing the next job and removing this one.
	if (!pendingLink) return [];
	await startStage(vault, execution, "reading");
	const { url: text, isEdited, keptTermKeys } = pendingLink;
	const keepForReview = (url: string): void =>
		execution.setUnfinishedChanges([
			updateRecord("sources", targetId, { pendingLink: { ...pendingLink, url } }),
		]);
	const outbound = { projectId, text, isEdited, keptTermKeys };
	const link = await downloadLink(vault, outbound, { signal, onBlocked: keepForReview });
	const storeLink = isPdf(link) ? storeLinkedPdf : readLinkedPage;
	await queueSource(vault, targetId, [
		updateLinkOrigin(targetId, link.url),
		...(await storeLink(vault, link, execution)),
		updateRecord("sources", targetId, { pendingLink: undefined }),
	]);
	return [];
}

/** Commits `changes`, which must leave the source with a `pendingLink`, and queues its fetch. */
export function queueLink(
	{ jobs }: UnlockedVault,
	sourceId: string,
	changes: Change[],
): Promise<void> {
	return jobs.startJob(LINK_FETCH_HANDLER, sourceId, [
		...changes,
		updateRecord("sources", sourceId, { state: "queued", error: null }),
	]);
}

/** Servers often give a PDF another Content-Type. A web page can quote the header after a tag. */
function isPdf({ bytes }: DownloadedLink): boolean {
	return /^[^<]*%PDF-/.test(decodeUtf8(bytes.subarray(0, PDF_HEADER_BYTE_COUNT)));
}

async function storeLinkedPdf(
	vault: UnlockedVault,
	{ bytes }: DownloadedLink,
	execution: JobExecution,
): Promise<Change[]> {
	const blobRef = await storePdf(vault, createByteSource(bytes), execution);
	return [updateRecord("sources", execution.targetId, { kind: "pdf", blobRef })];
}

async function readLinkedPage(
	{ converter }: UnlockedVault,
	link: DownloadedLink,
	{ targetId, signal }: JobExecution,
): Promise<Change[]> {
	if (!PAGE_TYPE_PATTERN.test(link.contentType))
		throw new AppError("linkTypeUnsupported", "contentType must be HTML or plain text");
	const { paragraphs, hiddenTexts, ...details } = await readArticle(converter, { ...link, signal });
	const segments = [{ locator: "", text: paragraphs.join("\n\n") }];
	return [
		fillSourceDetails(targetId, details),
		writeContent("sources", targetId, { segments, hiddenTexts }),
	];
}
