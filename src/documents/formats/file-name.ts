/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_BASE_NAME_LENGTH = 60;

/** Reserved by a file system or in a file URI, or able to reorder how the name is displayed. */
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}\u202a-\u202e\u2066-\u2069/\\:*?"<>|#%^`[\]{}\s]+/gu;

export function createFileName(title: string, extension: string): string {
	const safeTitle = title.replace(UNSAFE_CHARACTER_PATTERN, " ").replace(/^[. ]+/, "");
	const baseName = [...safeTitle]
		.slice(0, MAX_BASE_NAME_LENGTH)
		.join("")
		.replace(/[. ]+$/, "");
	return `${baseName || "Untitled"}.${extension}`;
}
