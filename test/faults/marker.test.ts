import { inspect } from "node:util";
import { zipSync } from "fflate";
import { readAllFiles } from "@/dev/fakes/disk";
import { getErrorMessage } from "@/src/services/app-error";
import { recordWrites } from "../support/crash-simulation";
import { MARKER, scanFiles } from "../support/marker-scan";
import { readAllRecords } from "./device-state";
import { prepareScenario, settleApp, startApp } from "./scenario-fixture";
import { FAILURE_SCENARIOS } from "./scenarios/failures";
import { READ_ONLY_SCENARIOS } from "./scenarios/read-only";
import { WRITING_SCENARIOS } from "./scenarios/writing";

/** Every version of every file, so that plaintext which is deleted again is found too. */
const writes = [];
const remainingFiles = [];
const sharedFiles = [];
const errors = [];
const failedScenarioNames = [];
const consoleCalls = [];
const decryptedRecords = [];

function describeValue(path, value) {
	return { path, bytes: Buffer.from(inspect(value, { depth: null, maxStringLength: null })) };
}

async function runScenario(scenario, start, { isDiskFull }) {
	const app = await startApp(start);
	const { conditions, disk, receiveFile } = app.device;
	const scenarioWrites = recordWrites(disk);
	conditions.setActive("diskFull", isDiskFull);
	await scenario.runAction(app).catch((error) => {
		if (!isDiskFull) failedScenarioNames.push(scenario.name);
		errors.push(describeValue(scenario.name, [error, getErrorMessage(error)]));
	});
	await settleApp(app);

	remainingFiles.push(...(await readAllFiles(disk)));
	const { vault } = app.session.state.getValue();
	for (const entry of vault ? await readAllRecords(vault) : [])
		decryptedRecords.push(describeValue(entry.table, JSON.stringify(entry)));
	await app.session.lockVault();
	writes.push(...start.files, ...scenarioWrites);
	for (const [{ name, bytes }] of receiveFile.mock.calls) {
		sharedFiles.push(describeValue(`${scenario.name}: name`, name));
		sharedFiles.push({ path: `${scenario.name}: content`, bytes });
	}
}

function selectFiles(files, pathPrefix) {
	const selectedFiles = files.filter(({ path }) => path.startsWith(pathPrefix));
	expect(selectedFiles.length).toBeGreaterThan(0);
	return [...new Set(selectedFiles)];
}

beforeAll(async () => {
	for (const level of ["debug", "error", "info", "log", "trace", "warn"] as const) {
		jest
			.spyOn(console, level)
			.mockImplementation((...args) => void consoleCalls.push(describeValue(level, args)));
	}
});

describe("after every feature is used with a marker in each text", () => {
	for (const scenario of [...WRITING_SCENARIOS, ...READ_ONLY_SCENARIOS, ...FAILURE_SCENARIOS]) {
		beforeAll(async () => {
			const start = await prepareScenario(scenario);
			await runScenario(scenario, start, { isDiskFull: false });
			if (WRITING_SCENARIOS.includes(scenario))
				await runScenario(scenario, start, { isDiskFull: true });
		});
	}

	test("no write to the database, a blob, a model, a preference or the sync directory holds it", () => {
		const files = [...new Set(writes)].filter(
			({ path }) => !/^(?:keychain|temporary)\//.test(path),
		);

		expect(new Set(files.map(({ path }) => path.split("/")[0]))).toEqual(
			new Set(["vault.db", "blobs", "models", "preferences", "sync"]),
		);
		expect(scanFiles(files)).toEqual([]);
	});

	test("no keychain item's name holds it", () => {
		const names = selectFiles(writes, "keychain/").map(({ path }) => ({ path }));

		expect(scanFiles(names)).toEqual([]);
	});

	test("the keychain holds it only as a provider's key and a paired device's name", () => {
		expect(new Set(scanFiles(selectFiles(writes, "keychain/")))).toEqual(
			new Set(["keychain/ollama-secondary", "keychain/pairings"]),
		);
	});

	test("no temporary file outlasts its action", () => {
		expect(remainingFiles.filter(({ path }) => path.startsWith("temporary/"))).toEqual([]);
	});

	test("no console output holds it", () => {
		expect(scanFiles(consoleCalls)).toEqual([]);
	});

	test("only the failure scenarios fail while the disk has space", () => {
		expect(failedScenarioNames).toEqual(FAILURE_SCENARIOS.map(({ name }) => name));
	});

	test("no error holds it", () => {
		expect(scanFiles(errors)).toEqual([]);
	});

	test.each(["backup", "exportArchive"])("the file of %s does not hold it", (name) => {
		expect(scanFiles(selectFiles(sharedFiles, name))).toEqual([]);
	});

	test("the scan finds it in the plaintext exports", () => {
		expect(scanFiles(sharedFiles)).toEqual([
			"export as Markdown: content",
			"export as Word: content",
			"export as PDF: content",
			"exportOriginalPdf: content",
		]);
	});

	test("the scan finds it in each table that has text, once that is decrypted", () => {
		expect([...new Set(scanFiles(decryptedRecords))].sort()).toEqual([
			"allowedTerms",
			"branches",
			"clips",
			"crossings",
			"dismissedNames",
			"documents",
			"entities",
			"extractions",
			"formDrafts",
			"linkRequests",
			"messages",
			"projects",
			"providers",
			"searchGuardStates",
			"searchRequests",
			"settings",
			"sources",
			"versions",
		]);
	});
});

test.each([
	["a file name", MARKER, Buffer.alloc(0)],
	["UTF-8", "file", Buffer.from(`a${MARKER}b`)],
	["UTF-16LE", "file", Buffer.from(MARKER, "utf16le")],
	["UTF-16BE", "file", Buffer.from(MARKER, "utf16le").swap16()],
	["hexadecimal", "file", Buffer.from(Buffer.from(MARKER).toString("hex"))],
	["a ZIP file", "file", zipSync({ entry: Buffer.from(MARKER.repeat(10)) })],
	["aligned base64", "file", Buffer.from(btoa(MARKER))],
	["base64 at offset 1", "file", Buffer.from(btoa(`a${MARKER}b`))],
	["base64 at offset 2", "file", Buffer.from(btoa(`ab${MARKER}c`))],
])("the scan detects the marker in %s", (_name, path, bytes) => {
	expect(scanFiles([{ path, bytes }])).toEqual([path]);
});
