import {
	countCrossings,
	findPayloadExcerpts,
	loadCrossings,
	searchCrossings,
} from "@/src/actions/crossings";
import { addTestCrossing } from "../support/test-crossings";
import { corruptCiphertext } from "../support/test-records";
import { createTestProject } from "../support/test-vault";

async function searchLog({ vault, projectId }, query, signal = new AbortController().signal) {
	const { crossings } = await loadCrossings(vault, projectId);
	return searchCrossings(vault, crossings, query, { signal, onProgress: jest.fn() });
}

test("a page holds the newest Crossings, newest first", async () => {
	const app = await createTestProject();
	for (const payload of ["first", "second", "third"]) await addTestCrossing(app, payload);

	const { crossings } = await loadCrossings(app.vault, app.projectId, 2);

	expect(crossings.map(({ preview }) => preview)).toEqual(["third", "second"]);
});

test("a blocked Crossing does not count as sent", async () => {
	const app = await createTestProject();
	await addTestCrossing(app, "query");
	await addTestCrossing(app, "reply", { direction: "in" });
	await addTestCrossing(app, "Harlow Mills", { screenResult: "blocked" });

	const { crossings } = await loadCrossings(app.vault, app.projectId);

	expect(countCrossings(crossings)).toEqual({ sent: 1, received: 1, blocked: 1 });
});

test.each([0, 49_995, 2_000_000])(
	"search finds a phrase at offset %d of a payload",
	async (offset) => {
		const app = await createTestProject();
		await addTestCrossing(app, "another payload");
		const id = await addTestCrossing(app, `${"x".repeat(offset)} Force\nMajeure`);

		expect((await searchLog(app, "force majeure")).matches).toMatchObject([
			{ crossing: { id }, excerpt: { text: expect.stringContaining("Force Majeure") } },
		]);
	},
);

test("a match where two search windows overlap is reported once", async () => {
	const payload = `${"x ".repeat(25_100)}waiver`;

	expect(await findPayloadExcerpts(payload, "waiver", 10, jest.fn())).toHaveLength(1);
});

test("search finds a destination", async () => {
	const app = await createTestProject();
	const id = await addTestCrossing(app, "query");

	expect((await searchLog(app, "example.org")).matches).toMatchObject([{ crossing: { id } }]);
});

test("search reports an unreadable payload and continues", async () => {
	const app = await createTestProject();
	const id = await addTestCrossing(app, "waiver");
	await corruptCiphertext(app.services.database, "contents", await addTestCrossing(app, "other"));

	expect(await searchLog(app, "waiver")).toMatchObject({
		matches: [{ crossing: { id } }],
		unreadableCount: 1,
	});
});

test("an aborted search rejects", async () => {
	const app = await createTestProject();
	await addTestCrossing(app, "waiver");

	await expect(searchLog(app, "waiver", AbortSignal.abort())).rejects.toMatchObject({
		code: "aborted",
	});
});
