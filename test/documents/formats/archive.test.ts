import { createDecipheriv, createHmac, pbkdf2Sync } from "node:crypto";
import { createWebCryptography } from "@/dev/fakes/cryptography";
import {
	decodeArchive,
	encodeArchive,
	hasArchiveSignature,
	MAX_ARCHIVE_BYTE_COUNT,
	verifyArchive,
} from "@/src/documents/formats/archive";
import {
	createBody,
	createCellWithAttributes,
	createCitationWithDetails,
	createParagraph,
	createTableFromRows,
} from "@/test/support/body-nodes";
import { createTestDevice, createTestServices } from "@/test/support/test-device";

const PASSWORD = "river-stone-42";
const DOCUMENT = {
	kind: "document",
	title: "Motion",
	body: createBody(createParagraph("Zoë wrote “שלום” 🙂", createCitationWithDetails())),
};
const NOTE = {
	kind: "note",
	title: "Call",
	author: "Dana",
	publicationDate: "3 May",
	reference: "",
	text: "First\nSecond",
};

const { cryptography } = createTestServices(createTestDevice());

async function createArchive(content = DOCUMENT, password = PASSWORD) {
	return Buffer.from(await encodeArchive(cryptography, content, password));
}

function computeChecksum(archive) {
	const hmac = createHmac("sha256", "CARRELA").update(archive.subarray(0, -32));
	return hmac.update(Uint8Array.of(0, 0, 0, 1)).digest();
}

function getErrorCode(archive, password = PASSWORD) {
	return decodeArchive(cryptography, archive, password).catch((error) => error.code);
}

test("node:crypto decrypts an archive from the documented format", async () => {
	const archive = Buffer.from(await encodeArchive(createWebCryptography(), DOCUMENT, PASSWORD));

	const key = pbkdf2Sync(PASSWORD, archive.subarray(12, 28), archive.readUInt32BE(8), 32, "sha256");
	const decipher = createDecipheriv("aes-256-gcm", key, archive.subarray(28, 40));
	decipher.setAAD(archive.subarray(0, 28)).setAuthTag(archive.subarray(-48, -32));
	const plaintext = Buffer.concat([decipher.update(archive.subarray(40, -48)), decipher.final()]);

	expect(JSON.parse(plaintext.toString())).toEqual({ ...DOCUMENT, body: DOCUMENT.body.toJSON() });
});

test("verifyArchive returns the ciphertext without copying it", async () => {
	const archive = await encodeArchive(cryptography, NOTE, PASSWORD);

	const { ciphertext } = await verifyArchive(cryptography, archive);

	expect(ciphertext.buffer).toBe(archive.buffer);
});

test.each([DOCUMENT, NOTE])("a $kind round-trips with its source details", async (content) => {
	const decodedContent = await decodeArchive(cryptography, await createArchive(content), PASSWORD);

	expect(JSON.stringify(decodedContent)).toBe(JSON.stringify(content));
});

test("each archive has its own salt", async () => {
	const [first, second] = await Promise.all([createArchive(), createArchive()]);

	expect(first.subarray(12, 28)).not.toEqual(second.subarray(12, 28));
});

test("the password matches in either Unicode normalization form", async () => {
	const archive = await createArchive(NOTE, "caf\u00e9-stone-42");

	expect(await decodeArchive(cryptography, archive, "cafe\u0301-stone-42")).toEqual(NOTE);
});

test("a wrong password rejects with wrongArchivePassword", async () => {
	expect(await getErrorCode(await createArchive(), "river-stone-43")).toBe("wrongArchivePassword");
});

test("a flipped bit at any offset after the version rejects with archiveDamaged", async () => {
	const archive = await createArchive(NOTE);

	for (let offset = 8; offset < archive.length; offset++) {
		const corruptArchive = Buffer.from(archive);
		corruptArchive[offset] ^= 1;
		expect(await getErrorCode(corruptArchive)).toBe("archiveDamaged");
	}
});

test.each([7, 8, 28, 61, -1])(
	"truncation at offset %i is found without a password",
	async (end) => {
		const archive = (await createArchive()).subarray(0, end);

		await expect(verifyArchive(cryptography, archive)).rejects.toMatchObject({
			code: "archiveDamaged",
		});
	},
);

test("a greater version rejects with archiveTooNew", async () => {
	const archive = await createArchive();
	archive[7] = 2;

	expect(await getErrorCode(archive)).toBe("archiveTooNew");
});

test.each([0, 599_999, 6_000_001, 0xffff_ffff])(
	"iterationCount %i rejects with archiveDamaged despite a valid checksum",
	async (iterationCount) => {
		const archive = await createArchive();
		archive.writeUInt32BE(iterationCount, 8);
		archive.set(computeChecksum(archive), archive.length - 32);

		await expect(verifyArchive(cryptography, archive)).rejects.toMatchObject({
			code: "archiveDamaged",
			message: expect.stringContaining("iterationCount"),
		});
	},
);

test("an authenticated body with an unbounded cell span rejects with archiveDamaged", async () => {
	const body = createBody(createTableFromRows([createCellWithAttributes("A", { colspan: 1e9 })]));

	expect(await getErrorCode(await createArchive({ ...DOCUMENT, body }))).toBe("archiveDamaged");
});

test("a file above the size limit rejects with archiveTooLarge", async () => {
	const archive = Buffer.concat([await createArchive()], MAX_ARCHIVE_BYTE_COUNT + 1);

	expect(await getErrorCode(archive)).toBe("archiveTooLarge");
});

test.each(["", "CARREL", "PK\u0003\u0004"])("%j has no archive signature", (text) => {
	expect(hasArchiveSignature(Buffer.from(text))).toBe(false);
});
