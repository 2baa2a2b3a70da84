import { addNotice, type NoticeCounts } from "@/src/documents/formats/import-notices";
import { getAttribute, getChild, getChildren, getInteger, isEnabled } from "./xml";

interface Field {
	instruction: string;
	hasResult: boolean;
	/** The value of a check box or drop-down list, which Word does not store as a result. */
	readonly formValue: string;
}

/** Tracks complex fields, which nest and span paragraphs. Only a field's result is visible text. */
export class FieldStack {
	private readonly openFields: Field[] = [];

	constructor(private readonly noticeCounts: NoticeCounts) {}

	get isInInstruction(): boolean {
		return this.openFields.some(({ hasResult }) => !hasResult);
	}

	appendInstruction(text: string): void {
		const field = this.openFields.at(-1);
		if (field) field.instruction += text;
	}

	/** Handles a `w:fldChar` and returns the text to show in its position. */
	readDelimiter(delimiter: Element): string {
		const type = getAttribute(delimiter, "fldCharType");
		const field = this.openFields.at(-1);
		if (type === "begin")
			this.openFields.push({
				instruction: "",
				hasResult: false,
				formValue: readFormValue(delimiter),
			});
		if (type === "separate" && field) field.hasResult = true;
		if (type !== "end" || !field) return "";

		this.openFields.pop();
		if (this.isInInstruction) return "";
		this.reportField(field.instruction, field.hasResult || field.formValue !== "");
		return field.formValue;
	}

	reportField(instruction: string, hasResult: boolean): void {
		if (!hasResult) addNotice(this.noticeCounts, "emptyField");
		else if (/^\s*HYPERLINK\s+[^\\\s]/i.test(instruction)) addNotice(this.noticeCounts, "linkUrl");
		else if (this.openFields.length === 0) addNotice(this.noticeCounts, "field");
	}
}

function readFormValue(delimiter: Element): string {
	const formData = getChild(delimiter, "ffData");
	const checkBox = getChild(formData, "checkBox");
	if (checkBox)
		return isEnabled(getChild(checkBox, "checked") ?? getChild(checkBox, "default")) ? "☒" : "☐";
	const list = getChild(formData, "ddList");
	const selectedIndex = getInteger(getChild(list, "result") ?? getChild(list, "default")) ?? 0;
	return getAttribute(getChildren(list, "listEntry")[selectedIndex]) ?? "";
}
