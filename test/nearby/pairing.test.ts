import { findNearbyDevices, pairingFormSchema, setModelSharing } from "@/src/actions/nearby";
import { CODE_LIFETIME_MS } from "@/src/nearby/pairing-offer";
import { createDevices, createPairedDevices, enterCode, getPairings } from "./nearby-fixture";

const WRONG_CODE = "0000-0000-0000-0000";

async function enterWrongCodes(devices, attemptCount) {
	const attempts = Array.from({ length: attemptCount }, () => enterCode(devices, WRONG_CODE));
	await Promise.allSettled(attempts);
}

test("pairing tells the client the host's name, model and capability", async () => {
	const { client } = await createPairedDevices();

	expect(getPairings(client).hosts).toMatchObject([
		{ name: "Desk", model: { name: "Sample model", capabilityScore: 20 } },
	]);
});

test.each([
	["lower case", (code) => code.toLowerCase()],
	["no separators", (code) => code.replaceAll("-", "")],
	["spaces and en dashes", (code) => ` ${code.replaceAll("-", " – ")}\n`],
	["O for 0 and l for 1", (code) => code.replaceAll("0", "O").replaceAll("1", "l")],
])("a code can be typed with %s", async (_name, formatCode) => {
	const devices = await createDevices();
	jest
		.spyOn(devices.host.services.cryptography, "getRandomBytes")
		.mockReturnValueOnce(Uint8Array.of(0, 0x55, 200, 201, 202, 203, 204, 205, 206, 207));

	const host = await enterCode(devices, formatCode(devices.offer.openOffer()));

	expect(host.name).toBe("Desk");
});

test("a wrong code is refused", async () => {
	const devices = await createDevices({ isLoopback: true });
	devices.offer.openOffer();

	await expect(enterCode(devices, WRONG_CODE)).rejects.toMatchObject({ code: "pairingCodeWrong" });
});

test("the correct code is accepted after two wrong ones", async () => {
	const devices = await createDevices({ isLoopback: true });
	const code = devices.offer.openOffer();
	await enterWrongCodes(devices, 2);

	await enterCode(devices, code);

	expect(getPairings(devices.host).clients).toMatchObject([{ name: "Sample phone" }]);
});

test.each([
	["three wrong attempts", (devices) => enterWrongCodes(devices, 3)],
	["one pairing", enterCode],
	["two minutes", ({ host }) => host.device.clock.advanceTime(CODE_LIFETIME_MS)],
	[
		"two minutes in which no timer ran",
		({ host }) => host.device.clock.setTime(host.device.clock.getTime() + CODE_LIFETIME_MS),
	],
	["the offer is closed", ({ offer }) => offer.closeOffer()],
])("a code is refused after %s", async (_name, invalidateCode) => {
	const devices = await createDevices();
	const code = devices.offer.openOffer();

	await invalidateCode(devices, code);

	await expect(enterCode(devices, code)).rejects.toMatchObject({ code: "pairingCodeExpired" });
});

test("only one of two simultaneous attempts redeems a code", async () => {
	const devices = await createDevices();
	const code = devices.offer.openOffer();

	const results = await Promise.allSettled([enterCode(devices, code), enterCode(devices, code)]);

	expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
});

test("pairing again replaces the earlier key on both devices", async () => {
	const devices = await createPairedDevices();

	const { pairKey } = await enterCode(devices, devices.offer.openOffer());

	expect(getPairings(devices.client).hosts).toMatchObject([{ pairKey }]);
	expect(getPairings(devices.host).clients).toMatchObject([{ pairKey }]);
});

test.each(["203.0.113.7", "example.org"])("no socket is opened to %s", async (address) => {
	const { client } = await createDevices();
	const openSocket = jest.spyOn(client.services.localNetwork, "openSocket");

	await expect(enterCode({ client, address }, WRONG_CODE)).rejects.toMatchObject({
		code: "nearbyAddressNotPrivate",
	});
	expect(openSocket).not.toHaveBeenCalled();
});

test.each([
	[" 192.168.1.20 ", true],
	["10.0.0.2:5000", true],
	["Studio.local", true],
	["", false],
	["203.0.113.7", false],
	["192.168.1.20@example.org", false],
	["192.168.1.20:99999", false],
	["ws://192.168.1.20", false],
])("the form's validity for the address %j is %s", (address, isValid) => {
	expect(pairingFormSchema.safeParse({ address, code: WRONG_CODE }).success).toBe(isValid);
});

test("discovery lists only the other hosts", async () => {
	const { client } = await createDevices();
	await setModelSharing(client.vault, true);

	expect(await findNearbyDevices(client.vault)).toMatchObject([{ address: "192.168.1.40" }]);
});

test("a host advertises a random name instead of the device's", async () => {
	const { client } = await createDevices();

	const [{ name }] = await findNearbyDevices(client.vault);

	expect(name).toMatch(/^Carrel \w{4}$/);
});
