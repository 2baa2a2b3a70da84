import { setModelSharing, unpairDevice } from "@/src/actions/nearby";
import { findMarkerPaths, MARKER } from "../support/marker-scan";
import { mockReplies } from "../support/test-branch";
import { launchApp } from "../support/test-vault";
import { waitUntil } from "../support/wait-until";
import {
	connectClient,
	createPairedDevices,
	expectHostToServe,
	recordFrames,
	sendPrompt,
} from "./nearby-fixture";

/** Starts a request that the host's model never finishes. */
async function startStalledRequest(devices) {
	const generateText = mockReplies(devices.host, [{ text: "Half", ending: "stall" }, "Second."]);
	const controller = new AbortController();
	const channel = await connectClient(devices);
	const onTextDelta = jest.fn();
	const outcome = sendPrompt(channel, { signal: controller.signal, onTextDelta }).catch(
		(error) => error,
	);
	await waitUntil(() => onTextDelta.mock.calls.length > 0);
	return { generateText, controller, channel, outcome };
}

function getHostStatus({ session }) {
	return session.resources.nearby.host.state.getValue().status;
}

test("the host serves while its vault is locked", async () => {
	const devices = await createPairedDevices();

	await devices.host.session.lockVault();

	await expectHostToServe(devices);
});

test("a restarted host is found at its new address before it is unlocked", async () => {
	const devices = await createPairedDevices();
	const { device, vault } = devices.host;
	await vault.nearby.host.disableHost();

	const networkNode = { ...device.networkNode, hostname: "192.168.1.41" };
	const app = await launchApp({ ...device, networkNode });
	await waitUntil(() => getHostStatus(app) === "listening");

	await expectHostToServe(devices);
});

test("a phone stops hosting in the background", async () => {
	const devices = await createPairedDevices();

	devices.host.device.isAppActive.setValue(false);
	await waitUntil(() => getHostStatus(devices.host) === "stopped");

	await expect(connectClient(devices)).rejects.toMatchObject({ code: "nearbyUnreachable" });
});

test("a phone hosts again in the foreground", async () => {
	const devices = await createPairedDevices();
	devices.host.device.isAppActive.setValue(false);
	await waitUntil(() => getHostStatus(devices.host) === "stopped");

	devices.host.device.isAppActive.setValue(true);
	await waitUntil(() => getHostStatus(devices.host) === "listening");

	await expectHostToServe(devices);
});

test("a second request starts only when the first has ended", async () => {
	const devices = await createPairedDevices();
	const { generateText, controller } = await startStalledRequest(devices);

	const secondReply = sendPrompt(await connectClient(devices));
	await waitUntil(() => devices.host.vault.nearby.host.requestCount.getValue() === 2);
	expect(generateText).toHaveBeenCalledTimes(1);
	controller.abort();

	expect(await secondReply).toMatchObject({ text: "Second." });
});

test.each([
	["the host unpairs", ({ host, clientId }) => unpairDevice(host.vault, "clients", clientId)],
	["the client unpairs", ({ client, hostId }) => unpairDevice(client.vault, "hosts", hostId)],
	["sharing is turned off", ({ host }) => setModelSharing(host.vault, false)],
	["the host is erased", ({ host }) => host.session.eraseVault()],
])("the model stops when %s", async (_name, endAccess) => {
	const devices = await createPairedDevices();
	const { generateText } = await startStalledRequest(devices);

	await endAccess(devices);

	expect(generateText.mock.calls[0][0].signal.aborted).toBe(true);
});

test("heartbeats keep a request open while the model emits nothing", async () => {
	const devices = await createPairedDevices();
	const frames = recordFrames(devices.client);
	const { channel } = await startStalledRequest(devices);

	for (let heartbeatCount = 0; heartbeatCount < 8; heartbeatCount++) {
		const frameCount = frames.length;
		for (const { device } of [devices.client, devices.host]) device.clock.advanceTime(5_000);
		await waitUntil(() => frames.length > frameCount);
	}

	expect(channel.connection.closeSignal.aborted).toBe(false);
});

test("a failure of the host's model reaches the client with its reason", async () => {
	const devices = await createPairedDevices();
	mockReplies(devices.host, [{ text: "Half", ending: "failure" }]);

	await expect(sendPrompt(await connectClient(devices))).rejects.toMatchObject({
		code: "nearbyRequestFailed",
		params: { hostMessage: "The model stopped unexpectedly." },
	});
});

test("the app's own reason is kept although the prompt has its words", async () => {
	const devices = await createPairedDevices();
	mockReplies(devices.host, [{ text: "Half", ending: "failure" }]);

	const reply = sendPrompt(await connectClient(devices), {}, "The clock stopped unexpectedly.");

	await expect(reply).rejects.toMatchObject({
		params: { hostMessage: "The model stopped unexpectedly." },
	});
});

test("the host stores no prompt", async () => {
	const devices = await createPairedDevices();
	const writeStatements = jest.spyOn(devices.host.vault.writeQueue, "writeStatements");

	await sendPrompt(await connectClient(devices), {}, MARKER);

	expect(writeStatements).not.toHaveBeenCalled();
	expect(await findMarkerPaths(devices.host.device)).toEqual([]);
});

test("erasing deletes the pair keys", async () => {
	const { host } = await createPairedDevices();

	await host.session.eraseVault();

	expect(await host.services.keychain.readPairings()).toBeUndefined();
});

test("erasing stops the host", async () => {
	const { host } = await createPairedDevices();

	await host.session.eraseVault();

	expect(getHostStatus(host)).toBe("stopped");
});
