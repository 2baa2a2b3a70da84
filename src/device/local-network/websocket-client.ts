import type { MessageSocket, SocketAddress } from "@/src/services/local-network";
import { MessageQueue } from "@/src/services/message-queue";

export function openWebSocket({ hostname, port }: SocketAddress): MessageSocket {
	const queue = new MessageQueue();
	const webSocket = new WebSocket(`ws://${hostname}:${port}/`);
	webSocket.binaryType = "arraybuffer";
	const opening = new Promise((resolve) => webSocket.addEventListener("open", resolve));

	function closeSocket(): void {
		queue.closeQueue();
		webSocket.close();
	}

	// Android ignores a close during the connection attempt, and opens the socket afterwards.
	webSocket.addEventListener("open", () => {
		if (queue.closeSignal.aborted) webSocket.close();
	});
	webSocket.addEventListener("message", ({ data }) => {
		if (typeof data === "string") closeSocket();
		else queue.addMessage(new Uint8Array(data));
	});
	webSocket.addEventListener("error", () => queue.closeQueue());
	webSocket.addEventListener("close", () => queue.closeQueue());

	return {
		closeSignal: queue.closeSignal,
		sendMessage: (message) =>
			void opening.then(() => {
				if (!queue.closeSignal.aborted) webSocket.send(message.slice());
			}),
		receiveMessage: () => queue.takeMessage(),
		close: closeSocket,
	};
}
