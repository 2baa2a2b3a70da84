import fc from "fast-check";
import { getPlainText, serializeBody } from "@/src/documents/body";
import { bodySchema } from "@/src/documents/schema/body-schema";
import { loadVersionBody } from "@/src/editor/versions";
import { createArbitraryBody } from "../support/arbitrary-body";
import { createNode } from "../support/body-nodes";
import { corruptCiphertext } from "../support/test-records";
import { createTestProject, restartAndUnlock } from "../support/test-vault";
import { addVersion, generateText } from "../support/version-fixtures";

const TEXT = generateText(500);

/** Inserts a word into a different paragraph for each Version. */
async function addSpreadEdits({ controller }, versionCount) {
	const versions = [];
	for (let index = 1; index <= versionCount; index += 1) {
		await controller.applyChange((transform) => {
			const { offset } = transform.doc.childAfter((index * 7_919) % transform.doc.content.size);
			transform.insert(offset + 1, bodySchema.text(`edit${index} `));
		});
		versions.push(await controller.commitVersion());
	}
	return versions;
}

test("history grows with the edits, not with document length times version count", async () => {
	const app = await createTestProject({ text: generateText(20_000) });

	const versions = await addSpreadEdits(app, 100);

	const [{ byteCount }] = await app.services.database.queryRows(
		`SELECT SUM(LENGTH(records.ciphertext) + LENGTH(contents.ciphertext)) AS byteCount
		FROM records JOIN contents USING (id) WHERE table_name = 'versions'`,
	);
	const fullCopyByteCount = JSON.stringify(serializeBody(versions[0].body)).length;
	expect(byteCount).toBeLessThan((fullCopyByteCount * versions.length) / 8);
});

test("every Version across several keyframes is read with at most two decryptions", async () => {
	const app = await createTestProject({ text: TEXT });
	const versions = await addSpreadEdits(app, 80);
	const { vault, services } = await restartAndUnlock(app.device);
	const decryptBytes = jest.spyOn(services.cryptography, "decryptBytes");
	const decryptionCounts = [];

	for (const { versionId, body } of versions) {
		decryptBytes.mockClear();
		expect((await loadVersionBody(vault.store, versionId)).eq(body)).toBe(true);
		decryptionCounts.push(decryptBytes.mock.calls.length);
	}

	expect(new Set(decryptionCounts.slice(1))).toEqual(new Set([1, 2]));
});

test("stored Versions round-trip arbitrary Unicode", async () => {
	const app = await createTestProject();
	const sharedParagraph = createNode("paragraph", TEXT);

	await fc.assert(
		fc.asyncProperty(createArbitraryBody(), async ({ children }) => {
			const body = createNode("doc", sharedParagraph, ...children);
			const versionId = await addVersion(app, body);

			expect((await loadVersionBody(app.vault.store, versionId)).toJSON()).toEqual(body.toJSON());
		}),
		{ seed: 1 },
	);
});

test.each([
	["edit", "delta"],
	["snapshot", "full"],
	["adopted", "full"],
	["restore", "full"],
])("a Version of kind %s has the %s encoding", async (kind, encoding) => {
	const app = await createTestProject({ text: TEXT });

	const versionId = await addVersion(app, `${TEXT} More.`, { kind });

	expect(await app.vault.store.loadContent("versions", versionId)).toMatchObject({ encoding });
});

test.each([
	["keyframe", 0],
	["parent", 1],
])("an unreadable %s does not stop a save", async (_name, corruptIndex) => {
	const app = await createTestProject();
	const versionIds = [await addVersion(app, TEXT), await addVersion(app, `${TEXT} One.`)];
	await corruptCiphertext(app.services.database, "contents", versionIds[corruptIndex]);

	const versionId = await addVersion(app, `${TEXT} Two.`);

	expect(getPlainText(await loadVersionBody(app.vault.store, versionId))).toBe(`${TEXT} Two.`);
});

test("an unreadable delta does not affect the next one", async () => {
	const app = await createTestProject({ text: TEXT });
	const corruptId = await addVersion(app, `${TEXT} One.`);
	const versionId = await addVersion(app, `${TEXT} Two.`);

	await corruptCiphertext(app.services.database, "contents", corruptId);

	expect(getPlainText(await loadVersionBody(app.vault.store, versionId))).toBe(`${TEXT} Two.`);
});
