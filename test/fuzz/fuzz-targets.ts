import { createMemoryServices } from "@/dev/fakes/memory-services";
import { synchronousCryptography as cryptography } from "@/scripts/sync-simulation/cryptography";
import { createReplyReader } from "@/src/ai/cloud/reply-reader";
import { Conversion, createByteSource } from "@/src/converter/conversion";
import { decodeArchive, encodeArchive } from "@/src/documents/formats/archive";
import {
	parseArchiveContent,
	serializeArchiveContent,
} from "@/src/documents/formats/archive-content";
import { parsePageMessage } from "@/src/editor/protocol";
import { decodeMessage } from "@/src/nearby/messages";
import { VaultSession } from "@/src/session/vault-session";
import { extendKeyring, openKeyFile, parseKeyFile } from "@/src/sync/keyring";
import { decodePack } from "@/src/sync/pack";
import { PASSPHRASE } from "../support/test-device";
import { readCiphertext, writeCiphertext } from "../support/test-records";
import { addTestProject } from "../support/test-vault";
import {
	addVersion,
	createBoldText,
	createFootnote,
	createParagraphBody,
	generateText,
} from "../support/version-fixtures";

/*
 * A target is `{ validInput, parseInput }`. Most encrypt the input with the right key first, because
 * a mutated ciphertext only ever fails authentication.
 */
const BODY = createParagraphBody("Plain ", createBoldText("bold"), createFootnote("Note"));
const ARCHIVE_CONTENT = { kind: "document", title: "Brief", privileged: true, body: BODY };

async function createMemoryProject() {
	const services = { ...createMemoryServices(), cryptography };
	const vault = await new VaultSession(services, []).createVault(PASSPHRASE);
	const project = { vault, ...(await addTestProject(vault)) };
	const text = generateText(300);
	await addVersion(project, text);
	const deltaId = await addVersion(project, `${text}\nAdded`);
	const snapshotId = await addVersion(project, BODY, { kind: "snapshot" });
	return { ...project, deltaId, snapshotId };
}

/** `idName` is a key of the result of `createMemoryProject`. */
export async function createRowTarget(table, part, idName, loadRow) {
	const { vault, [idName]: id } = await createMemoryProject();
	const { database } = vault.services;
	const key = vault.cipher.getDataKey();
	const address = Buffer.from(`carrel/1/${table}/${id}/${part}`);
	const sqlTable = `${part}s`;
	const validCiphertext = await readCiphertext(database, sqlTable, id);
	return {
		validInput: await cryptography.decryptBytes(key, validCiphertext, address),
		async parseInput(bytes) {
			const ciphertext = await cryptography.encryptBytes(key, bytes, address);
			await writeCiphertext(database, sqlTable, id, ciphertext);
			return loadRow(vault, id);
		},
	};
}

export async function createArchiveFileTarget() {
	return {
		validInput: await encodeArchive(cryptography, ARCHIVE_CONTENT, PASSPHRASE),
		parseInput: (bytes) => decodeArchive(cryptography, bytes, PASSPHRASE),
	};
}

export function createArchiveContentTarget() {
	return { validInput: serializeArchiveContent(ARCHIVE_CONTENT), parseInput: parseArchiveContent };
}

export async function createPackTarget() {
	const { vault, documentId } = await createMemoryProject();
	const entry = await vault.store.replica.findRecordEntry(documentId);
	const key = cryptography.getRandomBytes(32);
	return {
		validInput: `{"formatVersion":1}\n${JSON.stringify(entry)}`,
		async parseInput(bytes) {
			const pack = await cryptography.encryptBytes(key, bytes, Buffer.from("carrel/1/pack"));
			return (await decodePack(cryptography, [key], pack))[0];
		},
	};
}

export async function createKeyFileTarget() {
	return {
		validInput: JSON.stringify((await extendKeyring(cryptography, [], PASSPHRASE)).keyFile),
		parseInput(bytes) {
			const keyFile = parseKeyFile(bytes);
			return keyFile && openKeyFile(cryptography, keyFile, PASSPHRASE);
		},
	};
}

export function createStreamTarget(api, events) {
	const formatEvent = (event) => (api.streamFormat === "sse" ? `data: ${event}\n\n` : `${event}\n`);
	return {
		validInput: events.map(formatEvent).join(""),
		parseInput(bytes) {
			const reader = createReplyReader({ api, baseUrl: "", key: "sk-test" }, () => undefined);
			const splitOffset = Math.floor(bytes.length / 2);
			reader.readChunk(bytes.subarray(0, splitOffset));
			reader.readChunk(bytes.subarray(splitOffset));
			return reader.getResult();
		},
	};
}

export function createNearbyFrameTarget(schema, message) {
	return {
		validInput: JSON.stringify(message),
		parseInput: (bytes) => decodeMessage(schema, bytes),
	};
}

export function createEditorMessageTarget() {
	return {
		validInput: '{"type":"drained","revision":1}',
		parseInput: (bytes) => parsePageMessage(bytes.toString()),
	};
}

export function createConverterMessageTarget(message) {
	const services = createMemoryServices();
	const request = { pageName: "pdf", input: createByteSource(Buffer.from("PDF")) };
	return {
		validInput: JSON.stringify(message),
		parseInput(bytes) {
			const conversion = new Conversion(services, request);
			const sendMessage = (json) => conversion.receiveMessage(json, () => undefined);
			void sendMessage(bytes.toString()).then(() => sendMessage('{"type":"succeeded","result":1}'));
			return conversion.outcome;
		},
	};
}
