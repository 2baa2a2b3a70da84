export const TYPED_CITATION_KINDS = ["case", "statute", "authorYear", "doi", "url"] as const;
export type TypedCitationKind = (typeof TYPED_CITATION_KINDS)[number];

interface CitationPattern {
	readonly kind: TypedCitationKind;
	/** A cheap test that any text with a match passes. */
	readonly prefilter: RegExp;
	/** Its first group that matches is the citation's identifier. */
	readonly pattern: RegExp;
}

const YEAR = String.raw`(?:1[5-9]|20)\d\d`;
const SENTENCE_OPENER = String.raw`(?:See|Cf|In|The|Under|But|And|As|At|On|By|For|From|Per|Both|Compare|Contrast|Following|Applying|Citing|Unlike|Since|After|Before|Until|However|Thus|Although|While|When|If|Also|Accord|This|That|An|E\.g)[.,]*\s`;
const NAME_WORD = String.raw`(?:(?:\p{Lu}\.){1,4}|(?:Inc|Co|Corp|Ltd|Bros|Bd|Educ|Dept|Univ|Ins|Mfg|St|Sch|Dist|Hosp|Elec|Indus|Pharms?|Servs?|Ry)\.|\p{Lu}[\p{L}\p{M}\d'’&-]{0,30})`;
const NAME_PART = String.raw`(?:(?:(?:of|for|the|and|at|upon|de|van|von|&) ){0,2}${NAME_WORD}|plc|\((?:\p{Lu}|on the app)[^()\n]{1,50}\))`;
const NAME = `(?!${SENTENCE_OPENER})${NAME_WORD}(?: ${NAME_PART}|, (?:Inc\\.|Ltd\\.?|LLC)){0,9}`;
const PARTIES = String.raw`${NAME} vs?\.? (?:the )?${NAME}(?:,? ex p(?:arte|\.)? ${NAME})?`;

const UK_REPORT = String.raw`(?:\[${YEAR}\](?: \d{1,3})?|\(${YEAR}\) \d{1,3})(?: [A-Z][A-Za-z.'’&]{0,7}){1,4} \d{1,5}`;
const US_REPORTER = String.raw`U\.? ?S\.?|S\. ?Ct\.|L\. ?Ed\.|F\.(?: ?Supp\.| App['’]x|R\.D\.)?|[NS]\.[EWY]\.(?:S\.)?|So\.|[AP]\.|B\.R\.|Cal\.(?: (?:App|Rptr)\.)?|WL`;
const US_REPORT = String.raw`\d{1,4} (?:${US_REPORTER})(?: ?\d(?:d|th))? \d{1,8}`;
const US_DETAILS = String.raw`(?:(?:, \d[\d–-]{0,9})? \([^()\n]{0,30}${YEAR}\))?`;
const APPLICATION_NUMBER = String.raw`\d{2,5}/\d\d(?![\d/])`;
const MORE_APPLICATIONS = `(?:(?:,| and) ${APPLICATION_NUMBER}){0,20}`;
const ECHR_DETAILS = String.raw`${MORE_APPLICATIONS}(?:, §§? ?\d[\d–-]{0,9})?(?:, (?:ECHR ${YEAR}(?:[-‑][IVX]+)?|\d\d? \p{L}+ ${YEAR}))?`;

const PROVISION_NUMBER = String.raw`\d{1,4}[A-Za-z]?(?:[./]\d{1,3})?(?: ?\(\w{1,4}\)| (?:§§?|paras?\.) ?\d{1,2}){0,4}`;
const PROVISION = String.raw`(?:(?:[Ss]ection|[Aa]rticle|[Rr]ule|[Rr]egulation|Schedule)s? |(?:ss?|[Aa]rts?|reg)(?:\. ?| ))${PROVISION_NUMBER}(?:(?:,| and| to) ${PROVISION_NUMBER}){0,6}`;
const TITLE_WORD = String.raw`\p{Lu}[\p{L}'’-]{1,30}`;
const TITLE_START = String.raw`(?!${SENTENCE_OPENER})${TITLE_WORD}(?: (?:(?:of|and|for|on|at|from|against|to|of the(?= People)) )?${TITLE_WORD}| \(\p{Lu}[^()\n]{1,50}\)){0,7}`;
const TITLE_END = `(?: (?:of|on|for)(?: the)? ${TITLE_WORD}(?: (?:of |and )?(?!Article|Section|Rule|Protocol)${TITLE_WORD}){0,6})?`;
const LAW_NUMBER = String.raw`[Nn]o\. ?\d[\d/]{0,9}`;
const INSTRUMENT = String.raw`(?:${YEAR} )?(?:${TITLE_START} )?(?:Act|Code|Convention|Constitution|Charter|Protocol|Regulations|Rules|Treaty|Law|Order|Ordinance|Decree|GDPR|ECHR|TFEU)(?!\p{L})(?: ${YEAR}| ${LAW_NUMBER}|${TITLE_END})`;

