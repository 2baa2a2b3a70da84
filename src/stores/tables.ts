import type { z } from "zod";
import { allowedTermSchema } from "./schemas/allowed-term";
import { branchContentSchema, branchSchema } from "./schemas/branch";
import { conflictSchema } from "./schemas/conflict";
import { conversationSchema, messageSchema } from "./schemas/conversation";
import { crossingContentSchema, crossingSchema } from "./schemas/crossing";
import { dismissedNameSchema } from "./schemas/dismissed-name";
import { bodyJsonSchema, cursorPositionSchema, documentSchema } from "./schemas/document";
import { entitySchema } from "./schemas/entity";
import { extractionContentSchema, extractionSchema } from "./schemas/extraction";
import { formDraftSchema } from "./schemas/form-draft";
import { groundingSelectionSchema } from "./schemas/grounding";
import { jobSchema } from "./schemas/job";
import { projectSchema } from "./schemas/project";
import { providerSchema } from "./schemas/provider";
import { searchGuardStateSchema, searchRequestSchema } from "./schemas/search";
import { settingsSchema } from "./schemas/settings";
import {
	clipSchema,
	linkRequestSchema,
	sourceCheckpointSchema,
	sourceContentSchema,
	sourceSchema,
} from "./schemas/source";
import { versionContentSchema, versionSchema } from "./schemas/version";

/** The parent id of a record that belongs to no other record. */
export const ROOT_ID = "root";

const RECORD_SCHEMAS = {
	allowedTerms: allowedTermSchema,
	branches: branchSchema,
	clips: clipSchema,
	conflicts: conflictSchema,
	conversations: conversationSchema,
	crossings: crossingSchema,
	cursorPositions: cursorPositionSchema,
	dismissedNames: dismissedNameSchema,
	documents: documentSchema,
	entities: entitySchema,
	extractions: extractionSchema,
	formDrafts: formDraftSchema,
	groundingSelections: groundingSelectionSchema,
	jobs: jobSchema,
	linkRequests: linkRequestSchema,
	messages: messageSchema,
	projects: projectSchema,
	providers: providerSchema,
	searchGuardStates: searchGuardStateSchema,
	searchRequests: searchRequestSchema,
	settings: settingsSchema,
	sourceCheckpoints: sourceCheckpointSchema,
	sources: sourceSchema,
	versions: versionSchema,
};

/** A record's content is its large part: a separate ciphertext that is decrypted on demand. */
const CONTENT_SCHEMAS = {
	branches: branchContentSchema,
	crossings: crossingContentSchema,
	documents: bodyJsonSchema,
	extractions: extractionContentSchema,
	sources: sourceContentSchema,
	versions: versionContentSchema,
};

export type TableName = keyof typeof RECORD_SCHEMAS;
export type ContentTableName = keyof typeof CONTENT_SCHEMAS;
export type RecordTypes = { [Table in TableName]: z.infer<(typeof RECORD_SCHEMAS)[Table]> };
export type ContentTypes = {
	[Table in ContentTableName]: z.infer<(typeof CONTENT_SCHEMAS)[Table]>;
};

export const TABLE_NAMES = Object.keys(RECORD_SCHEMAS) as TableName[];

/** Records form a tree. They are listed by parent and deleted with it, and a parent never changes. */
const PARENT_ID_GETTERS: { [Table in TableName]: (record: RecordTypes[Table]) => string } = {
	allowedTerms: ({ projectId }) => projectId,
	branches: ({ documentId }) => documentId,
	clips: ({ sourceId }) => sourceId,
	conflicts: ({ documentId }) => documentId,
	conversations: ({ projectId }) => projectId,
	crossings: ({ projectId }) => projectId,
	cursorPositions: ({ documentId }) => documentId,
	dismissedNames: ({ projectId }) => projectId,
	documents: ({ projectId }) => projectId,
	entities: ({ projectId }) => projectId,
	extractions: ({ documentId }) => documentId,
	formDrafts: ({ ownerId }) => ownerId,
	groundingSelections: ({ ownerId }) => ownerId,
	jobs: ({ targetId }) => targetId,
	linkRequests: ({ projectId }) => projectId,
	messages: ({ conversationId }) => conversationId,
	projects: () => ROOT_ID,
	providers: () => ROOT_ID,
	searchGuardStates: ({ projectId }) => projectId,
	searchRequests: ({ projectId }) => projectId,
	settings: () => ROOT_ID,
	sourceCheckpoints: ({ sourceId }) => sourceId,
	sources: ({ projectId }) => projectId,
	versions: ({ documentId }) => documentId,
};

/** A "device" record never leaves this device. The parent of a "vault" record is one too. */
const SYNC_SCOPES: Record<TableName, "vault" | "device"> = {
	allowedTerms: "vault",
	branches: "vault",
	clips: "vault",
	conflicts: "vault",
	conversations: "vault",
	crossings: "vault",
	cursorPositions: "device",
	dismissedNames: "vault",
	documents: "vault",
	entities: "vault",
	extractions: "vault",
	formDrafts: "device",
	groundingSelections: "vault",
	jobs: "device",
	linkRequests: "device",
	messages: "vault",
	projects: "vault",
	providers: "device",
	searchGuardStates: "vault",
	searchRequests: "device",
	settings: "device",
	sourceCheckpoints: "device",
	sources: "vault",
	versions: "vault",
};

export const SYNCED_TABLES = Object.entries(SYNC_SCOPES).flatMap(([table, scope]) =>
	scope === "vault" ? table : [],
);

/** Returns false for a table that this release does not know. */
export function isSyncedTable(table: string): table is TableName {
	return SYNCED_TABLES.includes(table);
}

export function isContentTable(table: string): table is ContentTableName {
	return Object.hasOwn(CONTENT_SCHEMAS, table);
}

export function getParentId<Table extends TableName>(
	table: Table,
	record: RecordTypes[Table],
): string {
	return PARENT_ID_GETTERS[table](record);
}

export function parseRecord<Table extends TableName>(
	table: Table,
	value: unknown,
): RecordTypes[Table] {
	const schemas: { [Name in TableName]: z.ZodType<RecordTypes[Name]> } = RECORD_SCHEMAS;
	return schemas[table].parse(value);
}

export function parseContent<Table extends ContentTableName>(
	table: Table,
	value: unknown,
): ContentTypes[Table] {
	const schemas: { [Name in ContentTableName]: z.ZodType<ContentTypes[Name]> } = CONTENT_SCHEMAS;
	return schemas[table].parse(value);
}
