import { insertDictation } from "@/src/actions/dictation";
import { deleteSource } from "@/src/actions/sources";
import {
	disableSync,
	dismissConflicts,
	enableSync,
	joinVault,
	mergeWithVault,
	refillSyncDirectory,
	resumeSync,
	supplySyncPassphrase,
	syncVault,
} from "@/src/actions/sync";
import { changePassphrase } from "@/src/actions/vault";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { MARKER } from "../../support/marker-scan";
import { PASSPHRASE } from "../../support/test-device";
import {
	DIRECTORY,
	insertBlobSource,
	joinTestDevice,
	replaceText,
	syncInOrder,
} from "../../support/test-sync";
import { addTestProject, createTestVault } from "../../support/test-vault";
import { createSyncPeer, NEW_PASSPHRASE, type Scenario } from "../scenario-fixture";

function startSync({ vault }) {
	return enableSync(vault, { ...DIRECTORY, name: MARKER }, PASSPHRASE);
}

async function publishVault(app) {
	await startSync(app);
	await syncInOrder(app);
}

/** Publishes the vault, and returns a second device that has joined it. */
async function addPeer(app) {
	await publishVault(app);
	return joinTestDevice({ ...app, disk: app.device.disk }, PASSPHRASE, createSyncPeer(app.device));
}

async function publishOtherVault({ device }) {
	const peer = await createTestVault({ device: createSyncPeer(device) });
	await addTestProject(peer.vault, { name: MARKER, text: MARKER });
	await publishVault(peer);
}

async function addConcurrentEdits(app) {
	const peer = await addPeer(app);
	await replaceText(peer, `${MARKER} on the peer`, 1_000);
	await insertBlobSource(peer, encodeUtf8(MARKER));
	await syncInOrder(peer);
	await insertDictation(app.controller, MARKER);
}

export const SYNC_SCENARIOS: Scenario[] = [
	{
		name: "enableSync",
		prepareApp: async (app) => void (await insertBlobSource(app, encodeUtf8(MARKER))),
		runAction: startSync,
	},
	{ name: "disableSync", prepareApp: publishVault, runAction: ({ vault }) => disableSync(vault) },
	{
		name: "resumeSync",
		prepareApp: (app) => publishVault(app).then(() => disableSync(app.vault)),
		runAction: ({ vault }) => resumeSync(vault, DIRECTORY),
	},
	{
		name: "refillSyncDirectory",
		prepareApp: async (app) => {
			const { disk } = app.device;
			await publishVault(app);
			for (const path of await disk.listPaths())
				if (path.startsWith(DIRECTORY.id)) await disk.deleteFile(path);
		},
		runAction: ({ vault }) => refillSyncDirectory(vault),
	},
	{
		name: "joinVault",
		isFreshInstall: true,
		prepareApp: publishOtherVault,
		runAction: ({ session }) => joinVault(session, DIRECTORY, PASSPHRASE),
	},
	{
		name: "mergeWithVault",
		prepareApp: publishOtherVault,
		runAction: ({ vault }) => mergeWithVault(vault, DIRECTORY, PASSPHRASE, PASSPHRASE),
	},
	{
		name: "syncVault with a conflict",
		prepareApp: addConcurrentEdits,
		runAction: ({ vault }) => syncVault(vault),
	},
	{
		name: "syncVault with a compaction",
		prepareApp: async (app) => {
			const sourceId = await insertBlobSource(app, encodeUtf8(MARKER));
			await publishVault(app);
			await deleteSource(app.vault, sourceId);
		},
		runAction: ({ vault }) => syncVault(vault),
	},
	{
		name: "dismissConflicts",
		prepareApp: async (app) => {
			await addConcurrentEdits(app);
			await syncVault(app.vault);
			await disableSync(app.vault);
		},
		runAction: ({ vault, documentId }) => dismissConflicts(vault, documentId),
	},
	{
		name: "changePassphrase with sync",
		prepareApp: publishVault,
		runAction: ({ vault }) => changePassphrase(vault, PASSPHRASE, NEW_PASSPHRASE),
	},
	{
		name: "supplySyncPassphrase",
		prepareApp: async (app) => {
			const peer = await addPeer(app);
			await changePassphrase(peer.vault, PASSPHRASE, NEW_PASSPHRASE);
			await syncInOrder(peer);
		},
		runAction: ({ vault }) => supplySyncPassphrase(vault, NEW_PASSPHRASE),
	},
];
