import { findTypedCitations } from "@/src/documents/typed-citations";

test.each([
	["case", "Rock Advertising Ltd v MWB Business Exchange Centres Ltd [2018] UKSC 24"],
	["case", "Donoghue v Stevenson [1932] AC 562"],
	["case", "R (Miller) v Secretary of State for Exiting the European Union [2017] UKSC 5"],
	["case", "[2019] EWHC 3408 (QB)"],
	["case", "Hadley v Baxendale (1854) 9 Exch 341"],
	["case", "Brown v. Board of Education, 347 U.S. 483, 495 (1954)"],
	["case", "Celotex Corp. v. Catrett, 477 U.S. 317 (1986)"],
	["case", "ProCD, Inc. v. Zeidenberg, 86 F.3d 1447 (7th Cir. 1996)"],
	["case", "Kudła v. Poland [GC], no. 30210/96, § 152, ECHR 2000-XI"],
	["case", "applications (nos. 31706/10 and 33088/10)"],
	["case", "Cable and Others v. the United Kingdom"],
	["statute", "section 2(1) of the Unfair Contract Terms Act 1977"],
	["statute", "Representation of the People Act 1983"],
	["statute", "Equality Act 2010, s 13"],
	["statute", "Article 6 § 1 of the Convention"],
	["statute", "Article 1 of Protocol No. 1"],
	["statute", "42 U.S.C. § 1983"],
	["statute", "Fed. R. Civ. P. 56(a)"],
	["statute", "Regulation (EU) 2016/679"],
	["authorYear", "Nguyen et al. (2021)"],
	["authorYear", "Kahneman and Tversky (1979, p. 263)"],
	["doi", "https://doi.org/10.1016/S0140-6736(20)30183-5"],
	["url", "https://example.org/report?id=4"],
])("finds the %s citation %s", (kind, text) => {
	expect(findTypedCitations(`See ${text}. It applies.`)).toMatchObject([{ kind, text, start: 4 }]);
});

test("finds each author-year citation in one parenthesis", () => {
	const citations = findTypedCitations("It works (Rao, 2019; Müller & Li 2020a).");

	expect(citations.map(({ text }) => text)).toEqual(["Rao, 2019", "Müller & Li 2020a"]);
});

test.each([
	"It was signed (March 2020) in Leeds.",
	"She paid on 12/03/2021 and again in 2022.",
	"The Act was passed in 1977.",
	"They moved to room no. 4 in May (2019).",
])("finds no citation in %s", (text) => {
	expect(findTypedCitations(text)).toEqual([]);
});
