/** Counts the `JSON.parse` and `JSON.stringify` calls of `runAction` whose JSON matches `pattern`. */
export async function countJsonCalls(pattern, runAction) {
	const parse = jest.spyOn(JSON, "parse");
	const stringify = jest.spyOn(JSON, "stringify");
	await runAction();
	const callCounts = {
		parse: parse.mock.calls.filter(([json]) => pattern.test(json)).length,
		stringify: stringify.mock.results.filter(({ value }) => pattern.test(value)).length,
	};
	parse.mockRestore();
	stringify.mockRestore();
	return callCounts;
}
