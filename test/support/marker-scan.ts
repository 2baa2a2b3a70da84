import { unzipSync } from "fflate";
import { readAllFiles } from "@/dev/fakes/disk";

/** Put it in every text that a test stores, then call `findMarkerPaths`. */
export const MARKER = "Zq7PlaintextMarker";

const ZIP_SIGNATURE = Buffer.from("PK\x03\x04");

/** Lists the files of the fake disk whose path or bytes hold `marker`, in any common encoding. */
export async function findMarkerPaths({ disk }, marker = MARKER) {
	return scanFiles(await readAllFiles(disk), marker);
}

/** Like `findMarkerPaths`, for a list of `{ path, bytes }`. */
export function scanFiles(files, marker = MARKER) {
	const patterns = [marker, marker.toLowerCase()].flatMap(encodeMarker);
	return files.flatMap(({ path, bytes = new Uint8Array() }) => {
		const content = Buffer.concat([Buffer.from(path), bytes, ...listZipEntries(bytes)]);
		return patterns.some((pattern) => content.includes(pattern)) ? path : [];
	});
}

/** Returns nothing unless `bytes` is a ZIP file, as a Word file is. */
function listZipEntries(bytes) {
	const isZipFile = ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length));
	return isZipFile ? Object.values(unzipSync(bytes)) : [];
}

function encodeMarker(marker) {
	// Without its last byte, the little-endian form of ASCII text is also in the big-endian form.
	const encodings = [Buffer.from(marker), Buffer.from(marker, "utf16le").subarray(0, -1)];
	return encodings.flatMap((bytes) => [
		bytes,
		bytes.toString("hex"),
		// Base64 has three alignments, and its last group depends on the bytes that follow.
		...[0, 1, 2].map((offset) => bytes.subarray(offset).toString("base64").slice(0, -4)),
	]);
}
