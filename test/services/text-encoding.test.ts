import {
	decodeUtf8,
	decodeUtf8InSlices,
	encodeUtf8,
	encodeUtf8InSlices,
} from "@/src/services/text-encoding";

/** The first character shifts every chunk boundary into an emoji. */
const TEXT = `a${"😀".repeat(300_000)}`;

test("encodeUtf8InSlices keeps a surrogate pair at a chunk boundary", async () => {
	const bytes = await encodeUtf8InSlices(TEXT, jest.fn());

	expect(Buffer.from(bytes).equals(Buffer.from(TEXT))).toBe(true);
});

test("decodeUtf8InSlices keeps a character at a chunk boundary", async () => {
	expect(await decodeUtf8InSlices(encodeUtf8(TEXT), jest.fn())).toBe(TEXT);
});

test("decodeUtf8InSlices replaces a truncated last character as decodeUtf8 does", async () => {
	const bytes = encodeUtf8(TEXT).subarray(0, -1);

	expect(await decodeUtf8InSlices(bytes, jest.fn())).toBe(decodeUtf8(bytes));
});

test.each([
	["encoding", (yieldIfDue) => encodeUtf8InSlices(TEXT, yieldIfDue)],
	["decoding", (yieldIfDue) => decodeUtf8InSlices(encodeUtf8(TEXT), yieldIfDue)],
])("%s a long text can pause repeatedly", async (_name, runTask) => {
	const yieldIfDue = jest.fn();

	await runTask(yieldIfDue);

	expect(yieldIfDue.mock.calls.length).toBeGreaterThan(2);
});
