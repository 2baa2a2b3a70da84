import { getTokenKeys } from "@/src/entities/tokenizer";

/** Returns the token keys between spaces, so that `includes` matches only whole words. */
export function formatKeyPhrase(text: string): string {
	return ` ${getTokenKeys(text).join(" ")} `;
}
