import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { hex } from "@scure/base";
import type { KeyPair, RecipientContext, SenderContext } from "hpke";
import { AppError } from "@/src/services/app-error";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { loadCipherSuite } from "./cipher-suite";
import type { Connection } from "./connection";
import {
	type ClientHello,
	clientHelloSchema,
	clientKeySchema,
	decodeMessage,
	encodeMessage,
	hostHelloSchema,
	PROTOCOL_VERSION,
	versionSchema,
} from "./messages";
import { SecureChannel, throwCipherError } from "./secure-channel";

/** The limit for each message until both ends are authenticated. */
export const HANDSHAKE_TIMEOUT_MS = 4_000;

const PROTOCOL_LABEL = `carrel-nearby/${PROTOCOL_VERSION}`;

type Role = "client" | "host";

interface Transcript {
	readonly psk: Uint8Array;
	readonly purpose: ClientHello["purpose"];
	readonly publicKeys: Record<Role, string>;
}

/** The host is authenticated only once its first encrypted message has been received. */
export async function runClientHandshake(
	connection: Connection,
	purpose: ClientHello["purpose"],
	psk: Uint8Array,
): Promise<SecureChannel> {
	const { keyPair, publicKey } = await generateKeyPair();
	const keyTag = computeKeyTag(psk, publicKey);
	const hello = { version: PROTOCOL_VERSION, purpose, publicKey, keyTag };
	connection.sendFrame(encodeMessage(clientHelloSchema, hello));

	const reply = decodeMessage(hostHelloSchema, await connection.receiveFrame(HANDSHAKE_TIMEOUT_MS));
	if (reply.type === "refused") throw new AppError(reply.code, "the host refused the handshake");
	const transcript = { psk, purpose, publicKeys: { client: publicKey, host: reply.publicKey } };
	const { sender, encapsulatedKey } = await createSender(transcript, "host");
	connection.sendFrame(encodeMessage(clientKeySchema, { encapsulatedKey }));
	const recipient = await createRecipient(transcript, "client", keyPair, reply.encapsulatedKey);
	return new SecureChannel(connection, sender, recipient);
}

/** Rejects with `nearbyVersionUnsupported` for a hello of another version, whatever its fields. */
export async function receiveClientHello(connection: Connection): Promise<ClientHello> {
	const frame = await connection.receiveFrame(HANDSHAKE_TIMEOUT_MS);
	const { version } = decodeMessage(versionSchema, frame);
	if (version === PROTOCOL_VERSION) return decodeMessage(clientHelloSchema, frame);
	throw new AppError(
		"nearbyVersionUnsupported",
		`version must be ${PROTOCOL_VERSION}, received ${version}`,
	);
}

/** Selects a key without an identifier that an observer could track. It authenticates nothing. */
export function matchesKeyTag({ publicKey, keyTag }: ClientHello, psk: Uint8Array): boolean {
	return computeKeyTag(psk, publicKey) === keyTag;
}

/** The client is authenticated only once its first encrypted message has been received. */
export async function runHostHandshake(
	connection: Connection,
	{ purpose, publicKey: clientPublicKey }: ClientHello,
	psk: Uint8Array,
): Promise<SecureChannel> {
	const { keyPair, publicKey } = await generateKeyPair();
	const transcript = { psk, purpose, publicKeys: { client: clientPublicKey, host: publicKey } };
	const { sender, encapsulatedKey } = await createSender(transcript, "client");
	connection.sendFrame(
		encodeMessage(hostHelloSchema, { type: "accepted", publicKey, encapsulatedKey }),
	);

	const reply = decodeMessage(clientKeySchema, await connection.receiveFrame(HANDSHAKE_TIMEOUT_MS));
	const recipient = await createRecipient(transcript, "host", keyPair, reply.encapsulatedKey);
	return new SecureChannel(connection, sender, recipient);
}

async function generateKeyPair(): Promise<{ keyPair: KeyPair; publicKey: string }> {
	const suite = loadCipherSuite();
	const keyPair = await suite.GenerateKeyPair();
	return { keyPair, publicKey: hex.encode(await suite.SerializePublicKey(keyPair.publicKey)) };
}

function computeKeyTag(psk: Uint8Array, publicKey: string): string {
	return hex.encode(hmac(sha256, psk, encodeUtf8(`${PROTOCOL_LABEL} tag ${publicKey}`)));
}

async function createSender(
	transcript: Transcript,
	recipientRole: Role,
): Promise<{ sender: SenderContext; encapsulatedKey: string }> {
	const options = getContextOptions(transcript, recipientRole);
	const suite = loadCipherSuite();
	const keyBytes = hex.decode(transcript.publicKeys[recipientRole]);
	const { ctx, encapsulatedSecret } = await suite
		.DeserializePublicKey(keyBytes)
		.then((publicKey) => suite.SetupSender(publicKey, options))
		.catch(throwCipherError);
	return { sender: ctx, encapsulatedKey: hex.encode(encapsulatedSecret) };
}

function createRecipient(
	transcript: Transcript,
	recipientRole: Role,
	keyPair: KeyPair,
	encapsulatedKey: string,
): Promise<RecipientContext> {
	const options = getContextOptions(transcript, recipientRole);
	return loadCipherSuite()
		.SetupRecipient(keyPair, hex.decode(encapsulatedKey), options)
		.catch(throwCipherError);
}

function getContextOptions(
	{ psk, purpose, publicKeys }: Transcript,
	recipientRole: Role,
): Record<"psk" | "pskId" | "info", Uint8Array> {
	const info = [PROTOCOL_LABEL, recipientRole, publicKeys.client, publicKeys.host].join(" ");
	return { psk, pskId: encodeUtf8(purpose), info: encodeUtf8(info) };
}
