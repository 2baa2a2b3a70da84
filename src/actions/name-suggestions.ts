import { v4 as createId } from "uuid";
import { splitIntoChunks } from "@/src/documents/text-chunks";
import { createExcerpt, type Excerpt, findMatches } from "@/src/documents/text-search";
import {
	findNameCandidates,
	type NameCandidate,
	selectUnlistedNames,
	type UnlistedName,
} from "@/src/entities/unlisted-names";
import { hasErrorCode } from "@/src/services/app-error";
import { createTimeSlicer, type YieldIfDue } from "@/src/services/time-slicing";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { deleteRecord, insertRecord } from "@/src/stores/changes";
import type { RecordStore } from "@/src/stores/record-store";
import type { DocumentRecord } from "@/src/stores/schemas/document";
import { getOrderedDocuments } from "./documents";
import { loadDocumentPassages } from "./vault-search-passages";

const CHUNK_LENGTH = 4_000;

export interface NameSuggestion extends UnlistedName {
	/** The document and the words of the first mention. */
	readonly documentTitle: string;
	readonly excerpt: Excerpt;
}

export interface NameSuggestions {
	/** Most frequent first. */
	readonly suggestions: readonly NameSuggestion[];
	readonly unreadableCount: number;
}

/** It does not depend on the entities, so it stays valid when they change. */
interface DocumentScan {
	readonly documentTitle: string;
	readonly candidates: NameCandidate[];
	readonly excerptsByName: Map<string, Excerpt>;
}

/** The store replaces a document's object when it changes, and releases it on lock. */
const scanCache = new WeakMap<DocumentRecord, DocumentScan>();

/** Finds the names in a project's documents that are neither listed nor dismissed. */
export async function loadNameSuggestions(
	{ store, services }: UnlockedVault,
	projectId: string,
	signal: AbortSignal,
): Promise<NameSuggestions> {
	const yieldIfDue = createTimeSlicer(services.clock, signal);
	let { unreadableCount } = await store.loadRecords("documents", projectId);
	const scans: DocumentScan[] = [];
	for (const document of getOrderedDocuments(store, projectId)) {
		try {
			const scan = scanCache.get(document) ?? (await scanDocument(store, document, yieldIfDue));
			scanCache.set(document, scan);
			scans.push(scan);
		} catch (error) {
			if (!hasErrorCode(error, "recordUnreadable")) throw error;
			unreadableCount += 1;
		}
	}

	const entities = await store.loadRecords("entities", projectId);
	const dismissedNames = await store.loadRecords("dismissedNames", projectId);
	await yieldIfDue();
	const names = selectUnlistedNames(
		scans.flatMap((scan) => scan.candidates),
		[...entities.records, ...dismissedNames.records.map(({ name }) => ({ name, aliases: [] }))],
	);
	return {
		suggestions: names.flatMap((name) => addFirstMention(name, scans) ?? []),
		unreadableCount,
	};
}

/** Returns the id that `restoreSuggestion` takes. */
export async function dismissSuggestion(
	{ store }: UnlockedVault,
	projectId: string,
	name: string,
): Promise<string> {
	const id = createId();
	await store.commitChanges([insertRecord("dismissedNames", { id, projectId, name })]);
	return id;
}

export function restoreSuggestion({ store }: UnlockedVault, dismissalId: string): Promise<void> {
	return store.commitChanges([deleteRecord(dismissalId)]);
}

async function scanDocument(
	store: RecordStore,
	{ id, title }: DocumentRecord,
	yieldIfDue: YieldIfDue,
): Promise<DocumentScan> {
	const scan: DocumentScan = { documentTitle: title, candidates: [], excerptsByName: new Map() };
	const passages = await loadDocumentPassages(store, id, yieldIfDue);
	for (const chunk of splitIntoChunks(passages.map(({ text }) => text).join("\n"), CHUNK_LENGTH)) {
		await yieldIfDue();
		// Without the line break, a chunk whose only capital is its first letter is read as a query.
		for (const candidate of findNameCandidates(`\n${chunk}`)) {
			scan.candidates.push(candidate);
			if (!candidate.kind || scan.excerptsByName.has(candidate.name)) continue;
			const line = chunk.split("\n").find((text) => text.includes(candidate.name)) ?? chunk;
			scan.excerptsByName.set(
				candidate.name,
				createExcerpt(line, findMatches(line, candidate.name)),
			);
		}
	}
	return scan;
}

function addFirstMention(name: UnlistedName, scans: DocumentScan[]): NameSuggestion | undefined {
	for (const { documentTitle, excerptsByName } of scans) {
		const excerpt = excerptsByName.get(name.name);
		if (excerpt) return { ...name, documentTitle, excerpt };
	}
	return undefined;
}
