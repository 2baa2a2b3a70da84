import { cacheImportedKeys } from "@/src/services/cryptography";

test("each key is imported once", async () => {
	const importKey = jest.fn(async () => ({}));
	const getImportedKey = cacheImportedKeys(importKey);
	const [first, second] = [Uint8Array.of(1), Uint8Array.of(2)];

	for (const key of [first, second, first, second]) await getImportedKey(key);

	expect(importKey.mock.calls).toEqual([[first], [second]]);
});

test("a failed import is tried again", async () => {
	const importKey = jest.fn().mockRejectedValueOnce(new Error("failed")).mockResolvedValue("key");
	const getImportedKey = cacheImportedKeys(importKey);
	const key = Uint8Array.of(1);
	await getImportedKey(key).catch(() => undefined);

	expect(await getImportedKey(key)).toBe("key");
});
