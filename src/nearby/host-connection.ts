import { hex } from "@scure/base";
import { v4 as createId } from "uuid";
import { AppError, toFailure } from "@/src/services/app-error";
import { KEY_BYTE_COUNT } from "@/src/services/cryptography";
import type { Connection } from "./connection";
import {
	HANDSHAKE_TIMEOUT_MS,
	matchesKeyTag,
	receiveClientHello,
	runHostHandshake,
} from "./handshake";
import type { HostContext } from "./host-context";
import {
	type ClientHello,
	encodeMessage,
	hostHelloSchema,
	MAX_NAME_LENGTH,
	pairingRequestSchema,
	pairingResponseSchema,
	refusalCodeSchema,
	requestSchema,
	statusSchema,
} from "./messages";
import { sendReply } from "./reply-stream";

/** The longest permitted interval between two requests of a run. */
const IDLE_TIMEOUT_MS = 30_000;

/** Serves one client until it disconnects or breaks the protocol. It never rejects. */
export async function serveConnection(context: HostContext, connection: Connection): Promise<void> {
	try {
		const hello = await receiveClientHello(connection);
		if (hello.purpose === "pairing") await servePairing(context, connection, hello);
		else await serveSession(context, connection, hello);
	} catch (error) {
		const { data: code } = refusalCodeSchema.safeParse(toFailure(error).code);
		if (code) connection.sendFrame(encodeMessage(hostHelloSchema, { type: "refused", code }));
	} finally {
		connection.close();
	}
}

async function servePairing(
	{ services, store, model, offer }: HostContext,
	connection: Connection,
	hello: ClientHello,
): Promise<void> {
	const { clock, cryptography, localNetwork } = services;
	const openOffer = await offer.checkAttempt(hello);
	const channel = await runHostHandshake(connection, hello, await openOffer.psk);
	// A failure closes the connection, so that no plaintext refusal follows the handshake.
	await connection.runTask(undefined, async () => {
		const request = await channel.receiveMessage(pairingRequestSchema, HANDSHAKE_TIMEOUT_MS);
		const { deviceId: id, name } = request;
		const pairKey = hex.encode(cryptography.getRandomBytes(KEY_BYTE_COUNT));
		await offer.redeemOffer(openOffer, name, () =>
			store.addDevice("clients", { id, name, pairKey, lastSeenAt: clock.getTime() }),
		);
		await channel.sendMessage(pairingResponseSchema, {
			deviceId: store.pairings.getValue().ownDeviceId,
			name: localNetwork.deviceName.slice(0, MAX_NAME_LENGTH),
			model: await model.loadInfo(),
			pairKey,
		});
	});
}

/** A session is one run. Its stages share the model's cache, which is cleared when it ends. */
async function serveSession(
	context: HostContext,
	connection: Connection,
	hello: ClientHello,
): Promise<void> {
	const { services, store, model } = context;
	const { clients } = store.pairings.getValue();
	const client = clients.find(({ pairKey }) => matchesKeyTag(hello, hex.decode(pairKey)));
	if (!client) throw new AppError("nearbyNotPaired", "keyTag matches no pair key");
	store.closeOnRemoval(connection, client.pairKey);
	const channel = await runHostHandshake(connection, hello, hex.decode(client.pairKey));
	let request = await channel.receiveMessage(requestSchema, HANDSHAKE_TIMEOUT_MS);
	// The keychain refuses writes while the device is locked, which must not stop the run.
	store
		.updateDevice("clients", client.id, { lastSeenAt: services.clock.getTime() })
		.catch(() => undefined);

	let runId: string | undefined;
	try {
		while (true) {
			if (request.type === "status") {
				await channel.sendMessage(statusSchema, { model: await model.loadInfo() });
			} else {
				runId ??= createId();
				await sendReply(context, channel, runId, request);
			}
			request = await channel.receiveMessage(requestSchema, IDLE_TIMEOUT_MS);
		}
	} finally {
		if (runId) void model.clearCache();
	}
}
