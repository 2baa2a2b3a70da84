import { newPassphraseSchema, passphraseSchema } from "@/src/vault/passphrase";
import { estimateStrength } from "@/src/vault/passphrase-strength";
import { createTestDevice } from "../support/test-device";
import { getStatus } from "../support/test-session";
import { launchApp } from "../support/test-vault";

const COMPOSED = "crème brûlée à Genève".normalize("NFC");
const DECOMPOSED = COMPOSED.normalize("NFD");

test.each([
	["11 letters", "a".repeat(11), false],
	["12 letters", "a".repeat(12), true],
	["6 surrogate pairs", "🔑".repeat(6), false],
	["6 decomposed letters", "e\u0301".repeat(6), false],
])("the minimum length counts composed code points: %s", (_name, passphrase, isValid) => {
	expect(passphraseSchema.safeParse(passphrase).success).toBe(isValid);
});

test.each([
	[DECOMPOSED, true],
	[`${COMPOSED} `, false],
	[COMPOSED.toUpperCase(), false],
])("the confirmation may differ only in normalization: %j", (confirmation, isValid) => {
	expect(newPassphraseSchema.safeParse({ passphrase: COMPOSED, confirmation }).success).toBe(
		isValid,
	);
});

test("a passphrase set in decomposed form unlocks in composed form", async () => {
	const { session } = await launchApp(createTestDevice());
	await session.createVault(DECOMPOSED);
	await session.lockVault();

	await session.unlockWithPassphrase(COMPOSED);

	expect(getStatus(session)).toBe("unlocked");
});

test.each([
	["x9$Lq!2v", "tooShort"],
	["passwordpassword", "weak"],
	["qwertyuiop12", "weak"],
	["Summer2027!!", "weak"],
	["ab".repeat(40), "weak"],
	["gravel lantern", "fair"],
	["lantern orchid gravel wombat", "strong"],
])("estimateStrength rates %s as %s", (passphrase, expectedStrength) => {
	expect(estimateStrength(passphrase)).toBe(expectedStrength);
});
