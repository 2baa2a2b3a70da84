import { selectKeyPassages } from "@/src/research/key-passages";
import { createSource } from "@/src/research/source-record";
import { KEY_PASSAGE_WORD_COUNT } from "@/src/research/source-summary";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { insertRecord, writeContent } from "@/src/stores/changes";
import type { ContentTypes } from "@/src/stores/tables";
import { writeBlob } from "./write-blob";

/** Stores a source as it is after capture, which would need a WebView. Returns its id. */
export async function addReadySource(
	{ services, store }: UnlockedVault,
	fields: Parameters<typeof createSource>[1],
	segments: ContentTypes["sources"]["segments"],
	blobBytes?: Uint8Array,
): Promise<string> {
	const text = segments.map((segment) => segment.text).join("\n\n");
	const source = createSource(services.clock, {
		...fields,
		state: "ready",
		summary: selectKeyPassages(text, KEY_PASSAGE_WORD_COUNT).join("\n\n"),
		summaryMethod: "keyPassages",
	});
	const blobRef = blobBytes ? await writeBlob(services, source.id, blobBytes) : null;
	await store.commitChanges([
		insertRecord("sources", { ...source, blobRef }),
		writeContent("sources", source.id, { segments }),
	]);
	return source.id;
}
