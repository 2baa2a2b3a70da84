import type { BodyRange } from "@/src/documents/body";
import { findMatches, foldText } from "@/src/documents/text-search";
import { hasErrorCode } from "@/src/services/app-error";
import { createTimeSlicer, type YieldIfDue } from "@/src/services/time-slicing";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { ANY_PARENT_ID } from "@/src/stores/record-cache";
import { ignoreUnreadableRecord } from "@/src/stores/record-reader";
import { ROOT_ID } from "@/src/stores/tables";
import { openDocument } from "./documents";
import { omitDeletedProjects } from "./project-deletion-job";
import { sortProjectsByLastEdit } from "./projects";
import { createProjectItem, loadChildItems, type SearchItem } from "./vault-search-items";
import type { Passage } from "./vault-search-passages";

/** The number of contents that are decrypted concurrently. */
const BATCH_SIZE = 8;
/** Each report renders the list, so only the first result is reported before this has elapsed. */
const REPORT_INTERVAL_MS = 150;

export interface SearchResult {
	readonly item: SearchItem;
	/** The passages that match. There may be none if the title matches. */
	readonly passages: readonly Passage[];
}

export interface SearchProgress {
	/** A later report only appends to those of an earlier one. */
	readonly results: readonly SearchResult[];
	readonly unreadableCount: number;
	/** From 0 to 1. Each project has an equal weight. */
	readonly fraction: number;
}

/** Decrypted text that successive queries share. Its owner must not keep it beyond a lock. */
export type PassageCache = WeakMap<SearchItem["record"], Passage[]>;

interface SearchOptions {
	readonly cache: PassageCache;
	readonly signal: AbortSignal;
	onProgress(progress: SearchProgress): void;
}

/**
 * Scans project names, then each project's items, with the project last edited first. Within a
 * project, items whose title matches come first. Rejects with `aborted` when `signal` aborts.
 */
export async function searchVault(
	{ store, documents, services: { clock } }: UnlockedVault,
	query: string,
	{ cache, signal, onProgress }: SearchOptions,
): Promise<SearchProgress> {
	const foldedQuery = foldText(query).trim();
	const results: SearchResult[] = [];
	let unreadableCount = 0;
	let fraction = 0;
	if (foldedQuery === "") return { results, unreadableCount, fraction: 1 };

	const yieldIfDue = createTimeSlicer(clock, signal, reportIfDue);
	let lastReport = { time: -Infinity, hasResults: false };

	function reportIfDue(): void {
		const time = clock.getMonotonicTime();
		const hasResults = results.length > 0;
		if (time - lastReport.time < REPORT_INTERVAL_MS && hasResults === lastReport.hasResults) return;
		lastReport = { time, hasResults };
		onProgress({ results: [...results], unreadableCount, fraction });
	}

	/** `weight` is the amount by which `items` raise `fraction`. */
	async function scanItems(items: SearchItem[], weight: number): Promise<void> {
		const titleMatches = new Set(
			items.filter(({ title }) => foldText(title).includes(foldedQuery)),
		);
		const rankedItems = [...new Set([...titleMatches, ...items])];
		for (let offset = 0; offset < rankedItems.length; offset += BATCH_SIZE) {
			const batch = rankedItems.slice(offset, offset + BATCH_SIZE);
			await Promise.all(batch.map((item) => cachePassages(cache, item, yieldIfDue)));
			for (const item of batch) {
				const passages = cache
					.get(item.record)
					?.filter(({ foldedText }) => foldedText.includes(foldedQuery));
				if (!passages) unreadableCount += 1;
				else if (passages.length > 0 || titleMatches.has(item)) results.push({ item, passages });
			}
			fraction += (weight * batch.length) / items.length;
			await yieldIfDue();
		}
	}

	await documents.flushDocuments();
	const loadedProjects = await store.loadRecords("projects", ROOT_ID);
	const jobs = store.getRecords("jobs", ANY_PARENT_ID);
	const projects = sortProjectsByLastEdit(omitDeletedProjects(loadedProjects.records, jobs));
	unreadableCount += loadedProjects.unreadableCount;
	await scanItems(projects.map(createProjectItem), 0);
	for (const project of projects) {
		const children = await loadChildItems(store, project);
		unreadableCount += children.unreadableCount;
		await scanItems(children.items, 1 / projects.length);
	}
	return { results, unreadableCount, fraction: 1 };
}

/** Opens a document with the first match of `query` in `passage` selected. */
export async function openDocumentAtMatch(
	vault: UnlockedVault,
	documentId: string,
	passage: Passage,
	query: string,
): Promise<void> {
	const controller = await openDocument(vault, documentId);
	controller.revealRange(getMatchRange(passage, query));
}

function getMatchRange({ text, position = 0, isFootnote }: Passage, query: string): BodyRange {
	if (isFootnote) return { from: position, to: position + 1 };
	const [{ start, end } = { start: 0, end: 0 }] = findMatches(text, query);
	return { from: position + start, to: position + end };
}

/** Adds no entry for unreadable content. */
async function cachePassages(
	cache: PassageCache,
	item: SearchItem,
	yieldIfDue: YieldIfDue,
): Promise<void> {
	if (cache.has(item.record)) return;
	const passages = await item.loadPassages(yieldIfDue).catch((error) =>
		// The record can be deleted while the search runs.
		hasErrorCode(error, "recordNotFound") ? [] : ignoreUnreadableRecord(error),
	);
	if (passages) cache.set(item.record, passages);
}
