import fc from "fast-check";
import { buildEntity } from "@/test/entities/entity-fixture";
import { findMatches } from "./screening-fixture";

test.each([
	["case and a possessive", "Harlow Mills", "HARLOW MILLS’S delay", "HARLOW MILLS"],
	["a line break", "Harlow Mills", "sue Harlow\u00a0\nMills now", "Harlow\u00a0\nMills"],
	["invisible characters", "Harlow Mills", "Har\u00adlow Mi\u200blls", "Har\u00adlow Mi\u200blls"],
	["hyphenation", "Toby", "ask To-\nby", "To-\nby"],
	["a mark tag between words", "Dana Okafor", "<u>Dana</u> Okafor", "Dana</u> Okafor"],
	["a mark tag in a word", "McDonald", "ask M<sup>c</sup>Donald", "M<sup>c</sup>Donald"],
	["added spacing", "BlackRock", "black rock fees", "black rock"],
	["a slug", "Harlow Mills", "https://example.org/harlow-mills-sued", "harlow-mills"],
	["a possessive in a slug", "Dana Okafor", "/dana-okafors-appeal", "dana-okafors"],
	["camel case", "Dana Okafor", "draftDanaOkaforReport.pdf", "DanaOkafor"],
	["a surname-first entry", "Okafor, Dana", "ask Dana Okafor", "Dana Okafor"],
	["an HTML ampersand", "Reyes & Whitlock", "Reyes &amp; Whitlock", "Reyes &amp; Whitlock"],
	["a file name", " Harlow Mills ", "harlow_mills2024.pdf", "harlow_mills"],
	["URL encoding", "José Núñez", "?q=%22Jos%C3%A9+N%C3%BA%C3%B1ez%22", "Jos%C3%A9+N%C3%BA%C3%B1ez"],
	["double URL encoding", "Harlow Mills", "100% Harlow%2520Mills", "Harlow%2520Mills"],
	["an email address", "Harlow Mills", "to hr@harlowmills.example", "hr@harlowmills.example"],
	["a company suffix", "Harlow Mills & Co. Ltd", "harlow mills debt", "harlow mills"],
	["a dotted company suffix", "Harlow Mills S.A.", "harlow mills debt", "harlow mills"],
	["a qualifier", "Harlow Mills (UK) Ltd", "harlow mills debt", "harlow mills"],
	["a title and accents", "Prof. Dr José Núñez", "jose nunez claim", "jose nunez"],
	["a combining accent", "José", "ask Jose\u0301 first", "Jose\u0301"],
	["letters with a stroke", "Łukasz Sørensen", "lukasz sorensen", "lukasz sorensen"],
	["a dotless i", "Yılmaz", "YILMAZ", "YILMAZ"],
	["a transliteration", "Müller", "ask Mueller", "Mueller"],
	["an apostrophe", "Siobhan O'Neill", "Siobhán ONeill said", "Siobhán ONeill"],
	["a spelled ampersand", "Reyes & Whitlock", "Reyes and Whitlock", "Reyes and Whitlock"],
	["an ampersand", "Reyes and Whitlock", "Reyes & Whitlock", "Reyes & Whitlock"],
	["a ligature", "Griffin", "the Gri\ufb03n report", "Gri\ufb03n"],
	["full-width letters", "Dana", "Ｄａｎａ", "Ｄａｎａ"],
	["Cyrillic case", "Иван Петров", "дело: иван петров", "иван петров"],
	["unspaced Chinese", "王伟", "原告王伟提起诉讼", "王伟"],
	["a Korean particle", "김민수", "김민수는 말했다", "김민수"],
	["regex syntax", "C++ (Holdings)", "about C++ (Holdings) today", "C++ (Holdings"],
	["astral characters", "🦊", "😀 met 🦊", "🦊"],
	["its single letter", "K", "then K left", "K"],
])("a name is an exact match despite %s", (_variation, name, text, expectedText) => {
	expect(findMatches(text, [buildEntity(name)])).toMatchObject([
		{ certainty: "exact", reason: "name", text: expectedText },
	]);
});

