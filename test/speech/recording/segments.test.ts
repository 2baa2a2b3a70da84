import { splitIntoPassages } from "@/src/speech/recording/passages";
import { readSegment, toByteCount, toDurationMs } from "@/src/speech/recording/pcm";

function createWords(text) {
	return text.split(" ").map((word, index) => ({ text: word, startMs: index * 3_000 }));
}

test("readSegment ends a long segment inside a silence", async () => {
	const pcm = new Uint8Array(toByteCount(40_000)).fill(40);
	pcm.fill(0, toByteCount(24_000), toByteCount(24_200));
	const readRange = async (offset, byteCount) => pcm.subarray(offset, offset + byteCount);
	const audio = { byteCount: pcm.length, readRange };

	const segment = await readSegment(audio, { startMs: 0, endMs: 40_000 }, 30_000);

	expect(toDurationMs(segment.length)).toBe(24_100);
});

test.each([
	["no speech", { text: " " }, []],
	["no word times", { text: "It rained. We left." }, [[0, "It rained. We left."]]],
	[
		"short sentences",
		{ text: "Yes. It rained. We left.", words: createWords("yes it rained we left") },
		[
			[0, "Yes. It rained."],
			[9_000, "We left."],
		],
	],
	[
		"a leading silence",
		{ text: "Yes.", words: [{ text: "Yes", startMs: 20_000 }] },
		[[20_000, "Yes."]],
	],
])("splitIntoPassages handles %s", (_name, transcript, expectedPassages) => {
	const passages = splitIntoPassages(transcript);

	expect(passages.map(({ startMs, text }) => [startMs, text])).toEqual(expectedPassages);
});
