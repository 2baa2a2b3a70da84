import { DeviceType, deviceName, deviceType, modelName } from "expo-device";
import { getIpAddressAsync } from "expo-network";
import { AppState, Platform } from "react-native";
import TcpSockets from "react-native-tcp-socket";
import type { Clock } from "@/src/services/clock";
import {
	type AcceptSocket,
	DEFAULT_PORT,
	type LocalNetwork,
	type SocketServer,
} from "@/src/services/local-network";
import { createObservable, type ReadonlyObservable } from "@/src/services/observable";
import { acquireWakeLock } from "../keep-awake";
import { findServices, publishService, requestPermission } from "./discovery";
import { openWebSocket } from "./websocket-client";
import { startWebSocketServer } from "./websocket-server";

const UNSPECIFIED_ADDRESS = "0.0.0.0";
const ANY_PORT = 0;
const KEEP_AWAKE_TAG = "nearby-host";

export function createLocalNetwork(clock: Clock): LocalNetwork {
	return {
		// iOS reports only "iPhone" or "iPad" as the name.
		deviceName: (Platform.OS === "ios" ? modelName : deviceName) || "Unnamed device",
		canHost: observeCanHost(),
		requestPermission,
		getOwnHostname: async () => {
			const address = await getIpAddressAsync().catch(() => undefined);
			return address === UNSPECIFIED_ADDRESS ? undefined : address;
		},
		findServices: () => findServices(clock),
		openSocket: openWebSocket,
		startServer,
	};
}

/** The `inactive` state counts as the foreground, so that a Face ID prompt does not end a run. */
function observeCanHost(): ReadonlyObservable<boolean> {
	const isDesktop = deviceType === DeviceType.DESKTOP;
	const canHost = createObservable(isDesktop || AppState.currentState !== "background");
	AppState.addEventListener("change", (state) =>
		canHost.setValue(isDesktop || state !== "background"),
	);
	return canHost;
}

async function startServer(serviceName: string, acceptSocket: AcceptSocket): Promise<SocketServer> {
	function listenOnPort(port: number): Promise<SocketServer> {
		const address = { hostname: UNSPECIFIED_ADDRESS, port };
		return startWebSocketServer(TcpSockets.createServer, address, acceptSocket);
	}

	const server = await listenOnPort(DEFAULT_PORT).catch(() => listenOnPort(ANY_PORT));
	const unpublishService = publishService(serviceName, server.port);
	// A screen that turns off sends the app to the background.
	const releaseWakeLock = acquireWakeLock(KEEP_AWAKE_TAG);
	return {
		port: server.port,
		close: () => {
			releaseWakeLock();
			unpublishService();
			server.close();
		},
	};
}
