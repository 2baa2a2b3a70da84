import { inspect } from "node:util";
import { sendControlRequest } from "@/src/network/gateway";
import { createTestProject, restartAndUnlock } from "../support/test-vault";
import {
	addProtectedEntity,
	keepProjectResearchLocal,
	keepVaultResearchLocal,
	loadCrossings,
	screenText,
	sendPayload,
} from "./gateway-fixture";
import { startLoopbackServer } from "./loopback-server";

const TEXT = "Harlow Mills contract breach";

async function prepareRequest(writeResponse?) {
	const app = await createTestProject();
	const server = await startLoopbackServer(writeResponse);
	return { app, server, payload: await screenText(app, TEXT) };
}

test("the outbound Crossing is stored before the request arrives", async () => {
	const { app, server, payload } = await prepareRequest(async (response) =>
		response.end((await loadCrossings(app))[0].payload),
	);

	const { body } = await sendPayload(app, payload, server.url);

	expect(Buffer.from(body).toString()).toBe(TEXT);
});

test("a name protected after screening stops the request and is logged as blocked", async () => {
	const { app, server, payload } = await prepareRequest();
	await addProtectedEntity(app, "Harlow Mills");

	await expect(sendPayload(app, payload, server.url)).rejects.toMatchObject({
		code: "protectedTermFound",
	});

	expect(server.requests).toEqual([]);
	expect(await loadCrossings(app)).toMatchObject([{ screenResult: "blocked", payload: TEXT }]);
});

test("a name committed immediately before the Crossing stops the request", async () => {
	const { app, server, payload } = await prepareRequest();
	const { store } = app.vault;
	jest.spyOn(store, "commitChanges").mockImplementationOnce((changes) => {
		void addProtectedEntity(app, "Harlow Mills");
		return store.commitChanges(changes);
	});

	await expect(sendPayload(app, payload, server.url)).rejects.toMatchObject({
		code: "protectedTermFound",
	});
});

test("an unreadable entity stops the request", async () => {
	const { app, server, payload } = await prepareRequest();
	const { id } = await addProtectedEntity(app, "Dana Okafor");
	await app.services.database.runTransaction([
		{ sql: "UPDATE records SET ciphertext = zeroblob(64) WHERE id = ?", params: [id] },
	]);
	const restartedApp = await restartAndUnlock(app.device);

	await expect(sendPayload(restartedApp, payload, server.url)).rejects.toMatchObject({
		code: "entityUnreadable",
	});
	expect(server.requests).toEqual([]);
});

test.each([
	["a full disk", "storageFull", ({ device }) => device.conditions.setActive("diskFull", true)],
	["being offline", "offline", ({ device }) => device.conditions.setActive("offline", true)],
	["the vault's keepResearchLocal", "researchKeptLocal", keepVaultResearchLocal],
	["the project's keepResearchLocal", "researchKeptLocal", keepProjectResearchLocal],
])("%s stops the request without a Crossing", async (_cause, code, applyCause) => {
	const { app, server, payload } = await prepareRequest();
	await applyCause(app);

	await expect(sendPayload(app, payload, server.url)).rejects.toMatchObject({ code });

	expect(server.requests).toEqual([]);
	expect(await loadCrossings(app)).toEqual([]);
});

test("a payload screened before a lock is not sent after it", async () => {
	const { app, server, payload } = await prepareRequest();
	await app.session.lockVault();

	await expect(sendPayload(app, payload, server.url)).rejects.toMatchObject({
		code: "vaultLocked",
	});
});

test("a privileged project cannot use the ai channel", async () => {
	const app = await createTestProject({ privileged: true });
	const server = await startLoopbackServer();

	await expect(
		sendPayload(app, await screenText(app, TEXT), server.url, { channel: "ai" }),
	).rejects.toMatchObject({ code: "cloudForbidden" });
});

test("a transport error holds nothing of the request", async () => {
	const { app, server, payload } = await prepareRequest((response) => response.destroy());

	const error = await sendPayload(app, payload, server.url).catch((error) => error);

	expect(error).toMatchObject({ name: "AppError", code: "hostUnreachable" });
	expect(inspect(error, { depth: null, showHidden: true })).not.toContain("Harlow");
});

test("requests omit cookies and bypass the cache", async () => {
	const { app, server, payload } = await prepareRequest();
	const transport = jest.spyOn(app.services, "httpTransport");

	await sendPayload(app, payload, server.url);

	expect(transport.mock.calls[0]?.[1]).toMatchObject({
		credentials: "omit",
		headers: { "Cache-Control": "no-store" },
	});
});

test("a control request writes no Crossing", async () => {
	const { app, server } = await prepareRequest();

	await sendControlRequest(
		app.vault,
		{ method: "GET", url: server.url },
		{ timeoutMs: 1_000, maxResponseByteCount: 10 },
	);

	expect(server.requests).toHaveLength(1);
	expect(await loadCrossings(app)).toEqual([]);
});
