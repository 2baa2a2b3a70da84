export const KEY_REPLACEMENT = "[key removed]";

export function redactKey(text: string, key: string | undefined): string {
	return key ? text.replaceAll(key, KEY_REPLACEMENT) : text;
}
