import { countTextWords } from "@/src/documents/word-count";
import { selectKeyPassages } from "@/src/research/key-passages";

const SENTENCES = [
	"The tenant sued the landlord for damp that made the flat unfit to live in.",
	"The weather on the first morning was unusually mild.",
	"A surveyor traced the damp in the flat to a broken gutter above the kitchen.",
	"The landlord knew of the broken gutter for two years and made no repair.",
	"Lunch was taken at a quarter past one.",
	"A doctor linked the asthma of the tenant to mould in the kitchen.",
	"The asthma improved once the tenant had moved away from the mould.",
	"Several people sat quietly in the public gallery.",
	"The judge held that the lease required the repair and awarded damages to the tenant.",
];
const TEXT = SENTENCES.join(" ");

test.each([5, 20, 45, 80])("returns at most %i words", (maxWordCount) => {
	const wordCount = countTextWords(selectKeyPassages(TEXT, maxWordCount).join(" "));

	expect(wordCount).toBeGreaterThan(0);
	expect(wordCount).toBeLessThanOrEqual(maxWordCount);
});

test("returns sentences of the source in its order", () => {
	const passages = selectKeyPassages(TEXT, 70);

	expect(passages).toEqual(SENTENCES.filter((sentence) => passages.includes(sentence)));
});

test("covers the start and the end of the source", () => {
	expect(selectKeyPassages(TEXT, 70)).toEqual(
		expect.arrayContaining([SENTENCES[0], SENTENCES.at(-1)]),
	);
});

test("omits off-topic sentences", () => {
	expect(selectKeyPassages(TEXT, 70).join(" ")).not.toMatch(/weather|Lunch|gallery/);
});

test.each([
	["a heading", "THE TENANT, THE LANDLORD AND THE DAMP FLAT"],
	["a citation", "Harlow Estates Ltd v. Okafor [2019] EWCA Civ 12, at 44."],
	["boilerplate", "Subscribe to our newsletter for more news of every housing dispute."],
	["a running footer", "This copy is supplied for private study only.\n\n".repeat(3)],
])("skips %s even when maxWordCount allows it", (_name, extraText) => {
	expect(selectKeyPassages(`${extraText}\n\n${TEXT}`, 500)).toEqual(selectKeyPassages(TEXT, 500));
});

test("selects one of two sentences that say the same", () => {
	const text = `${TEXT} The landlord was sued by the tenant as damp made the flat unfit.`;

	expect(selectKeyPassages(text, 500).filter((passage) => passage.includes("unfit"))).toHaveLength(
		1,
	);
});

test("summarises a note that has no full sentence", () => {
	expect(selectKeyPassages("- call surveyor\n- check lease", 50)).toEqual([
		"call surveyor",
		"check lease",
	]);
});

test("selects whole sentences of Chinese text", () => {
	const text = "法院认为房东应当维修房屋。今天的天气非常晴朗。房东没有维修房屋的屋顶。";

	expect(selectKeyPassages(text, 15)).toEqual(["法院认为房东应当维修房屋。"]);
});

test("returns nothing for blank text", () => {
	expect(selectKeyPassages(" \n", 100)).toEqual([]);
});
