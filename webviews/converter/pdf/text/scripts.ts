const RIGHT_TO_LEFT_CHARACTERS = /[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}]/gu;
const UNSPACED_CHARACTER = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Thai}\uFF01-\uFF60]/u;

/** Returns whether most letters of `text` belong to a right-to-left script. */
export function isRightToLeft(text: string): boolean {
	const rightToLeftCount = text.match(RIGHT_TO_LEFT_CHARACTERS)?.length ?? 0;
	return rightToLeftCount > 0 && 2 * rightToLeftCount > (text.match(/\p{L}/gu)?.length ?? 0);
}

/** Returns whether the two texts meet in a script that has no spaces between words. */
export function isUnspacedBoundary(before: string, after: string): boolean {
	return UNSPACED_CHARACTER.test(before.slice(-1)) && UNSPACED_CHARACTER.test(after.charAt(0));
}
