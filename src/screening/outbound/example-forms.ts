import { isOrganisationWord, stripNameAffixes } from "@/src/entities/name-vocabulary";
import { tokenizeText } from "@/src/entities/tokenizer";
import { createPartialNameTerms } from "./partial-name-terms";

/** Returns up to three other forms of `name` that are matched: a part, a possessive and a slug. */
export function listExampleForms(name: string): string[] {
	const tokens = tokenizeText(name);
	const allKeys = tokens.map((token) => token.key);
	const coreKeys = stripNameAffixes(allKeys);
	const coreTokens = tokens.filter((token) => coreKeys.includes(token.key));
	const coreName = name.slice(coreTokens[0]?.start, coreTokens.at(-1)?.end);
	if (coreName.toLowerCase() === coreName.toUpperCase()) return [];
	if (coreKeys.length === 1)
		return [`${name.trim()}’s`, name.trim().toUpperCase()].filter((form) => form !== name.trim());

	const partKeys = createPartialNameTerms(name)
		.filter((term) => !term.isTitleRequired)
		.map((term) => term.keys.join(" "));
	const parts = coreTokens.filter((token) => partKeys.includes(token.key));
	const bestParts = allKeys.some(isOrganisationWord) ? parts.slice(0, 1) : parts.slice(-1);
	const possessor = coreName.includes("(") ? name.trim() : coreName;
	return [...bestParts.map((token) => token.text), `${possessor}’s`, coreKeys.join("-")];
}
