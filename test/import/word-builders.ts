import { strToU8, zipSync } from "fflate";
import { convertFile } from "./convert-file";

const SCHEMA_URL = "http://schemas.openxmlformats.org";
const NAMESPACES = Object.entries({
	w: "wordprocessingml/2006/main",
	r: "officeDocument/2006/relationships",
	m: "officeDocument/2006/math",
	mc: "markup-compatibility/2006",
})
	.map(([prefix, path]) => `xmlns:${prefix}="${SCHEMA_URL}/${path}"`)
	.join(" ");

function createRelationships(targetsByType) {
	const elements = targetsByType.map(
		([type, target]) =>
			`<Relationship Type="${SCHEMA_URL}/officeDocument/2006/relationships/${type}" Target="${target}"/>`,
	);
	return strToU8(`<Relationships>${elements.join("")}</Relationships>`);
}

/** `parts` maps a relationship type, such as "styles", to the XML inside that part's root. */
export function createWordFile(bodyXml, parts = {}) {
	const entries = Object.entries({ ...parts, document: `<w:body>${bodyXml}</w:body>` }).map(
		([name, xml]) => [`word/${name}.xml`, strToU8(`<w:${name} ${NAMESPACES}>${xml}</w:${name}>`)],
	);
	return zipSync({
		"_rels/.rels": createRelationships([["officeDocument", "word/document.xml"]]),
		"word/_rels/document.xml.rels": createRelationships(
			Object.keys(parts).map((name) => [name, `${name}.xml`]),
		),
		...Object.fromEntries(entries),
	});
}

export function convertWord(bodyXml, parts) {
	return convertFile("Brief.docx", createWordFile(bodyXml, parts));
}

export function createRunXml(text, properties = "") {
	return `<w:r><w:rPr>${properties}</w:rPr><w:t xml:space="preserve">${text}</w:t></w:r>`;
}

/** `content` is XML, or the text of one run. */
export function createParagraphXml(content, properties = "") {
	const runs = content.startsWith("<") ? content : createRunXml(content);
	return `<w:p><w:pPr>${properties}</w:pPr>${runs}</w:p>`;
}

export function createStyleXml(id, name, content = "") {
	return `<w:style w:styleId="${id}"><w:name w:val="${name}"/>${content}</w:style>`;
}
