/** Put it in every text that a test stores, then call `findMarkerPaths`. */
export const MARKER = "Zq7PlaintextMarker";

/** Lists the files of the fake disk whose path or bytes hold `marker`, in any common encoding. */
export async function findMarkerPaths({ disk }, marker = MARKER) {
	const patterns = [marker, marker.toLowerCase()].flatMap(encodeMarker);
	const matchingPaths = [];
	for (const path of await disk.listPaths()) {
		const bytes = Buffer.concat([Buffer.from(path), await disk.readFile(path)]);
		if (patterns.some((pattern) => bytes.includes(pattern))) matchingPaths.push(path);
	}
	return matchingPaths;
}

function encodeMarker(marker) {
	const bytes = Buffer.from(marker);
	// Base64 has three alignments, and its last group depends on the bytes that follow.
	const base64Patterns = [0, 1, 2].map((offset) =>
		bytes.subarray(offset).toString("base64").slice(0, -4),
	);
	return [bytes, Buffer.from(marker, "utf16le"), bytes.toString("hex"), ...base64Patterns];
}
