import { estimateTokenCount } from "@/src/ai/local/token-estimate";

test.each([
	["Chinese", "法院认为交货日期具有约束力。"],
	["Japanese", "裁判所は納期に拘束力があると判断した。"],
	["Korean", "법원은 납기일이 구속력이 있다고 판단했다."],
	["figures", "120/80 37.5 4,218,907.55 2026-01-11"],
	["emoji", "🙂🙂🙂"],
])("the estimate for %s is at least one token for each character", (_description, text) => {
	expect(estimateTokenCount(text)).toBeGreaterThanOrEqual([...text].length);
});

test("English prose is estimated at about three characters for each token", () => {
	const text = "The court held that the delivery date was binding, and dismissed the counterclaim.";

	expect(text.length / estimateTokenCount(text)).toBeCloseTo(3, 0);
});