const NON_AUTHOR = `(?:January|February|March|April|May|June|July|August|September|October|November|December|Spring|Summer|Autumn|Fall|Winter|Act|ECHR|Reports)[ ,]`;
const SURNAME = String.raw`(?!${NON_AUTHOR}|${SENTENCE_OPENER})\p{Lu}[\p{L}\p{M}'’-]{1,30}`;
const AUTHORS = String.raw`(${SURNAME})(?:(?:, ${SURNAME}){0,4},? (?:and|&) ${SURNAME}| et al\.?)?`;
const PAGES = String.raw`(?:(?:, pp?\.|:) ?\d[\d–-]{0,9})?`;
const URL_SUFFIX = String.raw`(?:[^\s<>"“”()[\]]|\([^\s()]*\))+(?<![.,;:!?'’])`;

function createPattern(
	kind: TypedCitationKind,
	prefilter: RegExp,
	source: string,
): CitationPattern {
	return { kind, prefilter, pattern: new RegExp(String.raw`(?<![\p{L}\d'’])(?:${source})`, "gu") };
}

/** Where two matches overlap, the earlier pattern wins. */
export const CITATION_PATTERNS: readonly CitationPattern[] = [
	createPattern(
		"doi",
		/10\.\d{4}/,
		String.raw`(?:https?://(?:dx\.)?doi\.org/|(?:doi|DOI): ?)?(10\.\d{4,9}/${URL_SUFFIX})`,
	),
	createPattern("url", /http|www\./, String.raw`(?:https?://(?:www\.)?|www\.)(${URL_SUFFIX})`),
	createPattern(
		"case",
		/\d{4}[\])] [\dA-Z]/,
		String.raw`(?:(?:${PARTIES}|Re ${NAME}),? )?(${UK_REPORT})(?: \([A-Z][A-Za-z]{1,5}\))?`,
	),
	createPattern(
		"case",
		/\d (?:[A-Z][a-z]{0,2}\.|US|WL)/,
		`(?:(?:${PARTIES}|In re ${NAME}),? )?(${US_REPORT})${US_DETAILS}`,
	),
	createPattern(
		"case",
		/\d\/\d\d/,
		String.raw`(?:${PARTIES}(?: \[GC\]| \((?:dec\.|no\. \d)\)){0,2},? (?:[Aa]pp(?:lication)? )?|[Aa]pp(?:lications?)? )[Nn]os?\.? ?(${APPLICATION_NUMBER})${ECHR_DETAILS}|(?:[Aa]pplications?|${PARTIES}) \((?:application )?nos?\. ?(${APPLICATION_NUMBER})${MORE_APPLICATIONS}\)|Case ([CT][-‑]\d{1,4}/\d\d)`,
	),
	createPattern(
		"statute",
		/U\.?S\.?C|C\.?F\.?R|Fed\. R/,
		String.raw`(\d{1,2} (?:U\.?S\.?C|C\.?F\.?R)\.? (?:§§? ?)?\d[\da-z]{0,6}(?:[.-]\d{1,4})?|Fed\. R\. (?:(?:Civ|Crim|App)\. P|Evid)\. \d{1,4})(?:\(\w{1,4}\)){0,4}`,
	),
	createPattern(
		"statute",
		/\d\/\d/,
		String.raw`(?:${PROVISION} of )?((?:Regulation|Directive) (?:\(E[UC]\) )?(?:No\.? )?\d{1,4}/\d{1,4})(?:/E[A-Z]{1,2})?`,
	),
	createPattern(
		"statute",
		/Act|Co[dn]|Charter|Protocol|R[eu]|Treaty|Law|Ord|Decree|GDPR|ECHR|TFEU/,
		`${PROVISION} (?:(?:in fine )?of (?:the )?(?:former )?)?(${INSTRUMENT})|(${TITLE_START} (?:Act(?: of)?|Regulations|Rules|Order) ${YEAR})(?:,? ${PROVISION})?|((?:Law|Decree) ${LAW_NUMBER})`,
	),
	createPattern("statute", /Article|Rule/, `(?=Article|Rule)(${PROVISION})`),
	createPattern("case", / vs?\.? /, `(${PARTIES})`),
	createPattern(
		"authorYear",
		/\([^()]{0,200}\d{4}/,
		String.raw`${AUTHORS} \(${YEAR}[a-z]?${PAGES}\)|(?<=\(|; |see |see also |e\.g\., )${AUTHORS},? ${YEAR}[a-z]?${PAGES}(?=[;)])`,
	),
];
