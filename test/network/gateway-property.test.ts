import fc from "fast-check";
import { hasErrorCode } from "@/src/services/app-error";
import { createSearchProject, runSearch } from "../actions/web-search-fixture";
import { addProtectedEntity, loadCrossings } from "./gateway-fixture";
import { startLoopbackServer } from "./loopback-server";

const NAMES = ["Harlow Mills", "Zoë Brandão"];

const nameSpelling = fc
	.tuple(
		fc.mixedCase(fc.constantFrom(...NAMES)),
		fc.constantFrom(" ", "  ", "-", "_", "+", "%20", "\n", "\u00a0", "\u200b "),
		fc.constantFrom("NFC", "NFD"),
		fc.constantFrom("", "’s", ",", " Ltd"),
	)
	.map(([name, separator, form, suffix]) => name.replace(" ", separator).normalize(form) + suffix);

const generatedText = fc
	.array(
		fc.oneof(
			nameSpelling,
			fc.lorem(),
			fc.string(),
			fc.string({ unit: "binary" }),
			fc.constantFrom("!!g", "&format=csv", "100%", "a+b", "\ud83d"),
		),
		{ maxLength: 6 },
	)
	.map((parts) => ["about", ...parts].join(" "));

/** Independent of the matcher: keeps only the unaccented letters. */
function foldLetters(text) {
	return text
		.normalize("NFKD")
		.toLowerCase()
		.replace(/[^a-z]/g, "");
}

let queries: string[];
let crossings: Awaited<ReturnType<typeof loadCrossings>>;

beforeAll(async () => {
	const server = await startLoopbackServer((response) => response.end('{"results":[]}'));
	const app = await createSearchProject(server.url);
	for (const name of NAMES) await addProtectedEntity(app, name);
	for (const text of fc.sample(generatedText, { seed: 20270109, numRuns: 200 })) {
		await runSearch(app, text, { hasGuardConsent: true }).catch((error) => {
			if (!hasErrorCode(error, "protectedTermFound")) throw error;
		});
	}
	queries = server.requests.map(({ body }) => new URLSearchParams(body).get("q"));
	crossings = await loadCrossings(app);
});

test("more than 50 of the 200 generated texts reach the server", () => {
	expect(queries.length).toBeGreaterThan(50);
});

test("the server receives no protected name", () => {
	const hasName = (query) => NAMES.some((name) => foldLetters(query).includes(foldLetters(name)));
	expect(queries.filter(hasName)).toEqual([]);
});

test("the server receives exactly the logged queries", () => {
	const outboundCrossings = crossings.filter(({ direction }) => direction === "out");
	expect(queries).toEqual(outboundCrossings.map(({ payload }) => payload));
});
