const COMMENT_SELECTOR =
	".msocomanchor, [style*=mso-special-character][style*=comment], [style*=comment-list]";
const DELETION_SELECTOR = ".msoDel";
/** The value "none" marks visible text inside a hidden style. */
const HIDDEN_STYLE_PATTERN = /mso-hide:\s*(?:all|screen)/;

/** Removes Word's comments, tracked deletions and hidden text, as importing the file does. */
export function removeWordAnnotations(content: DocumentFragment): void {
	const annotations = content.querySelectorAll(`${COMMENT_SELECTOR}, ${DELETION_SELECTOR}`);
	const hiddenSpans = [...content.querySelectorAll("span[style*=mso-hide]")].filter((span) =>
		HIDDEN_STYLE_PATTERN.test(span.getAttribute("style") ?? ""),
	);
	for (const element of [...annotations, ...hiddenSpans]) {
		const paragraph = element.closest("p");
		element.remove();
		if (paragraph?.textContent.trim() === "") paragraph.remove();
	}
}
