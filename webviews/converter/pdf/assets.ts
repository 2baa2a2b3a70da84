import { base64 } from "@scure/base";
import { gunzipSync } from "fflate";

/** Returns the text of a data block that the build embedded in this page. */
export function readDataBlock(id: string): string {
	const text = document.getElementById(id)?.textContent;
	if (!text) throw new Error(`no data block has id ${id}`);
	return text;
}

/** An asset's data block holds the gzipped file in base64. */
export function readAsset(fileName: string): Uint8Array {
	return gunzipSync(base64.decode(readDataBlock(fileName)));
}

export function startEmbeddedWorker(): Worker {
	const script = new Blob([readDataBlock("worker-script")], { type: "text/javascript" });
	return new Worker(URL.createObjectURL(script));
}
