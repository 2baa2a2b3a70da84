import type { NoticeCounts } from "@/src/documents/formats/import-notices";
import type { NodeJson } from "../nodes";
import type { FieldStack } from "./field-stack";
import type { Numbering } from "./numbering";
import type { GetStyle } from "./styles";

export type NoteKind = "footnote" | "endnote";

/** The state of reading one story, which is OOXML's term for a flow of text: the body or a note. */
export interface Story {
	readonly isNote: boolean;
	readonly fields: FieldStack;
	readonly numbering: Numbering;
	readonly noticeCounts: NoticeCounts;
	readonly getStyle: GetStyle;
	/** Returns a footnote node, or nothing if the file lacks the note. */
	readNote(kind: NoteKind, noteId: string | undefined): NodeJson[];
}
