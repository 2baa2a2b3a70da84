import { v4 as createId } from "uuid";
import { bodySchema } from "@/src/documents/schema/body-schema";
import { insertRecord, writeContent } from "@/src/stores/changes";

const BLANK_DETAILS = { origin: "", author: "", publicationDate: "", reference: "" };

/** Adds a ready PDF with one page for each of `pages`, and returns its record. */
export async function insertSource({ vault, projectId }, title, pages, fields = {}) {
	const source = {
		...BLANK_DETAILS,
		id: createId(),
		projectId,
		kind: "pdf",
		title,
		blobRef: null,
		summary: "",
		state: "ready",
		error: null,
		importedAt: 0,
		...fields,
	};
	const segments = pages.map((text, index) => ({ locator: `p. ${index + 1}`, text }));
	await vault.store.commitChanges([
		insertRecord("sources", source),
		writeContent("sources", source.id, { segments }),
	]);
	return source;
}

export async function insertEntity({ vault, projectId }, name, fields = {}) {
	const entity = {
		id: createId(),
		projectId,
		type: "party",
		name,
		aliases: [],
		protected: false,
		generalisation: "",
		notes: "",
		fields: {},
		...fields,
	};
	await vault.store.commitChanges([insertRecord("entities", entity)]);
	return entity;
}

export function createCitationNode({ id = createId(), title }, locator) {
	const citation = { ...BLANK_DETAILS, sourceId: id, sourceKind: "pdf", title, locator };
	return bodySchema.node("citation", { citation });
}
