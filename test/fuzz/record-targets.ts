import { loadDocumentBody } from "@/src/editor/document-storage";
import { loadVersionBody } from "@/src/editor/versions";
import { RecordReader } from "@/src/stores/record-reader";
import { readCiphertext } from "../support/test-records";
import { createFuzzProject } from "./fuzz-project";

/** Runs each query once and passes its rows through `mapRow`, because SQL costs more than parsing. */
function cacheQueries(database, mapRow) {
	const { queryRows } = database;
	const rowsByQuery = new Map();
	database.queryRows = async (sql, params) => {
		const query = `${sql} ${params}`;
		if (!rowsByQuery.has(query)) rowsByQuery.set(query, await queryRows(sql, params));
		return rowsByQuery.get(query).map(mapRow);
	};
}

/** `idName` is a key of the result of `createFuzzProject`. */
async function createRowTarget(table, part, idName, loadRow) {
	const { vault, [idName]: id } = await createFuzzProject();
	const { cryptography, database } = vault.services;
	const key = vault.cipher.getDataKey();
	const address = Buffer.from(`carrel/1/${table}/${id}/${part}`);
	const validCiphertext = Buffer.from(await readCiphertext(database, `${part}s`, id));
	let ciphertext = validCiphertext;
	cacheQueries(database, (row) =>
		validCiphertext.equals(row.ciphertext) ? { ...row, ciphertext } : row,
	);
	return {
		validInput: await cryptography.decryptBytes(key, validCiphertext, address),
		async parseInput(bytes) {
			ciphertext = await cryptography.encryptBytes(key, bytes, address);
			return loadRow(vault, id);
		},
	};
}

const readDocument = ({ services, cipher }, id) =>
	new RecordReader(services.database, cipher).readRecord("documents", id);
const loadBody = ({ store }, id) => loadDocumentBody(store, id);
const loadVersion = ({ store }, id) => loadVersionBody(store, id);

export const RECORD_TARGETS = {
	record: () => createRowTarget("documents", "record", "documentId", readDocument),
	"document body": () => createRowTarget("documents", "content", "documentId", loadBody),
	"full Version": () => createRowTarget("versions", "content", "snapshotId", loadVersion),
	"delta Version": () => createRowTarget("versions", "content", "deltaId", loadVersion),
};
