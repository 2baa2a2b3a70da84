import { createObservable } from "@/src/services/observable";
import { applyVoiceCommands, removeKnownText } from "./spoken-text";
import { fitText } from "./text-fitting";

interface TranscriptState {
	readonly editableText: string;
	/** Speech after `editableText` that may still be revised, or that arrived during an edit. */
	readonly pendingText: string;
	readonly isEditing: boolean;
}

/** Merges recognition results with manual edits. Speech never changes the text being edited. */
export class Transcript {
	readonly state = createObservable<TranscriptState>({
		editableText: "",
		pendingText: "",
		isEditing: false,
	});
	private isEditing = false;
	/** Final results that are not part of `editableText` yet. */
	private queuedUtterances: string[] = [];
	private interimText = "";
	/** The start of the current utterance that an edit has already moved to `editableText`. */
	private knownText = "";

	constructor(private editableText: string) {
		this.publishState();
	}

	getText(): string {
		const { editableText, pendingText } = this.state.getValue();
		return (editableText + pendingText).trimEnd();
	}

	setInterimText(text: string): void {
		this.interimText = text;
		this.publishState();
	}

	/** Without `finalText`, the interim text is kept as it is. */
	finishUtterance(finalText = this.interimText): void {
		this.queuedUtterances.push(removeKnownText(finalText, this.knownText));
		this.interimText = "";
		this.knownText = "";
		if (!this.isEditing) this.commitPendingText();
		this.publishState();
	}

	/** Makes all recognized text editable, both when an edit starts and when it ends. */
	setIsEditing(isEditing: boolean): void {
		this.isEditing = isEditing;
		this.commitPendingText();
		this.publishState();
	}

	editText(text: string): void {
		if (!this.isEditing) this.commitPendingText();
		this.editableText = text;
		this.publishState();
	}

	private commitPendingText(): void {
		this.editableText = this.buildText();
		this.queuedUtterances = [];
		this.knownText = this.interimText;
	}

	private buildText(): string {
		return [...this.queuedUtterances, removeKnownText(this.interimText, this.knownText)].reduce(
			(text, utterance) => text + fitText(text, applyVoiceCommands(utterance)),
			this.editableText,
		);
	}

	private publishState(): void {
		const { editableText, isEditing } = this;
		const pendingText = this.buildText().slice(editableText.length);
		this.state.setValue({ editableText, pendingText, isEditing });
	}
}
