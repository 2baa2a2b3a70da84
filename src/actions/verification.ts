import type { Node } from "@tiptap/pm/model";
import { mapRange } from "@/src/ai/passage/map-range";
import { parseMarkup } from "@/src/ai/passage/parse-markup";
import type { Check, Finding } from "@/src/ai/verification/check";
import { findChecks } from "@/src/ai/verification/find-checks";
import { type VerificationReport, verifyChecks } from "@/src/ai/verification/verify-checks";
import { type Body, type BodyRange, createBodyFromText } from "@/src/documents/body";
import { type FlatBlock, flattenBody } from "@/src/documents/flat-body";
import { bodySchema } from "@/src/documents/schema/body-schema";
import type { DocumentController } from "@/src/editor/document-controller";
import { hasErrorCode } from "@/src/services/app-error";
import { createTimeSlicer, type YieldIfDue } from "@/src/services/time-slicing";
import type { UnlockedVault } from "@/src/session/unlocked-vault";

export interface VerificationOptions {
	readonly signal: AbortSignal;
	onProgress?(fraction: number): void;
}

export interface ProposedText {
	readonly projectId: string;
	readonly documentId: string;
	/** The text that `text` replaces. Both are plain text or an AI run's markup. */
	readonly baseText: string;
	readonly text: string;
	/** The nodes that markers such as `[^1]` stand for. Without them a marker attributes nothing. */
	readonly references?: readonly Node[];
}

interface CachedReport {
	readonly proposalKey: string;
	readonly body: Body;
	readonly report: VerificationReport;
}

/**
 * Holds each project's last report, which a job computes and a screen then shows. The key is the
 * project's list of sources, which the store replaces when one changes and drops on lock.
 */
const reportCache = new WeakMap<object, CachedReport>();

/** Checks the statements that touch `range`, or all of them, against the project's sources. */
export async function verifyDocument(
	{ documents, store, services }: UnlockedVault,
	documentId: string,
	range: BodyRange | undefined,
	{ signal, onProgress }: VerificationOptions,
): Promise<VerificationReport> {
	const yieldIfDue = createTimeSlicer(services.clock, signal);
	const controller = await documents.openDocument(documentId);
	const { body } = await controller.readState();
	const checks = [...(await collectChecks(flattenBody(body), yieldIfDue, range)).values()];
	return verifyChecks(store, { projectId: controller.projectId, checks, yieldIfDue, onProgress });
}

/** Selects a finding of `checkedBody` in the editor, whose body may have been edited since. */
export async function revealFinding(
	controller: DocumentController,
	checkedBody: Body,
	{ range }: Finding,
): Promise<void> {
	const { body } = await controller.readState();
	controller.revealRange(mapRange(checkedBody, body, range).range);
}

/** Checks the statements that `text` adds to `baseText` against the sources, then the document. */
export async function verifyProposedText(
	vault: UnlockedVault,
	{ projectId, documentId, baseText, text, references = [] }: ProposedText,
	{ signal, onProgress }: VerificationOptions,
): Promise<VerificationReport> {
	const { store, services } = vault;
	const yieldIfDue = createTimeSlicer(services.clock, signal);
	const body = await readEvidenceBody(vault, documentId);
	await store.loadRecords("sources", projectId);
	const sources = store.getRecords("sources", projectId);
	const proposalKey = JSON.stringify([baseText, text, references]);
	const cached = reportCache.get(sources);
	if (cached?.proposalKey === proposalKey && cached.body.eq(body)) return cached.report;

	const baseChecks = await collectChecks(flattenMarkup(baseText, references), yieldIfDue);
	const allChecks = await collectChecks(flattenMarkup(text, references), yieldIfDue);
	const report = await verifyChecks(store, {
		projectId,
		checks: [...allChecks].filter(([key]) => !baseChecks.has(key)).map(([, check]) => check),
		documentText: flattenBody(body)
			.flatMap((block) => [block, ...block.annotations].map((part) => part.text))
			.join("\n\n"),
		yieldIfDue,
		onProgress,
	});
	reportCache.set(sources, { proposalKey, body, report });
	return report;
}

/** Returns an empty body for a corrupt or deleted document, so that the sources are still checked. */
async function readEvidenceBody({ documents }: UnlockedVault, documentId: string): Promise<Body> {
	try {
		const controller = await documents.openDocument(documentId);
		return (await controller.readState()).body;
	} catch (error) {
		if (hasErrorCode(error, "recordUnreadable", "recordNotFound")) return createBodyFromText("");
		throw error;
	}
}

/** Keeps the first of the statements that say the same and have the same attribution. */
async function collectChecks(
	blocks: readonly FlatBlock[],
	yieldIfDue: YieldIfDue,
	{ from, to }: BodyRange = { from: 0, to: Infinity },
): Promise<Map<string, Check>> {
	const checksByKey = new Map<string, Check>();
	for (const block of blocks) {
		if (block.position >= to || block.position + block.text.length <= from) continue;
		for (const check of findChecks(block)) {
			const { query, attributions, context, range } = check;
			const key = JSON.stringify([
				query,
				attributions,
				query.type === "value" && query.needsContext && context,
			]);
			if (range.from < to && range.to > from && !checksByKey.has(key)) checksByKey.set(key, check);
		}
		await yieldIfDue();
	}
	return checksByKey;
}

function flattenMarkup(markup: string, references: readonly Node[]): FlatBlock[] {
	const typeNames = new Set([...Object.keys(bodySchema.nodes), ...Object.keys(bodySchema.marks)]);
	const blocks = parseMarkup(markup, {
		blocks: [],
		references,
		commonMarks: [],
		typeNames,
		hasTypedNumbers: false,
	});
	return flattenBody(bodySchema.topNodeType.create(null, blocks));
}
