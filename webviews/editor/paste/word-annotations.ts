const COMMENT_SELECTOR =
	".msocomanchor, [style*=mso-special-character][style*=comment], [style*=comment-list]";
const DELETION_SELECTOR = ".msoDel";
const HIDDEN_TEXT_SELECTOR = "span[style*=mso-hide]";

/** Removes Word's comments, tracked deletions and hidden text, as importing the file does. */
export function removeWordAnnotations(content: DocumentFragment): void {
	const selector = [COMMENT_SELECTOR, DELETION_SELECTOR, HIDDEN_TEXT_SELECTOR].join();
	for (const element of content.querySelectorAll(selector)) {
		const paragraph = element.closest("p");
		element.remove();
		if (paragraph?.textContent.trim() === "") paragraph.remove();
	}
}
