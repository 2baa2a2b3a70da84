import { getPlainText } from "@/src/documents/body";
import { loadDocumentBody } from "@/src/editor/document-storage";
import { loadVersionBody } from "@/src/editor/versions";
import { ANY_PARENT_ID } from "@/src/stores/record-cache";
import type { RecordStore } from "@/src/stores/record-store";
import type { RecordTypes, TableName } from "@/src/stores/tables";

export async function loadAllRecords<Table extends TableName>(
	store: RecordStore,
	table: Table,
): Promise<RecordTypes[Table][]> {
	return (await store.loadRecords(table, ANY_PARENT_ID)).records;
}

/**
 * Lists the tokens in bodies, sources and protected entities. Of the Versions, only those that
 * `isVersionCounted` selects are read.
 */
export async function loadTokens(
	store: RecordStore,
	isVersionCounted: (version: RecordTypes["versions"]) => boolean = () => true,
): Promise<Set<string>> {
	const texts: string[] = [];
	for (const { id } of await loadAllRecords(store, "documents"))
		texts.push(getPlainText(await loadDocumentBody(store, id)));
	for (const { id } of (await loadAllRecords(store, "versions")).filter(isVersionCounted))
		texts.push(getPlainText(await loadVersionBody(store, id)));
	for (const { id } of await loadAllRecords(store, "sources"))
		texts.push(...(await store.loadContent("sources", id)).segments.map(({ text }) => text));
	for (const entity of await loadAllRecords(store, "entities"))
		texts.push(
			...entity.aliases.filter((alias) => entity.protected && entity.fields.role?.includes(alias)),
		);
	return new Set(texts.flatMap((text) => text.split("\n")));
}
