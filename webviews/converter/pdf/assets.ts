import { base64 } from "@scure/base";
import { gunzipSync } from "fflate";
import { AppError } from "@/src/services/app-error";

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

/** Resolves at the worker's first message, by which it reports that its script has loaded. */
export function startEmbeddedWorker(): Promise<Worker> {
	const script = new Blob([readDataBlock("worker-script")], { type: "text/javascript" });
	return new Promise((resolve, reject) => {
		const worker = new Worker(URL.createObjectURL(script));
		worker.addEventListener("message", () => resolve(worker), { once: true });
		worker.addEventListener("error", () =>
			reject(new AppError("converterStopped", "the worker failed to start")),
		);
	});
}
