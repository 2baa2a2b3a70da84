import { addProtectedEntity, screenText } from "../network/gateway-fixture";
import { createTestProject } from "../support/test-vault";

test.each([
	["an exact match", "Dana Okafor", []],
	["an exact match whose key is kept", "Dana Okafor", ["danaokafor"]],
	["a probable match", "Okafor", []],
])("%s yields no payload", async (_kind, text, keptTermKeys) => {
	const app = await createTestProject();
	await addProtectedEntity(app, "Dana Okafor");

	await expect(screenText(app, text, { keptTermKeys })).rejects.toMatchObject({
		code: "protectedTermFound",
	});
});

test("a kept probable match passes", async () => {
	const app = await createTestProject();
	await addProtectedEntity(app, "Dana Okafor");

	const payload = await screenText(app, "Okafor", { keptTermKeys: ["okafor"] });

	expect(payload.content.text).toBe("Okafor");
});
