import { createServer } from "node:net";
import { WebSocket } from "ws";
import { openWebSocket } from "@/src/device/local-network/websocket-client";
import { startWebSocketServer } from "@/src/device/local-network/websocket-server";
import type { LocalNetwork } from "@/src/services/local-network";

export const LOOPBACK_HOSTNAME = "127.0.0.1";

/** The phone's WebSocket client and server, over Node's TCP on a free loopback port. */
export function createLoopbackSockets(): Pick<LocalNetwork, "openSocket" | "startServer"> {
	// Node 20 has no global WebSocket.
	Object.assign(globalThis, { WebSocket });
	return {
		openSocket: openWebSocket,
		startServer: (_serviceName, acceptSocket) =>
			startWebSocketServer(createServer, { hostname: LOOPBACK_HOSTNAME, port: 0 }, acceptSocket),
	};
}
