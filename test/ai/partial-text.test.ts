import { generateWithPartialText } from "@/src/ai/partial-text";
import { AppError } from "@/src/services/app-error";

/** Returns the length of each reported text of a reply that fails after `deltaCount` letters. */
async function listReportedLengths(deltaCount) {
	const route = {
		async generateText({ onTextDelta }) {
			for (let index = 0; index < deltaCount; index++) onTextDelta("a");
			throw new AppError("connectionLost", "the peer closed the socket");
		},
	};
	const lengths = [];
	await generateWithPartialText(route, {}, ({ length }) => lengths.push(length)).catch(() => {});
	return lengths;
}

test("each delta of a short reply is reported", async () => {
	expect(await listReportedLengths(3)).toEqual([1, 2, 3]);
});

test("a reply of 1 MB is reported at most a few hundred times more than one of 10 KB", async () => {
	expect((await listReportedLengths(1_000_000)).length).toBeLessThan(10_500);
});

test("all of a long reply is reported before a failure", async () => {
	expect((await listReportedLengths(10_001)).at(-1)).toBe(10_001);
});
