import type { Body } from "@/src/documents/body";
import type { TextRun } from "@/src/documents/schema/footnote";
import { foldText } from "@/src/documents/text-search";
import { loadDocumentBody } from "@/src/editor/document-storage";
import { hasErrorCode } from "@/src/services/app-error";
import type { RecordStore } from "@/src/stores/record-store";
import type { Entity } from "@/src/stores/schemas/entity";
import type { Source } from "@/src/stores/schemas/source";

/** Matching ignores this character, and it keeps text offsets equal to body positions. */
const ATOM_PLACEHOLDER = "\u200b";

interface PassageLocation {
	/** Shown to the user, for example "Footnote" or "p. 14". */
	readonly label?: string;
	/** The body position of a text block's first character, or of a footnote's node. */
	readonly position?: number;
	readonly isFootnote?: boolean;
	readonly segmentIndex?: number;
}

/** The unit of text in which a query is matched. */
export interface Passage extends PassageLocation {
	readonly text: string;
	readonly foldedText: string;
}

export async function loadDocumentPassages(
	store: RecordStore,
	documentId: string,
): Promise<Passage[]> {
	return listBodyPassages(await loadDocumentBody(store, documentId));
}

export async function loadSourcePassages(store: RecordStore, source: Source): Promise<Passage[]> {
	const { segments } = await store.loadContent("sources", source.id).catch((error) => {
		// A source has no content until it has been read.
		if (hasErrorCode(error, "recordNotFound")) return { segments: [] };
		throw error;
	});
	return [
		...segments.map(({ text, locator }, segmentIndex) =>
			createPassage(text, { label: locator, segmentIndex }),
		),
		// Any other summary repeats the text of `segments`.
		createPassage(source.summaryMethod === "model" ? source.summary : "", { label: "Summary" }),
		createPassage(source.author, { label: "Author" }),
		createPassage(source.reference, { label: "Reference" }),
	];
}

export function listEntityPassages({ aliases, fields, notes }: Entity): Passage[] {
	return [
		...aliases.map((alias) => createPassage(alias, { label: "Also known as" })),
		...Object.values(fields).map((value) => createPassage(value, {})),
		createPassage(notes, { label: "Notes" }),
	];
}

function listBodyPassages(body: Body): Passage[] {
	const passages: Passage[] = [];
	body.descendants((node, position) => {
		if (node.isTextblock) {
			const text = node.textBetween(0, node.content.size, "", (leaf) =>
				leaf.type.name === "hardBreak" ? "\n" : ATOM_PLACEHOLDER,
			);
			passages.push(createPassage(text, { position: position + 1 }));
		} else if (node.type.name === "footnote") {
			const text = node.attrs.runs.map((run: TextRun) => run.text).join("");
			passages.push(createPassage(text, { label: "Footnote", position, isFootnote: true }));
		}
	});
	return passages;
}

function createPassage(text: string, location: PassageLocation): Passage {
	return { text, foldedText: foldText(text), ...location };
}
