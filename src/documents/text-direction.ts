import type { Node } from "@tiptap/pm/model";

const RTL_RANGES = "\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc";
const LTR_LETTER = `(?![${RTL_RANGES}])\\p{L}`;

const RTL_START_PATTERN = new RegExp(`^\\P{L}*(?=\\p{L})[${RTL_RANGES}]`, "u");
const RTL_SPAN_PATTERN = new RegExp(`([${RTL_RANGES}](?:\\P{L}*[${RTL_RANGES}])*)`, "u");
const LTR_SPAN_PATTERN = new RegExp(`(${LTR_LETTER}(?:\\P{L}*${LTR_LETTER})*[\\p{M}\\d]*)`, "u");

/** Follows the node's `dir` attribute, or its first letter if it has none. */
export function isRightToLeft(node: Node): boolean {
	return node.attrs.dir ? node.attrs.dir === "rtl" : RTL_START_PATTERN.test(node.textContent);
}

/** Splits `text` where its direction changes. Punctuation at a boundary follows the block. */
export function splitByDirection(
	text: string,
	isBlockRightToLeft: boolean,
): { text: string; isRightToLeft: boolean }[] {
	return text
		.split(isBlockRightToLeft ? LTR_SPAN_PATTERN : RTL_SPAN_PATTERN)
		.map((span, index) => {
			// `split` puts the captured spans at the odd indexes.
			const isOppositeDirection = index % 2 === 1;
			return { text: span, isRightToLeft: isOppositeDirection !== isBlockRightToLeft };
		})
		.filter((span) => span.text !== "");
}
