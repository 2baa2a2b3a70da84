import { hasSameBaseline, type Row, type TextRun } from "./runs";

/** The properties of a pdf.js annotation that hold what a user entered. */
interface Annotation {
	readonly rect: readonly [left: number, bottom: number, right: number, top: number];
	readonly subtype: string;
	readonly hidden?: boolean;
	readonly password?: boolean;
	readonly fieldType?: string;
	readonly fieldValue?: string | string[] | null;
	readonly checkBox?: boolean;
	readonly exportValue?: string;
	readonly radioButton?: boolean;
	readonly buttonValue?: string;
	readonly options?: readonly { exportValue: string; displayValue: string }[];
	readonly contentsObj?: { str: string };
}

const FIELD_FONT_SIZE = 12;
const MAX_SINGLE_LINE_HEIGHT = 30;

/** Adds each form value and typed annotation to the row of its label, or below the nearest row. */
export function insertFormValues(rows: Row[], annotations: readonly Annotation[]): void {
	for (const annotation of annotations) {
		const value = getValue(annotation).trim();
		if (value === "") continue;
		const run = createValueRun(annotation, value);
		const labelRow = findNearestRow(
			rows.filter(([first]) => hasSameBaseline(first, run)),
			run,
		);
		if (labelRow) {
			labelRow.push(run);
		} else {
			const rowAbove = findNearestRow(
				rows.filter(([first]) => first.baseline < run.baseline),
				run,
			);
			rows.splice(rowAbove ? rows.indexOf(rowAbove) + 1 : 0, 0, [run]);
		}
	}
}

function getValue(annotation: Annotation): string {
	const { fieldType, fieldValue, options } = annotation;
	if (annotation.hidden || annotation.password) return "";
	if (annotation.subtype === "FreeText") return annotation.contentsObj?.str ?? "";
	if (annotation.checkBox) return fieldValue === annotation.exportValue ? "☒" : "☐";
	if (annotation.radioButton) return fieldValue === annotation.buttonValue ? "☒" : "☐";
	if (fieldType !== "Tx" && fieldType !== "Ch") return "";
	return [fieldValue ?? ""]
		.flat()
		.map((value) => options?.find((option) => option.exportValue === value)?.displayValue ?? value)
		.join(", ");
}

function createValueRun({ rect: [left, bottom, right, top] }: Annotation, value: string): TextRun {
	const firstLineCenter = top - Math.min(top - bottom, MAX_SINGLE_LINE_HEIGHT) / 2;
	return {
		// The spaces separate a value from a label that its field touches.
		text: ` ${value} `,
		start: left,
		end: right,
		baseline: FIELD_FONT_SIZE / 3 - firstLineCenter,
		fontSize: FIELD_FONT_SIZE,
		angle: 0,
		isTabular: true,
	};
}

function findNearestRow(rows: readonly Row[], target: TextRun): Row | undefined {
	function getDistance({ start, end, baseline }: TextRun): number {
		return Math.hypot(
			Math.max(start - target.end, target.start - end, 0),
			baseline - target.baseline,
		);
	}
	const distances = rows.map((row) => Math.min(...row.map(getDistance)));
	return rows[distances.indexOf(Math.min(...distances))];
}
