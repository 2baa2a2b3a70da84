/**
 * Returns the source of a PDF file, with one character for each byte. `objects` are numbered from 1,
 * and the first must be the catalog.
 */
export function serializePdfObjects(objects: readonly string[], trailerEntries = ""): string {
	let body = "%PDF-1.7\n";
	let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
	for (const [index, object] of objects.entries()) {
		table += `${String(body.length).padStart(10, "0")} 00000 n \n`;
		body += `${index + 1} 0 obj\n${object}\nendobj\n`;
	}
	const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${trailerEntries} >>\n`;
	return `${body}${table}${trailer}startxref\n${body.length}\n%%EOF\n`;
}