test.each([
	["Harlow Mills", "Harlow denied it", "Harlow", "namePart"],
	["Dana Okafor", "okafor deposition", "okafor", "namePart"],
	["Dana Okafor", "the Okafors moved", "Okafors", "namePart"],
	["Dana Okafor", "OKAFOR, Dana", "OKAFOR, Dana", "namePart"],
	["Dana Okafor", "by D. Okafor", "D. Okafor", "namePart"],
	["Jörg Müller", "ask Mueller", "Mueller", "namePart"],
	["Will Stone", "Stone objected", "Stone", "namePart"],
	["Charlotte Church", "Ms Church objected", "Church", "namePart"],
	["Wei Li", "ask Li", "Li", "namePart"],
	["John Smith", "mr smith diabetes", "smith", "namePart"],
	["Mary Brown", "ms. brown warfarin dose", "brown", "namePart"],
	["Peter Baker", "dr baker complaints", "baker", "namePart"],
	["Peter Baker", "judge baker sentencing", "baker", "namePart"],
	["John Smith", "smith v jones negligence", "smith", "namePart"],
	["John Smith", "r v. smith appeal", "smith", "namePart"],
	["Mary Brown", "m brown warfarin", "m brown", "namePart"],
	["Ada To", "Ms To objected", "To", "namePart"],
	["Le Thi Hoa", "Ms Le objected", "Le", "namePart"],
	["Somchai Sa", "Mr Sa objected", "Sa", "namePart"],
	["John Court", "Mr Court objected", "Court", "namePart"],
	["Brown Family Trust", "Mr Brown died", "Brown", "namePart"],
	["Estate of Mary Baker", "then Baker died", "Baker", "namePart"],
	["Theresa May", "Mrs May 62 attended", "May", "namePart"],
	["Will Stone", "I told Will the truth", "Will", "namePart"],
	["Will Stone", "Will 45 presented", "Will", "namePart"],
	["Al Green", "then Al left", "Al", "namePart"],
	["Mary Brown", "the Browns moved", "Browns", "namePart"],
	["Tom Jones", "the Joneses moved", "Joneses", "namePart"],
	["Rose Hill Clinic", "admitted to Rose Hill", "Rose Hill", "namePart"],
	["Harlow Mills", "https://harlowmillsgroup.co.uk/about", "harlowmillsgroup", "namePart"],
	["Mary Brown", "www.marybrownlaw.example", "marybrownlaw", "namePart"],
	["Dana Okafor", "#justicefordanaokafor", "justicefordanaokafor", "namePart"],
	["Dana Okafor", "see DrOkafor.pdf", "DrOkafor", "namePart"],
	["Dana Okafor", "see OkaforV2.docx", "OkaforV", "namePart"],
	["Okafor, Dana", "seen by D.O. today", "D.O", "initials"],
	["Alan Smith", "Pt AS MRI normal", "AS", "initials"],
	["Bank of Sweden", "the Swedish bank", "Swedish", "namePart"],
	["Dana Okafor", "seen by D.O. today", "D.O", "initials"],
	["Witness K", "then K left", "K", "initials"],
	["Harlow Mills Ltd", "HML denied it", "HML", "acronym"],
	["Society for the Study of Old Looms", "ssol members", "ssol", "acronym"],
])("%j is a probable match in %j", (name, text, expectedText, reason) => {
	expect(findMatches(text, [buildEntity(name)])).toMatchObject([
		{ certainty: "probable", reason, text: expectedText },
	]);
});

test.each([
	["Harlow Mills", "steel mills in decline"],
	["Ann", "annual and ann\u00adual planning"],
	["Will Stone", "a will carved in stone"],
	["Will Stone", "Will you sign?"],
	["Will Stone", "the judge will decide"],
	["Ann Brown", "a brown coat"],
	["Women in Law", "ms in adults"],
	["Theresa May", "in May 2020"],
	["John Court", "She saw the judge. Court rose."],
	["Toby", "referred to by counsel"],
	["A.S.", "As good as new"],
	["Sam Hall", "Shall we?"],
	["Donald", "MacDonald"],
	["John Smith", "www.johnson.example"],
	["Dana Martin", "https://example.org/smarting"],
	["Don", "Don’t go"],
	["K", "a 5 k run"],
	["S", "THE BUYER'S CASE"],
	["R.D.", "the 3rd day"],
	["Tom Okafor", "TO WHOM IT MAY CONCERN"],
	["the Mill", "a mill"],
	["Leeds Crown Court", "The Court agreed"],
	["Leeds County Court", "any County Court near Leeds"],
	["Harlow Human Rights Trust", "Human Rights law"],
	["Bank of Sweden", "Swedish law"],
])("%j is no match in %j", (name, text) => {
	expect(findMatches(text, [buildEntity(name)])).toEqual([]);
});

test.each([
	["Harlow Mills Ltd (“Falcon”) sued. Falcon won.", "Falcon"],
	['Harlow Mills (hereinafter "the Mills Estate") sued. The Mills Estate won.', "Mills Estate"],
	["Harlow Mills (formerly Tessuto) sued. Then tessuto won.", "tessuto"],
	["NWX (Harlow Mills) sued. NWX won.", "NWX"],
])("matches the short form that %j defines", (text, expectedText) => {
	expect(findMatches(text, [buildEntity("Harlow Mills")]).at(-1)).toMatchObject({
		certainty: "probable",
		reason: "shortForm",
		start: text.lastIndexOf(expectedText),
		text: expectedText,
	});
});

test("a lower-case word after an ambiguous title is no match in prose", () => {
	const text = "They heard the judge advocate. ".repeat(20);

	expect(findMatches(text, [buildEntity("Judge Advocate General")])).toEqual([]);
});

test.each(["(“the Supplier”)", "(see below)", "(2019)"])("%s defines no short form", (aside) => {
	expect(findMatches(`Harlow Mills ${aside} sued.`, [buildEntity("Harlow Mills")])).toHaveLength(1);
});

test("any name that appears verbatim between spaces is an exact match", () => {
	const anyText = fc.oneof(fc.string(), fc.string({ unit: "grapheme" }));
	const anyName = anyText.filter(
		(name) => name.trim() !== "" && !/^\P{L}*\p{Ll}\P{L}*$/u.test(name),
	);

	fc.assert(
		fc.property(anyText, anyName, anyText, (before, name, after) =>
			findMatches(`${before} ${name} ${after}`, [buildEntity(name)]).some(
				(match) => match.certainty === "exact",
			),
		),
		{ seed: 1, numRuns: 5000 },
	);
});
