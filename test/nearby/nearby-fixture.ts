import { createPhoneNode } from "@/dev/fakes/local-network";
import { createLoopbackSockets, LOOPBACK_HOSTNAME } from "@/dev/fakes/loopback-network";
import { pairDevice, setModelSharing } from "@/src/actions/nearby";
import { requestReply } from "@/src/nearby/reply-stream";
import { PASSAGE } from "../support/test-branch";
import { addTestCleanup } from "../support/test-cleanup";
import { createTestDevice } from "../support/test-device";
import { addTestProject, createTestVault } from "../support/test-vault";

/** Creates a sharing host and a client with one project, on an in-process network or loopback TCP. */
export async function createDevices({ isLoopback = false, ...projectOptions } = {}) {
	const clientNode = createPhoneNode();
	const hostNode = { ...clientNode, deviceName: "Desk", hostname: "192.168.1.40" };
	const host = await createTestVault({ device: createTestDevice({ networkNode: hostNode }) });
	const app = await createTestVault({ device: createTestDevice({ networkNode: clientNode }) });
	const project = await addTestProject(app.vault, { text: PASSAGE, ...projectOptions });
	if (isLoopback)
		for (const { services } of [host, app])
			Object.assign(services.localNetwork, createLoopbackSockets());

	addTestCleanup(() => host.vault.nearby.host.disableHost());
	await setModelSharing(host.vault, true);
	const { port } = host.vault.nearby.host.state.getValue();
	const address = `${isLoopback ? LOOPBACK_HOSTNAME : hostNode.hostname}:${port}`;
	return {
		host,
		client: { ...app, ...project },
		offer: host.vault.nearby.host.offer,
		address,
		port,
	};
}

export async function createPairedDevices(options = {}) {
	const devices = await createDevices(options);
	const { id: hostId } = await enterCode(devices, devices.offer.openOffer());
	const clientId = getPairings(devices.client).ownDeviceId;
	return { ...devices, hostId, clientId };
}

export function enterCode({ client, address }, code) {
	return pairDevice(client.vault, { address, code });
}

export function getPairings({ session }) {
	return session.resources.nearby.store.pairings.getValue();
}

export function connectClient({ client, hostId }) {
	return client.vault.nearby.client.connectToHost(hostId);
}

export function sendPrompt(channel, options = {}, prompt = "Write.") {
	return requestReply(channel, prompt, {
		maxOutputTokenCount: 16,
		signal: new AbortController().signal,
		onTextDelta: () => undefined,
		...options,
	});
}

export async function expectHostToServe(devices) {
	const { text } = await sendPrompt(await connectClient(devices));
	expect(text).toContain("sample reply");
}

/** Collects the frames of the client's later sockets, in both directions and without the mask. */
export function recordFrames({ services: { localNetwork } }) {
	const frames = [];
	const { openSocket } = localNetwork;
	localNetwork.openSocket = (address) => {
		const socket = openSocket(address);
		return {
			...socket,
			sendMessage: (frame) => {
				frames.push(frame);
				socket.sendMessage(frame);
			},
			receiveMessage: async () => {
				const frame = await socket.receiveMessage();
				if (frame) frames.push(frame);
				return frame;
			},
		};
	};
	return frames;
}
