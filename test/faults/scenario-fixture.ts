import "../support/dom-parser-global";
import { setImmediate } from "node:timers/promises";
import { readAllFiles } from "@/dev/fakes/disk";
import { createPhoneNode } from "@/dev/fakes/local-network";
import { synchronousCryptography } from "@/dev/fakes/synchronous-cryptography";
import { throwFailure } from "@/scripts/throw-failure";
import { DELETION_DELAY_MS, isDeletionJob } from "@/src/actions/document-deletion-job";
import { ANY_PARENT_ID } from "@/src/stores/record-cache";
import { convertDocument } from "@/webviews/converter/document-import/convert-document";
import { exportDocx } from "@/webviews/converter/docx-export/export-docx";
import { finalizePdf } from "@/webviews/converter/pdf-export/finalize-pdf";
import { exportText } from "@/webviews/converter/text-export/export-text";
import { serveFakeReaders } from "../actions/capture-fixture";
import { replayWrites } from "../support/crash-simulation";
import { MARKER } from "../support/marker-scan";
import { createTestDevice, PASSPHRASE } from "../support/test-device";
import { getStatus } from "../support/test-session";
import { addTestProject, createTestVault, launchApp } from "../support/test-vault";

export const NEW_PASSPHRASE = `${MARKER} passphrase`;
export const NETWORK_NODE = createPhoneNode();

export interface Scenario {
	readonly name: string;
	/** Starts without a vault. Any other scenario starts with one project that has one document. */
	readonly isFreshInstall?: boolean;
	/** Runs once, without faults. The properties of its result are added to the app of each run. */
	prepareApp?(app): Promise<unknown>;
	runAction(app): Promise<unknown>;
	/** The fields of the state in which an interrupted action keeps its partial result by design. */
	readonly partialFields?: string[];
}

/** Every device of a scenario must derive keys in the same way, its peers too. */
export function createScenarioDevice(overrides = {}) {
	return createTestDevice({
		cryptography: synchronousCryptography,
		// A longer reply would add time and no write.
		fixedReply: `${MARKER} reply.`,
		...overrides,
	});
}

let initialProject: ReturnType<typeof createInitialProject>;

async function createInitialProject() {
	const { device, session, vault } = await createTestVault({ device: createScenarioDevice() });
	const { projectId, documentId } = await addTestProject(vault, {
		name: `${MARKER} project`,
		text: `The ${MARKER} supplier never waived the deadline of 3 March 2026.`,
	});
	await session.lockVault();
	return { files: await readAllFiles(device.disk), properties: { projectId, documentId } };
}

export async function launchOnDisk(disk) {
	const app = await launchApp(createScenarioDevice({ disk, networkNode: NETWORK_NODE }));
	serveFakeReaders(app, {
		"document-import": convertDocument,
		"docx-export": exportDocx,
		"pdf-export": finalizePdf,
		"text-export": exportText,
	});
	return app;
}

/** Creates a second device on the sync directory of `device`. */
export function createSyncPeer({ disk }) {
	return createScenarioDevice({ syncProvider: { disk, deviceName: MARKER } });
}

/** Returns the files and app properties from which each run of `scenario` starts. */
export async function prepareScenario({ isFreshInstall, prepareApp }: Scenario) {
	initialProject ??= createInitialProject();
	const start = isFreshInstall ? { files: [], properties: {} } : await initialProject;
	if (!prepareApp) return start;
	const app = await startApp(start);
	const properties = Object.assign({}, start.properties, await prepareApp(app));
	await app.session.lockVault();
	return { files: await readAllFiles(app.device.disk), properties };
}

/** Unlocks a copy of `files`. Sync waits until the app settles, so that its writes can be interrupted. */
export async function startApp({ files, properties }) {
	const app = { ...properties, ...(await launchOnDisk(await replayWrites(files))) };
	if (getStatus(app.session) === "uninitialized") return app;
	app.device.conditions.setActive("syncAccessLost", true);
	const vault = await app.session.unlockWithPassphrase(PASSPHRASE);
	await vault.sync.runSync();
	app.device.conditions.setActive("syncAccessLost", false);
	return { ...app, vault, controller: await vault.documents.openDocument(app.documentId) };
}

/** Waits until the jobs and sync of an unlocked vault have ended. */
export async function settleApp({ device, session }) {
	const { vault } = session.state.getValue();
	if (!vault) return;
	while (vault.store.getRecords("jobs", ANY_PARENT_ID).some(isDeletionJob)) {
		session.recordActivity();
		device.clock.advanceTime(DELETION_DELAY_MS);
		await setImmediate();
	}
	await vault.jobs.waitUntilIdle();
	await vault.sync.runSync();
}

export async function loadTable({ store }, table) {
	return (await store.loadRecords(table, ANY_PARENT_ID)).records;
}

/** Returns the newest record of `table`, once no job is running. */
export async function loadNewestRecord(vault, table) {
	await vault.jobs.waitUntilIdle();
	return (await loadTable(vault, table)).at(-1);
}

/** Converts the failure that a flow reports through its `state` to a rejection. */
export function throwIfFailed(state) {
	if (state.failure) throwFailure(state.failure);
	return state;
}
