import { testSearchService } from "@/src/actions/web-search-service";
import { createSearchProject, runSearch } from "../actions/web-search-fixture";
import { loadCrossings } from "../network/gateway-fixture";
import { startSearxServer } from "./searx-server";

let server: Awaited<ReturnType<typeof startSearxServer>>;

beforeAll(async () => {
	server = await startSearxServer();
});

afterAll(() => server?.stopServer());

test("the connection test passes", async () => {
	const { vault } = await createSearchProject(server.url);

	await expect(testSearchService(vault, server.url)).resolves.toBeUndefined();
});

test("the connection test reports a wrong path", async () => {
	const { vault } = await createSearchProject(server.url);

	await expect(testSearchService(vault, `${server.url}/missing`)).rejects.toMatchObject({
		code: "searchServiceFailed",
	});
});

test.each([
	["contract breach", ["Contract breach", "Damages"]],
	["R&D + 100% société", ["Société"]],
	["nothing matches", []],
])("searching for %j saves the notes %j", async (query, expectedTitles) => {
	const app = await createSearchProject(server.url);

	expect((await runSearch(app, query)).state).toBe("done");

	const notes = app.vault.store.getRecords("sources", app.projectId);
	expect(notes.map(({ title }) => title).sort()).toEqual(expectedTitles);
});

test.each(["!!g contract", "!fx contract", "?fx contract", ":fr contract", "<3 contract"])(
	"searx finds no operator in %j",
	async (text) => {
		const app = await createSearchProject(server.url);

		await runSearch(app, text);

		const [outbound, inbound] = await loadCrossings(app);
		expect(JSON.parse(inbound.payload).query).toBe(outbound.payload);
	},
);
