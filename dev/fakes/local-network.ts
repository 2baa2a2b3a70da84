import { AppError } from "@/src/services/app-error";
import { DEFAULT_PORT, type LocalNetwork, type MessageSocket } from "@/src/services/local-network";
import { MessageQueue } from "@/src/services/message-queue";
import type { FakeDevice, NetworkNode } from "./fake-device";

/** With the `connectionDrop` condition, a socket closes after the host has sent this many messages. */
const MESSAGE_COUNT_BEFORE_DROP = 10;

export function createPhoneNode(): NetworkNode {
	return { deviceName: "Sample phone", hostname: "192.168.1.23", servers: new Map() };
}

export function createFakeLocalNetwork({
	conditions,
	isAppActive,
	networkNode: { deviceName, hostname, servers } = createPhoneNode(),
}: Pick<FakeDevice, "conditions" | "isAppActive" | "networkNode">): LocalNetwork {
	return {
		deviceName,
		canHost: isAppActive,
		requestPermission: async () => {
			if (conditions.isActive("permissionDenied"))
				throw new AppError("localNetworkDenied", "the fake local network permission is denied");
		},
		getOwnHostname: async () => (conditions.isActive("offline") ? undefined : hostname),
		findServices: async () =>
			conditions.isActive("offline")
				? []
				: [...servers].map(([hostname, { name }]) => ({ name, hostname, port: DEFAULT_PORT })),
		openSocket: (address) => {
			const clientQueue = new MessageQueue();
			const hostQueue = new MessageQueue();
			const hostSocket = createSocket(hostQueue, clientQueue);
			let messageCount = 0;

			function sendOrDropMessage(message: Uint8Array): void {
				messageCount += 1;
				if (messageCount > MESSAGE_COUNT_BEFORE_DROP && conditions.isActive("connectionDrop"))
					hostSocket.close();
				else hostSocket.sendMessage(message);
			}

			const server = address.port === DEFAULT_PORT ? servers.get(address.hostname) : undefined;
			if (server) server.acceptSocket({ ...hostSocket, sendMessage: sendOrDropMessage }, hostname);
			else hostSocket.close();
			return createSocket(clientQueue, hostQueue);
		},
		startServer: async (name, acceptSocket) => {
			servers.set(hostname, { name, acceptSocket });
			return { port: DEFAULT_PORT, close: () => void servers.delete(hostname) };
		},
	};
}

function createSocket(ownQueue: MessageQueue, peerQueue: MessageQueue): MessageSocket {
	return {
		closeSignal: ownQueue.closeSignal,
		sendMessage: (message) => peerQueue.addMessage(message),
		receiveMessage: () => ownQueue.takeMessage(),
		close: () => {
			ownQueue.closeQueue();
			peerQueue.closeQueue();
		},
	};
}
