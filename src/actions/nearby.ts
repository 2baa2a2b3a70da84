import { z } from "zod";
import { discoverHosts } from "@/src/nearby/client-connection";
import { MAX_NAME_LENGTH } from "@/src/nearby/messages";
import { isPairingCode } from "@/src/nearby/pairing-code";
import type { DeviceListName, PairedHost } from "@/src/nearby/pairing-store";
import { formatSocketAddress, parseSocketAddress } from "@/src/nearby/socket-address";
import { isPrivateHostname } from "@/src/network/address-policy";
import { AppError } from "@/src/services/app-error";
import { NEARBY_MESSAGES } from "@/src/services/errors/nearby-messages";
import type { UnlockedVault } from "@/src/session/unlocked-vault";

export const pairingFormSchema = z.object({
	address: z
		.string()
		.refine(parseSocketAddress, { error: NEARBY_MESSAGES.nearbyAddressInvalid, abort: true })
		.refine(
			(text) => isPrivateHostname(parseSocketAddress(text)?.hostname ?? ""),
			NEARBY_MESSAGES.nearbyAddressNotPrivate,
		),
	code: z.string().refine(isPairingCode, "Type the 16 letters and digits as they are shown."),
});
export type PairingForm = z.infer<typeof pairingFormSchema>;

export const deviceNameSchema = z
	.string()
	.trim()
	.min(1, "Give the device a name.")
	.max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

/** Returns the other devices that are sharing a model. Rejects with `localNetworkDenied`. */
export async function findNearbyDevices({
	nearby,
	services,
}: UnlockedVault): Promise<{ name: string; address: string }[]> {
	const hosts = await discoverHosts(services);
	const ownState = nearby.host.state.getValue();
	return hosts
		.filter(({ name }) => ownState.status !== "listening" || name !== ownState.serviceName)
		.map((host) => ({ name: host.name, address: formatSocketAddress(host) }));
}

export async function pairDevice(
	{ nearby }: UnlockedVault,
	form: PairingForm,
): Promise<PairedHost> {
	const address = parseSocketAddress(form.address);
	if (!address) throw new AppError("nearbyAddressInvalid", "address must be hostname[:port]");
	if (!isPairingCode(form.code)) throw new AppError("pairingCodeWrong", "code is malformed");
	return nearby.client.pairWithHost(address, form.code);
}

export function renameDevice(
	{ nearby }: UnlockedVault,
	listName: DeviceListName,
	deviceId: string,
	name: string,
): Promise<void> {
	return nearby.store.updateDevice(listName, deviceId, { name: deviceNameSchema.parse(name) });
}

/** Deletes the pair key, and ends any run that uses it. */
export function unpairDevice(
	{ nearby }: UnlockedVault,
	listName: DeviceListName,
	deviceId: string,
): Promise<void> {
	return nearby.store.removeDevice(listName, deviceId);
}

/** Rejects with `nearbyModelMissing` if sharing is turned on without a model. */
export async function setModelSharing(
	{ nearby, localModel }: UnlockedVault,
	isSharing: boolean,
): Promise<void> {
	if (isSharing && !(await localModel.catalog.loadStatus()).activeSource)
		throw new AppError("nearbyModelMissing", "this device has no model");
	await nearby.host.setSharing(isSharing);
}
