import type { Node } from "@tiptap/pm/model";
import { parseBodyInSlices } from "@/src/documents/body-slicing";
import { type Coroutine, runCoroutineInSlices } from "@/src/documents/coroutine";
import { getRunsText } from "@/src/documents/schema/footnote";
import { foldText } from "@/src/documents/text-search";
import { loadSourceContent } from "@/src/research/source-record";
import type { YieldIfDue } from "@/src/services/time-slicing";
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
	yieldIfDue: YieldIfDue,
): Promise<Passage[]> {
	const passages: Passage[] = [];

	function* addPassages(parent: Node, contentPosition: number): Coroutine<void> {
		let position = contentPosition;
		for (const block of parent.children) {
			if (block.isTextblock) passages.push(...listBlockPassages(block, position + 1));
			else yield* addPassages(block, position + 1);
			position += block.nodeSize;
			yield;
		}
	}

	const bodyJson = await store.loadContent("documents", documentId, yieldIfDue);
	const body = await parseBodyInSlices(bodyJson, yieldIfDue);
	await runCoroutineInSlices(addPassages(body, 0), yieldIfDue);
	return passages;
}

export async function loadSourcePassages(
	store: RecordStore,
	source: Source,
	yieldIfDue: YieldIfDue,
): Promise<Passage[]> {
	const segments = (await loadSourceContent(store, source.id))?.segments ?? [];
	const segmentPassages: Passage[] = [];
	for (const [segmentIndex, { text, locator }] of segments.entries()) {
		await yieldIfDue();
		segmentPassages.push(createPassage(text, { label: locator, segmentIndex }));
	}
	return [
		...segmentPassages,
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

/** Lists the text of a text block whose content starts at `position`, then its footnotes. */
function listBlockPassages(block: Node, position: number): Passage[] {
	const blockText = block.textBetween(0, block.content.size, "", (leaf) =>
		leaf.type.name === "hardBreak" ? "\n" : ATOM_PLACEHOLDER,
	);
	const passages = [createPassage(blockText, { position })];
	block.forEach(({ type, attrs }, offset) => {
		if (type.name !== "footnote") return;
		const text = getRunsText(attrs.runs);
		passages.push(
			createPassage(text, { label: "Footnote", position: position + offset, isFootnote: true }),
		);
	});
	return passages;
}

function createPassage(text: string, location: PassageLocation): Passage {
	return { text, foldedText: foldText(text), ...location };
}
