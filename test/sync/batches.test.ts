import { splitIntoBatches } from "@/src/sync/batches";

test.each([
	["no items", [], []],
	["many small items", Array(70).fill(1), [32, 32, 6]],
	["large items", [100_000, 100_000, 5_000_000, 1], [2, 1, 1]],
])("%s are split into bounded batches", (_name, byteCounts, expectedLengths) => {
	const batches = [...splitIntoBatches(byteCounts, Number)];

	expect(batches.map(({ length }) => length)).toEqual(expectedLengths);
});
