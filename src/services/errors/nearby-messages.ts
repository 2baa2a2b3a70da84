import type { MessageTable } from "./message-table";

export const NEARBY_MESSAGES = {
	localNetworkDenied:
		"Carrel is not allowed to use your local network. Turn on Local Network for Carrel in the system settings.",
	sharingFailed: "Carrel could not start sharing on this network.",
	pairingCodeWrong: "That is not the code on the other device. Check it and try again.",
	pairingCodeExpired: "That code has expired. Show a new one on the other device.",
	nearbyAddressInvalid: "Type the address shown under the code, such as 192.168.1.20.",
	nearbyAddressNotPrivate: "Carrel connects only to devices on your own network.",
	nearbyUnreachable:
		"The other device could not be reached. Check that it is on the same Wi-Fi, with Carrel open and sharing its model.",
	nearbyNotPaired: "These devices are no longer paired. Pair them again in Settings.",
	nearbyVersionUnsupported: "The two devices have different versions of Carrel. Update both.",
	nearbyMessageInvalid: "A message was damaged or altered on the way, so Carrel disconnected.",
	nearbyMessageTooLarge: "This is over the limit of 1 MB for a nearby device.",
	nearbyStalled: "The other device stopped responding.",
	nearbyModelMissing: "There is no model to share. Set one up under On-device model.",
	nearbyRequestFailed: ({ hostMessage }) =>
		`The other device could not finish. It said: “${hostMessage}”`,
} satisfies MessageTable;
