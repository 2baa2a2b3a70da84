import { DOMParser, DOMSerializer } from "@tiptap/pm/model";
import { bodySchema } from "@/src/documents/schema/body-schema";
import { createRuns } from "@/src/editor/text-runs";

/** The links from the text to a footnote or an endnote, as Word and LibreOffice write them. */
const REFERENCE_SELECTOR = "a[name^=_ftnref], a[name^=_ednref], a.sdfootnoteanc, a.sdendnoteanc";
const NOTE_SELECTOR = "div[id^=ftn], div[id^=edn], div[id^=sdfootnote], div[id^=sdendnote]";

/** Moves each note into a footnote node at its reference. A note without one stays as text. */
export function convertFootnotes(content: DocumentFragment): void {
	const backlinksByName = new Map(
		[...content.querySelectorAll("a[name]")].map((link) => [link.getAttribute("name"), link]),
	);
	for (const reference of content.querySelectorAll(REFERENCE_SELECTOR)) {
		const backlink = backlinksByName.get(reference.getAttribute("href")?.split("#")[1] ?? null);
		const note = backlink?.closest(NOTE_SELECTOR);
		if (!backlink || !note || note.contains(reference)) continue;
		backlink.remove();
		note.remove();
		const runs = createRuns(DOMParser.fromSchema(bodySchema).parse(note));
		const footnote = bodySchema.node("footnote", { runs });
		reference.replaceWith(DOMSerializer.fromSchema(bodySchema).serializeNode(footnote));
	}
	// Only the separator line remains in a list whose notes have all moved.
	for (const noteList of content.querySelectorAll("div[style*='note-list']")) {
		if (!noteList.textContent?.trim()) noteList.remove();
	}
}
