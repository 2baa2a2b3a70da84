import { rankEntities } from "@/src/ai/retrieval/rank-entities";
import { rankPassages } from "@/src/ai/retrieval/rank-passages";
import { insertEntity, insertSource } from "../../support/research-records";
import { corruptContent } from "../../support/stored-rows";
import { addTestProject, createTestProject } from "../../support/test-vault";
import { generateText } from "../../support/version-fixtures";

function createRequest({ projectId }, query, records, fields = {}) {
	const ids = records.map(({ id }) => id);
	const { signal } = new AbortController();
	return { projectId, query, sourceIds: ids, entityIds: ids, maxLength: 2_000, signal, ...fields };
}

describe("rankPassages", () => {
	test("matches other inflections of a query word", async () => {
		const app = await createTestProject();
		const source = await insertSource(app, "Lease", ["Rent is due.", "Termination needs notice."]);

		const passages = await rankPassages(
			app.vault,
			createRequest(app, "they terminated it", [source]),
		);

		expect(passages).toMatchObject([{ sourceId: source.id, locator: "p. 2", segmentIndex: 1 }]);
	});

	test("ranks a rare word above a frequent one", async () => {
		const app = await createTestProject();
		const pages = [
			"The contract is a contract.",
			"A contract ends.",
			"A waiver ends.",
			"No contract.",
		];
		const source = await insertSource(app, "Notes", pages);

		const [bestPassage] = await rankPassages(
			app.vault,
			createRequest(app, "contract waiver", [source]),
		);

		expect(bestPassage.text).toBe("A waiver ends.");
	});

	test.each([
		["prose", `${generateText(900)} The turbine failed. ${generateText(900, 2)}`, "turbine"],
		["text without spaces", `${"天地".repeat(900)}契約${"天地".repeat(900)}`, "契約"],
	])("gives the offsets of a passage in %s", async (_, page, query) => {
		const app = await createTestProject();
		const source = await insertSource(app, "Report", [page]);

		const [{ start, end, text }] = await rankPassages(
			app.vault,
			createRequest(app, query, [source]),
		);

		expect(page.slice(start, end)).toBe(text);
		expect(text).toContain(query);
	});

	test.each([300, 1_500])("fills a budget of %d without exceeding it", async (maxLength) => {
		const app = await createTestProject();
		const source = await insertSource(app, "Report", [generateText(4_000)]);
		const request = createRequest(app, generateText(80), [source], { maxLength });

		const passages = await rankPassages(app.vault, request);

		const { length } = passages.map(({ text }) => text).join("");
		expect(length).toBeGreaterThan(maxLength / 2);
		expect(length).toBeLessThanOrEqual(maxLength);
	});

	test("ignores a source that is not selected", async () => {
		const app = await createTestProject();
		await insertSource(app, "Report", ["The turbine."]);

		expect(await rankPassages(app.vault, createRequest(app, "turbine", []))).toEqual([]);
	});

	test("ignores a source of another project", async () => {
		const app = await createTestProject();
		const otherProject = { ...app, ...(await addTestProject(app.vault)) };
		const source = await insertSource(otherProject, "Report", ["The turbine."]);

		expect(await rankPassages(app.vault, createRequest(app, "turbine", [source]))).toEqual([]);
	});

	test("skips a corrupt source", async () => {
		const app = await createTestProject();
		const corruptSource = await insertSource(app, "Corrupt", ["A turbine."]);
		const intactSource = await insertSource(app, "Intact", ["The turbine."]);
		await corruptContent(app, corruptSource.id);

		const passages = await rankPassages(
			app.vault,
			createRequest(app, "turbine", [corruptSource, intactSource]),
		);

		expect(passages).toMatchObject([{ sourceId: intactSource.id }]);
	});

	test("rejects once the signal is aborted", async () => {
		const app = await createTestProject();
		const source = await insertSource(app, "Report", ["The turbine."]);
		const request = createRequest(app, "turbine", [source], { signal: AbortSignal.abort() });

		await expect(rankPassages(app.vault, request)).rejects.toMatchObject({ code: "aborted" });
	});
});

describe("rankEntities", () => {
	test("puts an entity that the query names before one that shares more words", async () => {
		const app = await createTestProject();
		const entities = [
			await insertEntity(app, "Carrier", { notes: "Delivered the late turbines." }),
			await insertEntity(app, "William Hart", { aliases: ["Will"] }),
			await insertEntity(app, "Insurer"),
		];
		const request = createRequest(app, "Will says the turbine was delivered late", entities);

		const ranking = await rankEntities(app.vault, request);

		expect(ranking.map(({ entity }) => entity.name)).toEqual(["William Hart", "Carrier"]);
	});

	test("omits a field that the register hides", async () => {
		const app = await createTestProject();
		const entity = await insertEntity(app, "Ostrava", { fields: { diagnosis: "Asthma" } });

		const [{ text }] = await rankEntities(app.vault, createRequest(app, "Ostrava", [entity]));

		expect(text).toBe("Ostrava (Party)");
	});
});
