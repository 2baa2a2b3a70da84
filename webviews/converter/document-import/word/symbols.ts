import { codePoint as findDingbat } from "dingbat-to-unicode";
import { getAttribute } from "./xml";

/** Word may store a symbol font's characters in the Private Use Area, from this code point. */
const SYMBOL_OFFSET = 0xf000;

/** Returns the characters that `text` shows in its font: "m" in Symbol is "μ". */
export function decodeSymbols(text: string, fontName = ""): string {
	if (!/^(symbol$|wingdings|webdings)/i.test(fontName)) return text;
	return text.replace(
		/[!-\u00ff\uf020-\uf0ff]/g,
		(character) =>
			findDingbat(fontName, character.charCodeAt(0) % SYMBOL_OFFSET)?.string ?? character,
	);
}

export function readSymbol(symbol: Element): string {
	const code = Number.parseInt(getAttribute(symbol, "char") ?? "FFFD", 16);
	return decodeSymbols(String.fromCharCode(code), getAttribute(symbol, "font"));
}
