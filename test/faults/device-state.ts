import { createHash } from "node:crypto";
import { readAllFiles } from "@/dev/fakes/disk";
import { openBlob, openInterruptedBlob } from "@/src/stores/encrypted-blob";
import { ignoreUnreadableRecord } from "@/src/stores/record-reader";
import { readVaultHeader } from "@/src/vault/vault-header";
import { joinTestDevice } from "../support/test-sync";
import { createSyncPeer, loadTable } from "./scenario-fixture";

const ID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
/** Times, random keys, and a document's pointers into the history. */
const VOLATILE_FIELD_PATTERN =
	/^(?:at|\w+At|keyBase64|pairKey|currentVersionId|hasUnversionedEdits)$/;

/** Decrypts every record with its content and blob. */
export async function readAllRecords({ services, store }) {
	const rows = await services.database.queryRows("SELECT id FROM records");
	return Promise.all(
		rows.map(async ({ id }) => {
			const entry = await store.replica.findRecordEntry(id).catch(ignoreUnreadableRecord);
			const { table, record, content } = entry ?? { table: "unreadable", record: { id } };
			const blobHash = record.blobRef && (await hashBlob(services, id, record.blobRef));
			return { table, record, content, blobHash };
		}),
	);
}

/** Lists the temporary files, and the blobs whose key no record holds. */
export async function listOrphanedPaths({ device }, vault) {
	const records = vault
		? [...(await loadTable(vault, "sources")), ...(await loadTable(vault, "sourceCheckpoints"))]
		: [];
	const blobPaths = records
		.filter(({ blobRef, pendingBlobKey, keyBase64 }) => blobRef ?? pendingBlobKey ?? keyBase64)
		.map(({ id }) => `blobs/${id}`);
	return (await device.disk.listPaths()).filter(
		(path) => /^(?:blobs|temporary)\//.test(path) && !blobPaths.includes(path),
	);
}

/** Describes everything that a launched device stores. `vault` is undefined if it has none. */
export async function readDeviceState({ device, session }, vault, passphrase) {
	const { activeSource } = await session.resources.localModel.catalog.loadStatus();
	const state = { activeSource, files: await describeFiles(device.disk) };
	if (!vault) return state;
	const syncState = vault.sync.status.getValue().state;
	const peer =
		syncState === "idle" && (await joinTestDevice(device, passphrase, createSyncPeer(device)));
	return {
		...state,
		passphrase,
		syncState,
		biometricsEnabled: (await readVaultHeader(vault.services.database)).biometricsEnabled,
		records: (await readAllRecords(vault)).filter(isOutcome),
		syncedRecords: peer && (await readAllRecords(peer.vault)).filter(isOutcome),
	};
}

/** Returns a function that removes from a state what differs between two runs from `initialFiles`. */
export function createStateNormalizer(initialFiles, ignoredFields = []) {
	const initialIds = new Set(
		initialFiles.flatMap(({ bytes }) => Buffer.from(bytes).toString("latin1").match(ID_PATTERN)),
	);
	const isIgnored = (field) => VOLATILE_FIELD_PATTERN.test(field) || ignoredFields.includes(field);
	return (state) => {
		const json = JSON.stringify(state, (field, value) => (isIgnored(field) ? undefined : value));
		return JSON.parse(
			json.replace(ID_PATTERN, (id) => (initialIds.has(id) ? id : "new id")),
			sortRecords,
		);
	};
}

/** Two devices can give their records the same sort order. */
function sortRecords(field, value) {
	if (!value || (field !== "records" && field !== "syncedRecords")) return value;
	return value
		.map((record) => JSON.stringify(record))
		.sort()
		.map((json) => JSON.parse(json));
}

/** An action may store a Crossing, the cursor or a Version of the unchanged body before it fails. */
function isOutcome({ table, record }) {
	return table !== "crossings" && table !== "cursorPositions" && record.kind !== "edit";
}

/** Omits the files whose effect is in `syncedRecords` and `activeSource`. */
async function describeFiles(disk) {
	const files = (await readAllFiles(disk)).filter(
		({ path }) => !/^(?:sync|preferences)\//.test(path),
	);
	return Object.fromEntries(files.map((file) => [file.path, describeContent(file)]));
}

function describeContent({ path, bytes }) {
	if (!path.startsWith("keychain/") || path === "keychain/biometric-key") return "present";
	const text = Buffer.from(bytes).toString();
	return path === "keychain/pairings" ? JSON.parse(text) : text;
}

async function hashBlob(services, id, blobRef) {
	const blob = await (blobRef.isUnfinished
		? openInterruptedBlob(services, id, blobRef.keyBase64)
		: openBlob(services, id, blobRef));
	return createHash("sha256")
		.update(await blob.readRange(0, blob.byteCount))
		.digest("hex");
}
