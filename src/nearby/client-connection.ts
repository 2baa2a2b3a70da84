import { hex } from "@scure/base";
import { isPrivateHostname } from "@/src/network/address-policy";
import { openPrivateSocket } from "@/src/network/socket-gateway";
import { AppError, hasErrorCode, throwIfAborted } from "@/src/services/app-error";
import type { DiscoveredService, SocketAddress } from "@/src/services/local-network";
import { Connection } from "./connection";
import { HANDSHAKE_TIMEOUT_MS, runClientHandshake } from "./handshake";
import {
	MAX_NAME_LENGTH,
	pairingRequestSchema,
	pairingResponseSchema,
	requestSchema,
	statusSchema,
} from "./messages";
import type { NearbyServices } from "./nearby-context";
import { derivePairingKey } from "./pairing-code";
import type { PairedHost } from "./pairing-store";
import type { SecureChannel } from "./secure-channel";

/** Anyone on the network can advertise a service, and each connection attempt can last until its timeout. */
const MAX_SERVICE_COUNT = 8;

interface HostSession extends Pick<PairedHost, "address" | "model"> {
	readonly channel: SecureChannel;
}

/** Returns the advertised hosts that have a private address. Rejects with `localNetworkDenied`. */
export async function discoverHosts({
	localNetwork,
}: NearbyServices): Promise<DiscoveredService[]> {
	await localNetwork.requestPermission();
	const services = await localNetwork.findServices();
	return services.filter(({ hostname }) => isPrivateHostname(hostname)).slice(0, MAX_SERVICE_COUNT);
}

/** Exchanges `code` for a permanent key. */
export async function requestPairing(
	services: NearbyServices,
	address: SocketAddress,
	code: string,
	ownDeviceId: string,
): Promise<PairedHost> {
	const psk = await derivePairingKey(services.cryptography, code);
	return runOnNewConnection(services, address, undefined, async (connection) => {
		const channel = await runClientHandshake(connection, "pairing", psk);
		const name = services.localNetwork.deviceName.slice(0, MAX_NAME_LENGTH);
		await channel.sendMessage(pairingRequestSchema, { deviceId: ownDeviceId, name });
		const response = await channel.receiveMessage(pairingResponseSchema, HANDSHAKE_TIMEOUT_MS);
		connection.close();
		const { deviceId: id, ...fields } = response;
		return { ...fields, id, address, lastSeenAt: services.clock.getTime() };
	});
}

/** Returns an authenticated session. It tries the last address first, then the advertised ones. */
export async function findHostSession(
	services: NearbyServices,
	host: PairedHost,
	signal?: AbortSignal,
): Promise<HostSession> {
	try {
		return await openSession(services, host, signal);
	} catch (error) {
		if (hasErrorCode(error, "aborted", "offline")) throw error;
		for (const { hostname, port } of await discoverHosts(services)) {
			const candidate = { ...host, address: { hostname, port } };
			const session = await openSession(services, candidate, signal).catch(() => undefined);
			if (session) return session;
		}
		if (signal) throwIfAborted(signal);
		throw error;
	}
}

function openSession(
	services: NearbyServices,
	{ address, pairKey }: PairedHost,
	signal: AbortSignal | undefined,
): Promise<HostSession> {
	return runOnNewConnection(services, address, signal, async (connection) => {
		const channel = await runClientHandshake(connection, "session", hex.decode(pairKey));
		await channel.sendMessage(requestSchema, { type: "status" });
		const { model } = await channel.receiveMessage(statusSchema, HANDSHAKE_TIMEOUT_MS);
		return { channel, address, model };
	});
}

async function runOnNewConnection<Result>(
	services: NearbyServices,
	address: SocketAddress,
	signal: AbortSignal | undefined,
	runTask: (connection: Connection) => Promise<Result>,
): Promise<Result> {
	if (signal) throwIfAborted(signal);
	const connection = new Connection(openPrivateSocket(services, address), services.clock);
	try {
		return await connection.runTask(signal, () => runTask(connection));
	} catch (error) {
		if (!hasErrorCode(error, "connectionLost", "nearbyStalled")) throw error;
		throw new AppError("nearbyUnreachable", "the handshake did not complete");
	}
}
