import type { SharedFile } from "@/src/services/share-sheet";

export async function downloadFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
	const url = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
	Object.assign(document.createElement("a"), { href: url, download: name }).click();
	URL.revokeObjectURL(url);
}
