import { isCommonWord } from "@/src/entities/common-words";
import { isNameSuffix, stripNameAffixes } from "@/src/entities/name-vocabulary";
import { getTokenKeys } from "@/src/entities/tokenizer";
import type { MatchReason } from "./protected-match";
import type { Term } from "./term";

const TRANSLITERATIONS: Record<string, string> = { ä: "ae", ö: "oe", ü: "ue", ø: "oe", å: "aa" };
const DOTTED_SUFFIX_PATTERN = / (?:\p{L}\.)+\p{L}\.?$/u;

/** Spells "Müller" as "Mueller". */
export function transliterateUmlauts(name: string): string {
	return name
		.normalize("NFC")
		.replace(/[äöüøå]/gi, (letter) => TRANSLITERATIONS[letter.toLowerCase()] ?? letter);
}

/** Turns "Okafor, Dana" into "Dana Okafor", and returns any other form of `name` unchanged. */
export function moveSurnameLast(name: string): string {
	const [, surname, givenNames = ""] = /^([\p{L}'’-]+), (\D+)$/u.exec(name) ?? [];
	return getTokenKeys(givenNames).every(isNameSuffix) ? name : `${givenNames} ${surname}`;
}

function listSpellings(name: string): Set<string> {
	const spellings = new Set([
		name,
		name.replaceAll("&", " and "),
		name.replace(/\sand\s/gi, " "),
		name.replaceAll("&", "&amp;"),
		transliterateUmlauts(name),
		moveSurnameLast(name),
		name.replace(DOTTED_SUFFIX_PATTERN, (suffix) => suffix.replaceAll(".", "")),
	]);
	const unqualifiedName = name.replace(/\([^()]*\)/g, " ");
	if (/\p{L}{2}/u.test(unqualifiedName)) spellings.add(unqualifiedName);
	return spellings;
}

/** Returns the terms that spell the whole of `name`, with and without its titles and suffixes. */
export function createFullNameTerms(name: string, reason: MatchReason): Term[] {
	return [...listSpellings(name)].flatMap((spelling) => {
		const allKeys = getTokenKeys(spelling);
		const coreKeys = stripNameAffixes(allKeys);
		const variants = [allKeys];
		// The alias "the Mill" does not make every mill a protected name.
		const isArticleRequired = allKeys[0] === "the" && isCommonWord(coreKeys.join(" "));
		if (coreKeys.length < allKeys.length && !isArticleRequired) variants.push(coreKeys);
		const terms = variants.map((keys): Term => {
			const isOneLetter = /^\p{Ll}$/u.test(keys.join(""));
			return { keys, reason, requiredCase: isOneLetter ? "capitalized" : undefined };
		});
		// A URL drops the apostrophe of a possessive: "dana-okafors-appeal".
		if (coreKeys.length > 1 && /^\D{3}/.test(coreKeys.at(-1) ?? "")) {
			const keys = [...coreKeys.slice(0, -1), `${coreKeys.at(-1)}s`];
			terms.push({ keys, reason, isInflected: true });
		}
		return terms;
	});
}
