import { type UnzipFileInfo, unzipSync } from "fflate";
import { AppError } from "@/src/services/app-error";
import { MEGABYTE } from "@/src/services/byte-count";
import { getChild, getChildren } from "./xml";

const MAX_UNPACKED_BYTE_COUNT = 200 * MEGABYTE;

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
	if (unzipEntry(bytes, ({ name }) => name === "META-INF/manifest.xml"))
		throw new AppError("importOpenDocument", "bytes hold an OpenDocument manifest");
	throw new AppError("importUnsupported", "bytes hold no WordprocessingML body");
}

/** fflate writes no more than an entry's declared size, so the declared sizes bound memory use. */
function assertUnpackedSize(bytes: Uint8Array): void {
	let unpackedByteCount = 0;
	unzipEntry(bytes, ({ originalSize }) => {
		unpackedByteCount += originalSize;
		return false;
	});
	if (unpackedByteCount <= MAX_UNPACKED_BYTE_COUNT) return;
	throw new AppError(
		"importUnpackedTooLarge",
		`unpackedByteCount must be at most ${MAX_UNPACKED_BYTE_COUNT}, received ${unpackedByteCount}`,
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
	const partBytes = unzipEntry(
		bytes,
		({ name }) => `/${name.toLowerCase()}` === path.toLowerCase(),
	);
	if (!partBytes) return undefined;
	const xml = new DOMParser().parseFromString(new TextDecoder().decode(partBytes), "text/xml");
	if (xml.getElementsByTagName("parsererror").length > 0)
		throw new AppError("importDamaged", "a part is not well-formed XML");
	return xml.documentElement;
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
