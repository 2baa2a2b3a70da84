import { AppState, DeviceEventEmitter, PermissionsAndroid } from "react-native";
import { ManualClock } from "@/dev/fakes/manual-clock";
import { createLocalNetwork } from "@/src/device/local-network/local-network";
import { waitUntil } from "../support/wait-until";
import { nativeTcpSockets, nativeZeroconf } from "./native/network-modules";

const SOCKET_ID = 5_000;

/** The sample handshake of RFC 6455, section 1.3. */
const UPGRADE_REQUEST = [
	"GET / HTTP/1.1",
	"Upgrade: websocket",
	"Connection: Upgrade",
	"Sec-WebSocket-Key: dGhlIHNhbXBsZSBub25jZQ==",
	"Sec-WebSocket-Version: 13",
	"\r\n",
].join("\r\n");

async function acceptUpgrade() {
	const acceptSocket = jest.fn();
	await createLocalNetwork(new ManualClock(0)).startServer("Carrel TEST", acceptSocket);
	const [id] = nativeTcpSockets.listen.mock.lastCall;
	const info = { id: SOCKET_ID + id, connection: { remoteAddress: "192.168.1.23" } };
	DeviceEventEmitter.emit("connection", { id, info });
	DeviceEventEmitter.emit("data", { id: info.id, data: btoa(UPGRADE_REQUEST) });
	return acceptSocket.mock.lastCall[0];
}

test("the server responds to a WebSocket upgrade", async () => {
	await acceptUpgrade();

	expect(atob(nativeTcpSockets.write.mock.lastCall[1])).toContain("s3pPLMBiTxaQ9kYGzzhZRbK+xOo=");
});

test("a closed socket is destroyed only after its last write", async () => {
	(await acceptUpgrade()).close();
	await Promise.resolve();
	expect(nativeTcpSockets.destroy).not.toHaveBeenCalled();

	const [id, , msgId] = nativeTcpSockets.write.mock.lastCall;
	DeviceEventEmitter.emit("written", { id, msgId });
	await Promise.resolve();

	expect(nativeTcpSockets.destroy).toHaveBeenCalledWith(id);
});

test.each(["end", "close", "error"])("nothing is written after the %s event", async (eventName) => {
	const socket = await acceptUpgrade();
	const [id] = nativeTcpSockets.write.mock.lastCall;
	nativeTcpSockets.write.mockClear();

	DeviceEventEmitter.emit(eventName, { id });
	socket.sendMessage(Uint8Array.of(1));

	expect(nativeTcpSockets.write).not.toHaveBeenCalled();
});

test("the server binds any free port if the default is in use", async () => {
	nativeTcpSockets.listen.mockImplementationOnce((id) =>
		DeviceEventEmitter.emit("error", { id, error: "Address already in use" }),
	);

	const server = await createLocalNetwork(new ManualClock(0)).startServer("Carrel TEST", jest.fn());

	expect(server.port).toBe(50_000);
});

test("closing the server unpublishes its service", async () => {
	const server = await createLocalNetwork(new ManualClock(0)).startServer("Carrel TEST", jest.fn());

	server.close();

	await waitUntil(() => nativeZeroconf.unregisterService.mock.lastCall);
	expect(nativeZeroconf.unregisterService.mock.lastCall[0]).toBe("Carrel TEST");
});

test("discovery returns the IPv4 addresses of resolved services", async () => {
	const clock = new ManualClock(0);
	const services = createLocalNetwork(clock).findServices();

	DeviceEventEmitter.emit("RNZeroconfFound", { name: "Unresolved" });
	const addresses = ["fe80::1", "192.168.1.40"];
	DeviceEventEmitter.emit("RNZeroconfResolved", { name: "Carrel TEST", port: 5_000, addresses });
	clock.advanceTime(5_000);

	expect(await services).toEqual([{ name: "Carrel TEST", hostname: "192.168.1.40", port: 5_000 }]);
});

test("a denied permission rejects with localNetworkDenied", async () => {
	nativeZeroconf.checkLocalNetworkAccess.mockResolvedValueOnce("denied");
	jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("denied");

	await expect(createLocalNetwork(new ManualClock(0)).requestPermission()).rejects.toMatchObject({
		code: "localNetworkDenied",
	});
});

test.each([
	["inactive", true],
	["background", false],
])("in the app state %s, canHost is %s", (state, expected) => {
	const { canHost } = createLocalNetwork(new ManualClock(0));

	AppState.addEventListener.mock.lastCall[1](state);

	expect(canHost.getValue()).toBe(expected);
});
