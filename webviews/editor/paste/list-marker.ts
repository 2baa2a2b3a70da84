export interface ListMarker {
	/** The `type` attribute of an `ol` element, or "bullet". */
	readonly type: "bullet" | "1" | "a" | "A" | "i" | "I";
	readonly value: number;
}

const ROMAN_UNITS = ["", "i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix"];
const ROMAN_NUMERALS = ["", "x", "xx", "xxx"].flatMap((tens) =>
	ROMAN_UNITS.map((unit) => tens + unit),
);

/**
 * Returns the candidate parses of a list item's marker, the preferred first: "i." is 1 or the ninth
 * letter. There are none for numbering that a list cannot render, such as "2.1" or "Article 4".
 */
export function parseListMarker(text: string): ListMarker[] {
	const label = /^\(?(\d+|[a-z]+|[A-Z]+)[.)]$/.exec(text)?.[1];
	// Word draws bullets with symbol fonts, in which "o", "§" and "Ø" are shapes.
	if (!label) return /^[^\dA-Z]$/u.test(text) ? [{ type: "bullet", value: 1 }] : [];
	if (/\d/.test(label)) return [{ type: "1", value: Number(label) }];

	const lowerCaseLabel = label.toLowerCase();
	const isLowerCase = label === lowerCaseLabel;
	const romanValue = ROMAN_NUMERALS.indexOf(lowerCaseLabel);
	const letterValue = lowerCaseLabel.charCodeAt(0) - "a".charCodeAt(0) + 1;
	const markers: ListMarker[] = [];
	if (romanValue > 0) markers.push({ type: isLowerCase ? "i" : "I", value: romanValue });
	if (label.length === 1) markers.push({ type: isLowerCase ? "a" : "A", value: letterValue });
	return markers;
}
