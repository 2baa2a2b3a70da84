import type { PdfMetadata } from "@/src/research/pdf-protocol";

const MAX_FIELD_LENGTH = 300;
const PLACEHOLDER_PATTERN =
	/^\(?(?:untitled(?: document)?|unknown|anonymous|unspecified|user|admin)\)?$/i;
/** Print drivers use the name of the source file as the title. */
const FILE_NAME_PATTERN =
	/^Microsoft \w+ - |\.(?:docx?|odt|rtf|wpd|txt|pdf|dvi|tex|indd|qxd|pptx?|xlsx?)$/i;
/** Matches both a PDF date (D:20240131…) and an XMP date (2024-01-31…). */
const DATE_PATTERN = /^(?:D:)?([12]\d{3})(?:-?(0[1-9]|1[0-2])(?:-?(0[1-9]|[12]\d|3[01]))?)?/;

interface MetadataSources {
	readonly info: { Title?: unknown; Author?: unknown; CreationDate?: unknown };
	/** The XMP packet. */
	readonly metadata: { get(name: string): unknown } | null;
}

export function parseMetadata({ info, metadata }: MetadataSources): Omit<PdfMetadata, "pageCount"> {
	const dateMatch = DATE_PATTERN.exec(
		selectField(info.CreationDate, metadata?.get("xmp:createdate")),
	);
	return {
		title: selectField(info.Title, metadata?.get("dc:title")),
		author: selectField(info.Author, metadata?.get("dc:creator")),
		date: dateMatch?.slice(1).filter(Boolean).join("-") ?? "",
	};
}

function selectField(...values: unknown[]): string {
	const texts = values.map(formatField);
	return (
		texts.find(
			(text) => text && !PLACEHOLDER_PATTERN.test(text) && !FILE_NAME_PATTERN.test(text),
		) ?? ""
	);
}

function formatField(value: unknown): string {
	const text = [value]
		.flat()
		.filter((item) => typeof item === "string")
		.join(", ");
	return text
		.replace(/[\s\p{Cc}]+/gu, " ")
		.trim()
		.slice(0, MAX_FIELD_LENGTH);
}
