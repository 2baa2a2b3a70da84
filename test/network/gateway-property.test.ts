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

test("no protected name arrives, and what arrives is what was logged", async () => {
	const server = await startLoopbackServer((response) => response.end('{"results":[]}'));
	const app = await createSearchProject(server.url);
	for (const name of NAMES) await addProtectedEntity(app, name);
	const sendText = (text) =>
		runSearch(app, text, { hasGuardConsent: true }).catch((error) => {
			if (!hasErrorCode(error, "protectedTermFound")) throw error;
		});
	const getQueries = () => server.requests.map(({ body }) => new URLSearchParams(body).get("q"));

	await fc.assert(
		fc.asyncProperty(generatedText, async (text) => {
			await sendText(text);
			const receivedLetters = foldLetters(getQueries().at(-1) ?? "");
			for (const name of NAMES) expect(receivedLetters).not.toContain(foldLetters(name));
		}),
		{ seed: 20270109, numRuns: 200 },
	);

	const outboundCrossings = (await loadCrossings(app)).filter(
		({ direction }) => direction === "out",
	);
	expect(getQueries()).toEqual(outboundCrossings.map(({ payload }) => payload));
	expect(outboundCrossings.length).toBeGreaterThan(50);
});
