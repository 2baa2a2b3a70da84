import { removeAccents } from "./fold-sentence";

/** Returns a regular expression source that matches any item of the comma-separated `list`. */
export function createAlternation(list: string): string {
	return `(?:${list.trim().split(/,\s+/).join("|")})`;
}

/** Compiles alternatives for folded text. Each space is optional, so that run-together words match. */
export function compilePhrases(...sources: string[]): RegExp {
	return new RegExp(removeAccents(sources.join("|")).replaceAll(" ", "\\s?"));
}
