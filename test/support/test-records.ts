import { v4 as createId } from "uuid";
import { insertRecord } from "@/src/stores/changes";
import { ROOT_ID } from "@/src/stores/tables";
import { loadDocumentText } from "./test-vault";

/** Returns a form draft, the simplest record that can have any parent. */
export function createTestRecord(ownerId = ROOT_ID) {
	return { id: createId(), ownerId, formName: "initial", values: {} };
}

export async function insertTestRecord(store, ownerId = ROOT_ID) {
	const record = createTestRecord(ownerId);
	await store.commitChanges([insertRecord("formDrafts", record)]);
	return record.id;
}

export async function readCiphertext(database, sqlTable, id) {
	const [row] = await database.queryRows(`SELECT ciphertext FROM ${sqlTable} WHERE id = ?`, [id]);
	return row?.ciphertext;
}

export function writeCiphertext(database, sqlTable, id, ciphertext) {
	return database.runTransaction([
		{ sql: `UPDATE ${sqlTable} SET ciphertext = ? WHERE id = ?`, params: [ciphertext, id] },
	]);
}

/** Flips one bit of a stored ciphertext and returns the result. */
export async function corruptCiphertext(database, sqlTable, id) {
	const ciphertext = await readCiphertext(database, sqlTable, id);
	ciphertext[20] ^= 1;
	await writeCiphertext(database, sqlTable, id, ciphertext);
	return ciphertext;
}

/** Returns the text of each project's last edited document. */
export async function loadAllTexts({ vault }) {
	const { records } = await vault.store.loadRecords("projects", ROOT_ID);
	return Promise.all(
		records.map((project) => loadDocumentText(vault, project.lastEditedDocumentId)),
	);
}
