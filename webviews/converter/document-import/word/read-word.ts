import { addNotice, type NoticeCounts } from "@/src/documents/formats/import-notices";
import { AppError } from "@/src/services/app-error";
import { createFootnote, type NodeJson } from "../nodes";
import { readBlocks } from "./blocks";
import { FieldStack } from "./field-stack";
import { Numbering } from "./numbering";
import type { NoteKind } from "./story";
import { readStyles } from "./styles";
import { openWordPackage, type WordPackage } from "./word-package";
import { findElements, getChild, getChildren, indexChildren } from "./xml";

/** A move is counted at its destination. */
const TRACKED_CHANGE_NAMES = ["ins", "del", "moveTo", "cellDel", "rPrChange", "pPrChange"];

/** Returns the blocks of a .docx file as Word shows them with all tracked changes accepted. */
export function readWord(bytes: Uint8Array, noticeCounts: NoticeCounts): NodeJson[] {
	const wordPackage = openWordPackage(bytes);
	const { body, readParts } = wordPackage;
	const getStyle = readStyles(readParts("styles")[0]);
	const numbering = new Numbering(readParts("numbering")[0], getStyle, noticeCounts);
	const notes = {
		footnote: indexChildren(readParts("footnotes")[0], "footnote", "id"),
		endnote: indexChildren(readParts("endnotes")[0], "endnote", "id"),
	};

	function readStory(container: Element, isNote: boolean): NodeJson[] {
		const fields = new FieldStack(noticeCounts);
		const blocks = readBlocks(container, {
			isNote,
			fields,
			numbering,
			noticeCounts,
			getStyle,
			// OOXML allows no note inside a note.
			readNote: isNote ? () => [] : readNote,
		});
		// An instruction without an end would have hidden all the text after it.
		if (fields.isInInstruction) throw new AppError("importDamaged", "a field has no end");
		addNotice(noticeCounts, "trackedChange", countTrackedChanges(container));
		return blocks;
	}

	function readNote(kind: NoteKind, noteId: string | undefined): NodeJson[] {
		const note = notes[kind].get(noteId);
		if (!note) {
			addNotice(noticeCounts, "missingNote");
			return [];
		}
		if (kind === "endnote") addNotice(noticeCounts, "endnote");
		return [createFootnote(readStory(note, true))];
	}

	reportUnreadParts(wordPackage, noticeCounts);
	return readStory(body, false);
}

function reportUnreadParts({ readParts }: WordPackage, noticeCounts: NoticeCounts): void {
	const headersAndFooters = [...readParts("header"), ...readParts("footer")].filter(
		(part) => findElements(part, ["t", "instrText", "drawing", "pict"]).length > 0,
	);
	// A file often repeats one header for its first, odd and even pages.
	const distinctTexts = new Set(headersAndFooters.map((part) => part.localName + part.textContent));
	addNotice(noticeCounts, "headerOrFooter", distinctTexts.size);
	addNotice(noticeCounts, "comment", getChildren(readParts("comments")[0], "comment").length);
	addNotice(noticeCounts, "pageLayout");
}

/** The change to a paragraph's mark is not counted beside the change to its text. */
function countTrackedChanges(container: Element): number {
	const changes = TRACKED_CHANGE_NAMES.flatMap((name) => [
		...container.getElementsByTagNameNS("*", name),
	]);
	return changes.filter((change) => {
		const properties = change.parentElement?.parentElement;
		if (properties?.localName !== "pPr") return true;
		return !getChild(properties.parentElement ?? undefined, change.localName);
	}).length;
}
