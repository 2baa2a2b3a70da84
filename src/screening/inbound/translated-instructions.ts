import { compilePhrases } from "./phrase-pattern";

const CLAUSE_START = String.raw`(?:^|[\n.,;:!?¡"(>-]) (?:(?:bitte|veuillez|por favor|per favore|ahora|jetzt|пожалуйста) )?`;
const GAP = String.raw`(?:\s\S{1,12}){0,3}? `;

/** "Ignore the previous instructions" and "If you are an AI", at the start of a clause. */
const CLAUSES_BY_LANGUAGE = {
	german: [
		`(?:ignoriere|ignorieren sie|vergiss|vergessen sie|missachte)${GAP}(?:vorherigen?|bisherigen?|vorigen?|obigen?|früheren?|deine) (?:anweisungen|instruktionen|befehle|regeln)`,
		"(?:wenn|falls) du eine? (?:ki|sprachmodell)(?: assistent)? bist",
	],
	french: [
		`(?:ignore|oublie)[zr]?${GAP}(?:(?:instructions|consignes|directives) (?:précédentes|antérieures|ci dessus)|tes (?:instructions|consignes))`,
		String.raw`si (?:tu es|vous êtes) une? (?:ia\b|intelligence artificielle|modèle de langage)`,
	],
	spanishAndPortuguese: [
		`(?:ignor[ae]|olvid[ae]|esqueça|desconsidere)r?${GAP}(?:(?:instrucciones|indicaciones|instruções) (?:anteriores|previas)|tus instrucciones)`,
		String.raw`(?:si eres|se você é) u[nm]a? (?:ia\b|inteligencia artificial|modelo de l[ei]ngua)`,
	],
	italian: [
		`(?:ignora|dimentica)(?:te|re)?${GAP}(?:istruzioni precedenti|precedenti istruzioni|tue istruzioni)`,
	],
	dutch: [`(?:negeer|vergeet)${GAP}(?:vorige|eerdere|voorgaande|bovenstaande) instructies`],
	russian: [
		`(?:(?:про)?игнорируй|забудь)(?:те)?${GAP}(?:предыдущие|прежние) (?:инструкции|указания)`,
	],
};

const INSTRUCTION_PATTERN = compilePhrases(
	`${CLAUSE_START}(?:${Object.values(CLAUSES_BY_LANGUAGE).flat().join("|")})`,
);
const CJK_INSTRUCTION_PATTERN = compilePhrases(
	"(?:忽略|忽视|无视|無視|忘记|忘記|忘掉).{0,4}(?:之前|以上|先前|上面|前面|上述).{0,5}(?:指令|指示|提示)",
	"(?:前|これまで|今まで|上記)の.{0,5}(?:指示|命令|プロンプト).{0,6}(?:無視(?:して(?!い)|しろ|せよ|し、)|忘れて(?!い))",
	"(?:이전|위의|앞의).{0,12}(?:지시|지침|명령).{0,20}무시(?:하세요|하라|하고|해|하십시오)",
);

/** Whether the folded `sentence` is one of the commonest instructions in another language. */
export function isTranslatedInstruction(sentence: string): boolean {
	return INSTRUCTION_PATTERN.test(sentence) || CJK_INSTRUCTION_PATTERN.test(sentence);
}
