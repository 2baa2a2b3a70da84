import { Buffer } from "buffer";
import websocketDriver from "websocket-driver";
import { AppError } from "@/src/services/app-error";
import {
	type AcceptSocket,
	MAX_MESSAGE_BYTE_COUNT,
	type MessageSocket,
	type SocketAddress,
	type SocketServer,
} from "@/src/services/local-network";
import { MessageQueue } from "@/src/services/message-queue";

/** The common interface of react-native-tcp-socket's and Node's sockets. */
interface TcpSocket {
	readonly remoteAddress?: string;
	on(event: "data", listener: (bytes: Uint8Array | string) => void): unknown;
	on(event: "end" | "close" | "error", listener: () => void): unknown;
	setNoDelay(noDelay: boolean): unknown;
	write(bytes: Uint8Array, encoding: undefined, onWritten: () => void): unknown;
	destroy(): unknown;
}

interface TcpServer {
	on(event: "error", listener: () => void): unknown;
	listen(options: { host: string; port: number }, onListening: () => void): unknown;
	address(): { port?: number } | string | null;
	close(): unknown;
}

/** Rejects with `sharingFailed`. A socket is accepted before its upgrade, so timeouts cover that. */
export function startWebSocketServer(
	createTcpServer: (onConnection: (tcpSocket: TcpSocket) => void) => TcpServer,
	{ hostname, port }: SocketAddress,
	acceptSocket: AcceptSocket,
): Promise<SocketServer> {
	return new Promise((resolve, reject) => {
		const server = createTcpServer((tcpSocket) =>
			acceptSocket(upgradeSocket(tcpSocket), tcpSocket.remoteAddress ?? ""),
		);
		server.on("error", () =>
			reject(new AppError("sharingFailed", `cannot listen on port ${port}`)),
		);
		server.listen({ host: hostname, port }, () => {
			const address = server.address();
			const boundPort = typeof address === "string" ? undefined : address?.port;
			resolve({ port: boundPort ?? port, close: () => void server.close() });
		});
	});
}

function upgradeSocket(tcpSocket: TcpSocket): MessageSocket {
	const queue = new MessageQueue();
	const driver = websocketDriver.server({ maxLength: MAX_MESSAGE_BYTE_COUNT });
	let lastWrite = Promise.resolve();
	let isWritable = true;

	function closeSocket(): void {
		if (queue.closeSignal.aborted) return;
		queue.closeQueue();
		driver.close();
		isWritable = false;
		// Android discards the pending writes of a socket that is ended or destroyed.
		void lastWrite.then(() => tcpSocket.destroy());
	}

	/** On Android, a write to a socket that has ended throws in native code and crashes the app. */
	function closeWithoutWriting(): void {
		isWritable = false;
		closeSocket();
	}

	driver.io.on("data", (bytes) => {
		if (!isWritable) return;
		lastWrite = new Promise((resolve) => tcpSocket.write(bytes, undefined, () => resolve()));
	});
	driver.on("connect", () => driver.start());
	driver.on("message", ({ data }) => {
		if (typeof data === "string") closeSocket();
		else queue.addMessage(new Uint8Array(data));
	});
	driver.on("error", closeSocket);
	driver.on("close", closeSocket);

	tcpSocket.setNoDelay(true);
	tcpSocket.on("data", (bytes) => {
		try {
			driver.parse(bytes);
		} catch {
			// The HTTP parser throws for some malformed requests.
			closeSocket();
		}
	});
	tcpSocket.on("end", closeWithoutWriting);
	tcpSocket.on("error", closeWithoutWriting);
	tcpSocket.on("close", closeWithoutWriting);

	return {
		closeSignal: queue.closeSignal,
		sendMessage: (message) => void driver.binary(Buffer.from(message)),
		receiveMessage: () => queue.takeMessage(),
		close: closeSocket,
	};
}
