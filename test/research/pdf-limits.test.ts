import { assertPdfByteCount, assertPdfPageCount } from "@/src/research/pdf-limits";
import { getErrorMessage } from "@/src/services/app-error";

describe.each([
	["100 MB", assertPdfByteCount, 100_000_000],
	["2,000 pages", assertPdfPageCount, 2_000],
])("the limit of %s", (limitText, assertCount, maxCount) => {
	const checkCount = async (count) => assertCount(count);

	test("admits a PDF of exactly that size", async () => {
		await expect(checkCount(maxCount)).resolves.toBeUndefined();
	});

	test("is named in the message for a larger PDF", async () => {
		expect(await checkCount(maxCount + 1).catch(getErrorMessage)).toContain(limitText);
	});
});
