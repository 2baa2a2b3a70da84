import { loadNoteItem } from "@/src/actions/export-items";
import { archivePasswordFormSchema } from "@/src/actions/export-password";
import { decodeArchive } from "@/src/documents/formats/archive";
import { insertSource } from "../support/research-records";
import { PASSPHRASE } from "../support/test-device";
import { createExportFixture, PASSWORD } from "./export-fixture";

test("an archive has a neutral name", async () => {
	const { shareArchive } = await createExportFixture();

	expect((await shareArchive()).name).toBe("Archive.carrel");
});

test("a note's archive holds its text and its details", async () => {
	const { vault, services, projectId, shareArchive } = await createExportFixture();
	const details = {
		kind: "note",
		title: "Call",
		author: "Dana",
		publicationDate: "May",
		reference: "1",
	} as const;
	const { id } = await insertSource(
		{ vault, projectId },
		details.title,
		["First\nSecond"],
		details,
	);

	const { bytes } = await shareArchive(PASSWORD, await loadNoteItem(vault, id));

	expect(await decodeArchive(services.cryptography, bytes, PASSWORD)).toEqual({
		...details,
		privileged: false,
		text: "First\nSecond",
	});
});

test.each([
	["123456789", "123456789", false],
	["🙂".repeat(5), "🙂".repeat(5), false],
	["1234567890", "1234567891", false],
	["1234567890", "1234567890", true],
])("the validity of password %j with confirmation %j is %s", (password, confirmation, isValid) => {
	expect(archivePasswordFormSchema.safeParse({ password, confirmation }).success).toBe(isValid);
});

test("the passphrase is refused as a password", async () => {
	const { device, shareArchive } = await createExportFixture();

	await expect(shareArchive(PASSPHRASE)).rejects.toMatchObject({ code: "passwordIsPassphrase" });
	expect(device.receiveFile).not.toHaveBeenCalled();
});

test("archive passwords do not count towards the lockout", async () => {
	const { vault, shareArchive } = await createExportFixture();

	await shareArchive();

	await expect(vault.lockout.verifyPassphrase("wrong")).rejects.toMatchObject({
		params: { remainingAttemptCount: 4 },
	});
});

test("during a lockout, an export does not confirm the passphrase", async () => {
	const { vault, shareArchive } = await createExportFixture();

	await Promise.allSettled(
		Array.from({ length: 5 }, () => vault.lockout.verifyPassphrase("wrong")),
	);

	await expect(shareArchive(PASSPHRASE)).rejects.toMatchObject({ code: "archiveRateLimited" });
});

test.each([
	[59_000, "archiveRateLimited"],
	[60_000, "passwordIsPassphrase"],
])("a sixth comparison after %i ms rejects with %s", async (delayMs, code) => {
	const { device, shareArchive } = await createExportFixture();
	await Promise.all(Array.from({ length: 5 }, () => shareArchive()));

	device.clock.advanceTime(delayMs);

	await expect(shareArchive(PASSPHRASE)).rejects.toMatchObject({ code });
});
