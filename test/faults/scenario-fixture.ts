import { setImmediate } from "node:timers/promises";
import * as fakeCryptography from "@/dev/fakes/cryptography";
import { createPhoneNode } from "@/dev/fakes/local-network";
import * as sampleReplies from "@/dev/fakes/sample-replies";
import { DELETION_DELAY_MS, isDeletionJob } from "@/src/actions/document-deletion-job";
import { AppError } from "@/src/services/app-error";
import { ANY_PARENT_ID } from "@/src/stores/record-cache";
import { convertDocument } from "@/webviews/converter/document-import/convert-document";
import { exportText } from "@/webviews/converter/text-export/export-text";
import { serveFakeReaders } from "../actions/capture-fixture";
import { readAllFiles, replayWrites } from "../support/crash-simulation";
import { MARKER } from "../support/marker-scan";
import { createTestDevice, PASSPHRASE } from "../support/test-device";
import { getStatus } from "../support/test-session";
import { createTestProject, launchApp } from "../support/test-vault";
import { NODE_CRYPTOGRAPHY } from "./node-cryptography";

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

jest
	.spyOn(fakeCryptography, "createWebCryptography")
	.mockImplementation(() => ({ ...NODE_CRYPTOGRAPHY }));
// A longer reply would add time and no write.
jest.spyOn(sampleReplies, "createSampleReply").mockReturnValue(`${MARKER} reply.`);

let initialProject: ReturnType<typeof createInitialProject>;

async function createInitialProject() {
	const { device, session, projectId, documentId } = await createTestProject({
		name: `${MARKER} project`,
		text: `The ${MARKER} supplier never waived the deadline of 3 March 2026.`,
	});
	await session.lockVault();
	return { files: await readAllFiles(device.disk), properties: { projectId, documentId } };
}

export async function launchOnDisk(disk) {
	const app = await launchApp(createTestDevice({ disk, networkNode: NETWORK_NODE }));
	serveFakeReaders(app, { "document-import": convertDocument, "text-export": exportText });
	return app;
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
	if (state.failure)
		throw new AppError(state.failure.code, "state has a failure", state.failure.params);
	return state;
}
