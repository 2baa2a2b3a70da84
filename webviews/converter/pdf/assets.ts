import { base64 } from "@scure/base";
import { gunzipSync } from "fflate";

/** Returns the gzipped, base64-encoded file that the build embedded in this page. */
export function getEncodedAsset(fileName: string): string {
	const encodedAsset = document.getElementById(fileName)?.textContent;
	if (!encodedAsset) throw new Error(`no embedded asset has fileName ${fileName}`);
	return encodedAsset;
}

export function readAsset(fileName: string): Uint8Array {
	return gunzipSync(base64.decode(getEncodedAsset(fileName)));
}
