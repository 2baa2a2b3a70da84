import type { ReadonlyObservable } from "./observable";

/** A typed address needs no port unless the host found this one in use. */
export const DEFAULT_PORT = 47_615;
export const MAX_MESSAGE_BYTE_COUNT = 1_000_000;

export interface SocketAddress {
	/** An IP address or a name, as in a URL. */
	readonly hostname: string;
	readonly port: number;
}

/** One end of a WebSocket that carries binary messages. No method throws. */
export interface MessageSocket {
	/** Aborts when either end closes, or the connection fails. */
	readonly closeSignal: AbortSignal;
	sendMessage(message: Uint8Array): void;
	/** Returns `undefined` after the last message of a closed socket. Calls must not overlap. */
	receiveMessage(): Promise<Uint8Array | undefined>;
	close(): void;
}

export type AcceptSocket = (socket: MessageSocket, remoteHostname: string) => void;

export interface SocketServer {
	readonly port: number;
	/** Stops listening and advertising. Accepted sockets stay open. */
	close(): void;
}

export interface DiscoveredService extends SocketAddress {
	readonly name: string;
}

export interface LocalNetwork {
	/** The name that paired devices show. It is never advertised. */
	readonly deviceName: string;
	/** False while a phone or tablet has the app in the background. */
	readonly canHost: ReadonlyObservable<boolean>;
	/** Can show the system prompt. Rejects with `localNetworkDenied`. */
	requestPermission(): Promise<void>;
	/** Returns `undefined` if this device has no address. */
	getOwnHostname(): Promise<string | undefined>;
	/** Browses for a few seconds. It never rejects. */
	findServices(): Promise<DiscoveredService[]>;
	/** Messages sent while the socket connects are delivered once it is open. */
	openSocket(address: SocketAddress): MessageSocket;
	/** Listens, and advertises `serviceName`. Rejects with `sharingFailed`. */
	startServer(serviceName: string, acceptSocket: AcceptSocket): Promise<SocketServer>;
}
