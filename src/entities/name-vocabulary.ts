import { createWordSet } from "@/src/documents/words";

export const TITLES = createWordSet(
	`mr mrs ms miss mx dr doctor prof professor sir dame lord lady rev reverend fr rabbi imam hon
	judge justice senator sgt sergeant capt captain lt lieutenant colonel inspector constable
	detective nurse mme mlle herr frau`,
);

const POST_NOMINALS = createWordSet("jr sr ii iii qc kc esq phd md mp obe mbe cbe");

export const COMPANY_SUFFIXES = createWordSet(
	`ltd limited inc incorporated llc llp lp plc corp corporation co company gmbh ag sa sarl srl bv
	nv ab oy pty pte`,
);

/** Words that mark a company but, unlike a suffix, belong to its name. */
const COMPANY_WORDS = createWordSet(
	`mills bank group holdings partners associates industries enterprises ventures capital insurance
	airlines airways motors logistics pharma pharmaceuticals technologies systems solutions labs
	laboratories foods energy media publishing consulting construction properties textiles brothers
	sons solicitors`,
);

const INSTITUTION_WORDS = createWordSet(
	`academy administration agency army assembly association authority board bureau center centre
	chamber charity church clinic club college commission committee constabulary council court
	department directorate division federation force forces foundation fund government hospital
	infirmary inspectorate institute kingdom league ministry municipality office organisation
	organization parliament party police prison republic school service services society tribunal
	trust union university`,
);

/** Public bodies are named after their area: "Leeds" does not refer to Leeds Crown Court. */
export const TERRITORIAL_WORDS = createWordSet(
	`borough constabulary council court courts directorate municipal municipality police prosecutor
	provincial regional tribunal`,
);

export const NAME_PARTICLES = createWordSet(
	"al bin da de del della der di du el ibn la le van von",
);

export const FUNCTION_WORDS = createWordSet(
	`a about after against all also although an and any are as at be because before between both but
	by can could dear did do does during each for from had has have he her his how however i if in
	is it its may my no nor not of on or our see shall she should since so that the their then there
	these they this those to under until v was we were what when where whether which while who why
	will with would you your`,
);

/** Capitalized words that mark a date, a place or a document. */
export const NON_NAME_WORDS = createWordSet(
	`monday tuesday wednesday thursday friday saturday sunday january february march july september
	october november december north south east west northern southern eastern western new great
	united saint st san los street road avenue square city county district province region island
	islands river valley airport station act agreement amendment annex appendix article chapter
	charter code constitution convention decree directive exhibit figure law order ordinance protocol
	regulation regulations report rule rules schedule section statute table treaty`,
);

export function isCompanyWord(key: string): boolean {
	return COMPANY_SUFFIXES.has(key) || COMPANY_WORDS.has(key);
}

export function isInstitutionWord(key: string): boolean {
	return INSTITUTION_WORDS.has(key);
}

export function isOrganisationWord(key: string): boolean {
	return isCompanyWord(key) || isInstitutionWord(key);
}

export function hasNationalityEnding(key: string): boolean {
	return /^.{2,}(?:ish|ese)$|^.{4,}(?:ian|can|ean)$/.test(key);
}

export function isNameSuffix(key: string): boolean {
	return COMPANY_SUFFIXES.has(key) || POST_NOMINALS.has(key);
}

/** Drops the leading article and titles and the trailing suffixes. At least one key remains. */
export function stripNameAffixes(keys: readonly string[]): string[] {
	let start = 0;
	let end = keys.length;
	while (end - start > 1 && (keys[start] === "the" || TITLES.has(keys[start] ?? ""))) start++;
	while (end - start > 1 && (keys[end - 1] === "and" || isNameSuffix(keys[end - 1] ?? ""))) end--;
	return keys.slice(start, end);
}
