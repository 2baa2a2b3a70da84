import type { YieldIfDue } from "@/src/services/time-slicing";
import type { RecordStore } from "@/src/stores/record-store";
import type { Project } from "@/src/stores/schemas/project";
import { getOrderedDocuments } from "./documents";
import {
	listEntityPassages,
	loadDocumentPassages,
	loadSourcePassages,
	type Passage,
} from "./vault-search-passages";

export interface SearchItem {
	readonly kind: "project" | "document" | "source" | "entity";
	/** The store replaces this object whenever the record or its content changes. */
	readonly record: { readonly id: string };
	readonly title: string;
	readonly project: Project;
	loadPassages(yieldIfDue: YieldIfDue): Promise<Passage[]>;
}

export function createProjectItem(project: Project): SearchItem {
	return {
		kind: "project",
		record: project,
		title: project.name,
		project,
		loadPassages: async () => [],
	};
}

/** Lists what a project holds. It decrypts the records, but not their content. */
export async function loadChildItems(
	store: RecordStore,
	project: Project,
): Promise<{ items: SearchItem[]; unreadableCount: number }> {
	const [entities, documents, sources] = await Promise.all([
		store.loadRecords("entities", project.id),
		store.loadRecords("documents", project.id),
		store.loadRecords("sources", project.id),
	]);
	const items = [
		...entities.records.map<SearchItem>((record) => ({
			kind: "entity",
			record,
			title: record.name,
			project,
			loadPassages: async () => listEntityPassages(record),
		})),
		...getOrderedDocuments(store, project.id).map<SearchItem>((record) => ({
			kind: "document",
			record,
			title: record.title,
			project,
			loadPassages: (yieldIfDue) => loadDocumentPassages(store, record.id, yieldIfDue),
		})),
		...sources.records.map<SearchItem>((record) => ({
			kind: "source",
			record,
			title: record.title,
			project,
			loadPassages: (yieldIfDue) => loadSourcePassages(store, record, yieldIfDue),
		})),
	];
	return {
		items,
		unreadableCount: entities.unreadableCount + documents.unreadableCount + sources.unreadableCount,
	};
}
