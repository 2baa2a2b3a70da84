import fc from "fast-check";
import { parseJsonInSlices } from "@/src/documents/json-slicing";
import { AppError } from "@/src/services/app-error";

const ROW = { text: 'a "quoted" ]} \\ [{ word'.repeat(40), numbers: [1, -2.5e-7], flag: null };
const ROWS_JSON = JSON.stringify(Array(400).fill(ROW));

/** Returns the result, and the length of the longest text that `JSON.parse` received. */
async function parseAndMeasure(text) {
	const parse = jest.spyOn(JSON, "parse");
	try {
		const value = await parseJsonInSlices(text, async () => undefined);
		return { value, maxLength: Math.max(...parse.mock.calls.map(([{ length }]) => length)) };
	} finally {
		parse.mockRestore();
	}
}

test("any value beside a long array is parsed as JSON.parse does", () =>
	fc.assert(
		fc.asyncProperty(fc.json({ stringUnit: "binary" }), async (json) => {
			const text = `[${json},{"before":${json},"rows":${ROWS_JSON},"after":${json}}]`;

			const { value } = await parseAndMeasure(text);

			expect(JSON.stringify(value)).toBe(JSON.stringify(JSON.parse(text)));
		}),
		{ seed: 1, numRuns: 20 },
	));

test.each([
	["nested in objects", `{"a":{"b":true,"c":${ROWS_JSON},"d":-1e+5}}`],
	["among whitespace", ` {\n"a" :\t${ROWS_JSON} ,\r\n"b" : [ ] }\n`],
])("a long array %s is parsed in short steps", async (_name, text) => {
	const { maxLength } = await parseAndMeasure(text);

	expect(maxLength).toBeLessThan(2_000);
});

test.each([
	["a string with many escapes", JSON.stringify({ text: "line\n".repeat(60_000) })],
	["a long empty array", `[${" ".repeat(300_000)}]`],
	["a repeated key", `{"a":${ROWS_JSON},"a":1}`],
	["the key __proto__", `{"__proto__":{"a":1},"b":${ROWS_JSON}}`],
])("%s is parsed as JSON.parse does", async (_name, text) => {
	const { value } = await parseAndMeasure(text);

	expect(JSON.stringify(value)).toBe(JSON.stringify(JSON.parse(text)));
});

test.each([
	["a missing bracket", ROWS_JSON.slice(0, -1)],
	["the wrong bracket", `[${ROWS_JSON}}`],
	["a trailing comma", `[${ROWS_JSON},]`],
	["a missing comma", `[${ROWS_JSON} 1]`],
	["a number as a key", `{1:${ROWS_JSON}}`],
	["an unterminated string", `[${ROWS_JSON},"a]`],
	["text after the value", `${ROWS_JSON}1`],
])("a long text with %s is rejected", async (_name, text) => {
	await expect(parseAndMeasure(text)).rejects.toMatchObject({ name: "SyntaxError" });
});

test("an abort stops the parsing", async () => {
	const yieldIfDue = () => Promise.reject(new AppError("aborted", "signal was aborted"));

	await expect(parseJsonInSlices(ROWS_JSON, yieldIfDue)).rejects.toMatchObject({ code: "aborted" });
});
