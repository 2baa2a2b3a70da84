import { isDistinctiveWord } from "@/src/entities/common-words";
import { findNamePhrases } from "@/src/entities/name-phrases";
import { isInstitutionWord, isNameSuffix } from "@/src/entities/name-vocabulary";
import {
	getTokenKeys,
	isCapitalized,
	isUpperCase,
	type Token,
	tokenizeText,
} from "@/src/entities/tokenizer";
import { isExactReason, type Occurrence } from "./protected-match";
import type { Term } from "./term";
import { createTermTrie, type EntityTerm, findTermOccurrences } from "./term-trie";

const CONTEXT_LENGTH = 160;
const MAX_SHORT_FORM_TOKEN_COUNT = 5;
const PARENTHESIS_PATTERN = /^([^()[\]\n]{0,16})[([]([^()[\]]+)[)\]]/;
const QUOTATION_PATTERN = /[“"«„]([^“”"«»]+)[”"»“]|(?:^|\s)[‘']([^‘’']+)[’']/g;
const INTRODUCTION_PATTERN =
	/^\s*(?:(?:hereinafter|hereafter|also|formerly|now|known|referred|to|as|called|aka|née|or|the)\s+)*/i;

function isIdentifyingToken(token: Token): boolean {
	return isDistinctiveWord(token.key) || (isUpperCase(token) && token.key.length > 1);
}

/** A role, such as “the Supplier” or “the Court”, identifies nobody. “Falcon” may. */
function parseQuotedForm(quotation: string, nameKeys: readonly string[]): Token[] {
	const allTokens = tokenizeText(quotation);
	const hasArticle = allTokens[0]?.key === "the";
	const tokens = hasArticle ? allTokens.slice(1) : allTokens;
	if (!tokens.some(isCapitalized)) return [];
	const isFromName = tokens.some(({ key }) => nameKeys.includes(key) && !isInstitutionWord(key));
	const isRole =
		hasArticle && tokens.length === 1 && !isFromName && !tokens.some(isIdentifyingToken);
	return isRole ? [] : tokens;
}

function parseUnquotedForm(item: string): Token[] {
	const tokens = tokenizeText(item.replace(INTRODUCTION_PATTERN, ""));
	return tokens.every(isCapitalized) && tokens.some(isIdentifyingToken) ? tokens : [];
}

/** Reads the definitions in `Harlow Mills Ltd (hereinafter “Falcon”)`. */
function findFollowingForms(text: string, { start, end }: Occurrence): Token[][] {
	const [, gap = "", content] =
		PARENTHESIS_PATTERN.exec(text.slice(end, end + CONTEXT_LENGTH)) ?? [];
	if (!content || !getTokenKeys(gap).every((key) => key === "s" || isNameSuffix(key))) return [];
	const nameKeys = getTokenKeys(text.slice(start, end));
	const quotedForms = [...content.matchAll(QUOTATION_PATTERN)].map((match) =>
		parseQuotedForm(match[1] ?? match[2] ?? "", nameKeys),
	);
	const items = content.replace(QUOTATION_PATTERN, ",").split(/[,;:]| [-–—] | or /);
	return [...quotedForms, ...items.map(parseUnquotedForm)];
}

/** Reads the definition in `Northern Weavers (Harlow Mills)`. */
function findPrecedingForms(text: string, { start, end }: Occurrence): Token[][] {
	if (!/^[”"]?[),]/.test(text.slice(end, end + 2))) return [];
	const context = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
	const phraseEnd = context.search(/[”"]? \([“"]?(?:the )?[“"]?$/i);
	if (phraseEnd < 0) return [];
	const phrase = findNamePhrases(context, true).find((tokens) => tokens.at(-1)?.end === phraseEnd);
	// After "of", the phrase is only the end of a name, and usually a place.
	if (!phrase || context.slice(0, phrase[0]?.start).endsWith(" of ")) return [];
	return phrase.length > 1 || phrase.some(isIdentifyingToken) ? [phrase] : [];
}

function createShortFormTerm(tokens: readonly Token[]): Term {
	const keys = tokens.map((token) => token.key);
	if (keys.some(isDistinctiveWord)) return { keys, reason: "shortForm" };
	return {
		keys,
		reason: "shortForm",
		requiredCase: tokens.every(isUpperCase) ? "upper" : "capitalized",
	};
}

/** Finds every use of a short form that `text` defines in parentheses beside a protected name. */
export function findShortForms(
	text: string,
	tokens: readonly Token[],
	nameOccurrences: readonly Occurrence[],
): Occurrence[] {
	const definitions = new Map<string, EntityTerm>();
	for (const occurrence of nameOccurrences) {
		const { entity, reason } = occurrence;
		if (!entity || !(isExactReason(reason) || reason === "namePart")) continue;
		const forms = findFollowingForms(text, occurrence);
		if (isExactReason(reason)) forms.push(...findPrecedingForms(text, occurrence));
		for (const form of forms) {
			if (form.length === 0 || form.length > MAX_SHORT_FORM_TOKEN_COUNT) continue;
			const term = createShortFormTerm(form);
			const definitionId = [entity.id, ...term.keys].join(" ");
			if (!definitions.has(definitionId)) definitions.set(definitionId, { term, entity });
		}
	}
	if (definitions.size === 0) return [];
	return findTermOccurrences(createTermTrie([...definitions.values()]), text, tokens);
}
