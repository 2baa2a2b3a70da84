import { type UnzipFileInfo, unzipSync } from "fflate";
import { AppError } from "@/src/services/app-error";
import { MEGABYTE } from "@/src/services/byte-count";
import { getChild, getChildren } from "./xml";

const MAX_UNPACKED_BYTE_COUNT = 200 * MEGABYTE;

/** A DOM takes over five times the size of its XML. This allows 300 bytes for each of 250,000 words. */
const MAX_PART_BYTE_COUNT = 75 * MEGABYTE;

export interface WordPackage {
	readonly body: Element;
	/** Returns the root element of each part that the document relates to as `type`, such as "styles". */
	readParts(type: string): Element[];
}

/** Opens a .docx file. Only the parts that are read get unpacked. */
export function openWordPackage(bytes: Uint8Array): WordPackage {
	assertUnpackedSize(bytes);
	const [documentPath = ""] = findPartPaths(bytes, "/", "officeDocument");
	const body = getChild(readPart(bytes, documentPath), "body");
	if (body) {
		return {
			body,
			readParts: (type) =>
				findPartPaths(bytes, documentPath, type).flatMap((path) => readPart(bytes, path) ?? []),
		};
	}
	if (listEntries(bytes).some(({ name }) => name === "META-INF/manifest.xml"))
		throw new AppError("importOpenDocument", "bytes hold an OpenDocument manifest");
	throw new AppError("importUnsupported", "bytes hold no WordprocessingML body");
}

/** fflate writes no more than an entry's declared size, so the declared sizes bound memory use. */
function assertUnpackedSize(bytes: Uint8Array): void {
	const unpackedByteCount = listEntries(bytes).reduce((sum, entry) => sum + entry.originalSize, 0);
	if (unpackedByteCount <= MAX_UNPACKED_BYTE_COUNT) return;
	throw new AppError(
		"importUnpackedTooLarge",
		`unpackedByteCount must be at most ${MAX_UNPACKED_BYTE_COUNT}, received ${unpackedByteCount}`,
	);
}

function assertPartSize({ originalSize }: UnzipFileInfo): void {
	if (originalSize <= MAX_PART_BYTE_COUNT) return;
	throw new AppError(
		"importPartTooLarge",
		`originalSize must be at most ${MAX_PART_BYTE_COUNT}, received ${originalSize}`,
	);
}

function findPartPaths(bytes: Uint8Array, sourcePath: string, type: string): string[] {
	const relationships = readPart(bytes, sourcePath.replace(/[^/]*$/, "_rels/$&.rels"));
	return getChildren(relationships)
		.filter((relationship) => relationship.getAttribute("Type")?.endsWith(`/${type}`))
		.map((relationship) => relationship.getAttribute("Target") ?? "")
		.map((target) => new URL(target, `file://${sourcePath}`).pathname);
}

function readPart(bytes: Uint8Array, path: string): Element | undefined {
	const entry = listEntries(bytes).find(
		({ name }) => `/${name.toLowerCase()}` === path.toLowerCase(),
	);
	if (!entry) return undefined;
	assertPartSize(entry);
	const partBytes = unzipEntry(bytes, ({ name }) => name === entry.name);
	const xml = new DOMParser().parseFromString(new TextDecoder().decode(partBytes), "text/xml");
	if (xml.getElementsByTagName("parsererror").length > 0)
		throw new AppError("importDamaged", "a part is not well-formed XML");
	return xml.documentElement;
}

/** Reads the ZIP's central directory, and unpacks nothing. */
function listEntries(bytes: Uint8Array): UnzipFileInfo[] {
	const entries: UnzipFileInfo[] = [];
	unzipEntry(bytes, (entry) => {
		entries.push(entry);
		return false;
	});
	return entries;
}

function unzipEntry(
	bytes: Uint8Array,
	filter: (entry: UnzipFileInfo) => boolean,
): Uint8Array | undefined {
	try {
		return Object.values(unzipSync(bytes, { filter }))[0];
	} catch {
		throw new AppError("importDamaged", "bytes are not a complete ZIP file");
	}
}
