import { once } from "node:events";
import { connect } from "node:net";
import { WebSocket } from "ws";
import { LOOPBACK_HOSTNAME } from "@/dev/fakes/loopback-network";
import { unpairDevice } from "@/src/actions/nearby";
import { Connection } from "@/src/nearby/connection";
import { HANDSHAKE_TIMEOUT_MS, receiveClientHello, runHostHandshake } from "@/src/nearby/handshake";
import { requestSchema, statusSchema } from "@/src/nearby/messages";
import { getErrorMessage } from "@/src/services/app-error";
import { MAX_MESSAGE_BYTE_COUNT } from "@/src/services/local-network";
import { mockReplies } from "../support/test-branch";
import {
	connectClient,
	createPairedDevices,
	expectHostToServe,
	recordFrames,
	sendPrompt,
} from "./nearby-fixture";

const CLOSE_CODE_TOO_LARGE = 1009;

function createLoopbackDevices() {
	return createPairedDevices({ isLoopback: true });
}

async function openRawWebSocket({ address }) {
	const webSocket = new WebSocket(`ws://${address}`);
	await once(webSocket, "open");
	return webSocket;
}

/** Encrypts the channel's next request and returns it unsent. */
async function sealStatusRequest(channel) {
	const sendFrame = jest.spyOn(channel.connection, "sendFrame").mockReturnValueOnce(undefined);
	await channel.sendMessage(requestSchema, { type: "status" });
	return sendFrame.mock.calls[0][0];
}

function receiveStatus(channel) {
	return channel.receiveMessage(statusSchema, HANDSHAKE_TIMEOUT_MS);
}

test("the host completes the WebSocket handshake with the ws client", async () => {
	const webSocket = await openRawWebSocket(await createLoopbackDevices());

	expect(webSocket.readyState).toBe(WebSocket.OPEN);
});

describe("the host keeps serving after it refuses", () => {
	let devices: Awaited<ReturnType<typeof createLoopbackDevices>>;
	beforeEach(async () => {
		devices = await createLoopbackDevices();
	});
	afterEach(() => expectHostToServe(devices));

	test("an unpaired device", async () => {
		const { store, client } = devices.client.vault.nearby;
		const host = await client.loadHost(devices.hostId);
		await store.addDevice("hosts", { ...host, id: "unpaired", pairKey: "ab".repeat(32) });

		await expect(client.connectToHost("unpaired")).rejects.toMatchObject({
			code: "nearbyNotPaired",
		});
	});

	test("a repeated frame", async () => {
		const channel = await connectClient(devices);
		const frame = await sealStatusRequest(channel);
		channel.connection.sendFrame(frame);
		await receiveStatus(channel);

		channel.connection.sendFrame(frame);

		await expect(receiveStatus(channel)).rejects.toMatchObject({ code: "connectionLost" });
	});

	test("a frame from another connection", async () => {
		const frame = await sealStatusRequest(await connectClient(devices));
		const channel = await connectClient(devices);

		channel.connection.sendFrame(frame);

		await expect(receiveStatus(channel)).rejects.toMatchObject({ code: "connectionLost" });
	});

	test("an altered frame", async () => {
		const channel = await connectClient(devices);
		const frame = await sealStatusRequest(channel);
		frame[0] ^= 1;

		channel.connection.sendFrame(frame);

		await expect(receiveStatus(channel)).rejects.toMatchObject({ code: "connectionLost" });
	});

	test("an oversized frame", async () => {
		const webSocket = await openRawWebSocket(devices);

		webSocket.send(new Uint8Array(MAX_MESSAGE_BYTE_COUNT), { fin: false });
		webSocket.send(new Uint8Array(1));

		expect((await once(webSocket, "close"))[0]).toBe(CLOSE_CODE_TOO_LARGE);
	});

	test("another protocol version", async () => {
		const webSocket = await openRawWebSocket(devices);

		webSocket.send(Buffer.from(JSON.stringify({ version: 2 })));

		const [reply] = await once(webSocket, "message");
		expect(JSON.parse(reply)).toEqual({ type: "refused", code: "nearbyVersionUnsupported" });
	});

	test.each(["not HTTP\r\n\r\n", "GET / HTTP/1.1\r\n\r\n"])("the request %j", async (request) => {
		const socket = connect(devices.port, LOOPBACK_HOSTNAME).resume();

		socket.write(request);

		await expect(once(socket, "close")).resolves.toEqual([false]);
	});

	test("a client that sends nothing", async () => {
		const webSocket = await openRawWebSocket(devices);

		devices.host.device.clock.advanceTime(HANDSHAKE_TIMEOUT_MS);

		await once(webSocket, "close");
		expect(webSocket.readyState).toBe(WebSocket.CLOSED);
	});
});

test("a removed device is refused", async () => {
	const devices = await createLoopbackDevices();

	await unpairDevice(devices.host.vault, "clients", devices.clientId);

	await expect(connectClient(devices)).rejects.toMatchObject({ code: "nearbyNotPaired" });
});

test("the client refuses a host that lacks the pair key", async () => {
	const devices = await createPairedDevices();
	const { servers, hostname } = devices.host.device.networkNode;
	servers.get(hostname).acceptSocket = async (socket) => {
		const connection = new Connection(socket, devices.host.device.clock);
		const hello = await receiveClientHello(connection);
		const channel = await runHostHandshake(connection, hello, new Uint8Array(32));
		await channel.sendMessage(statusSchema, { model: null });
	};

	await expect(connectClient(devices)).rejects.toMatchObject({ code: "nearbyMessageInvalid" });
});

test("the client does not send a prompt over the size limit", async () => {
	const channel = await connectClient(await createPairedDevices());

	await expect(sendPrompt(channel, {}, "a".repeat(MAX_MESSAGE_BYTE_COUNT))).rejects.toMatchObject({
		code: "nearbyMessageTooLarge",
	});
});

test("the host names the limit if its reply is too large for a frame", async () => {
	const devices = await createPairedDevices();
	mockReplies(devices.host, ["a".repeat(MAX_MESSAGE_BYTE_COUNT)]);

	const message = await sendPrompt(await connectClient(devices)).catch(getErrorMessage);

	expect(message).toContain("1 MB");
});

test("tokens of different lengths have frames of one length", async () => {
	const devices = await createPairedDevices();
	const frames = recordFrames(devices.client);
	const frameLengths = new Set();

	await sendPrompt(await connectClient(devices), {
		onTextDelta: () => frameLengths.add(frames.at(-1).length),
	});

	expect(frameLengths.size).toBe(1);
});
