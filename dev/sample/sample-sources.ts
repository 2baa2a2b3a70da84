import { captureNote } from "@/src/actions/capture";
import { selectKeyPassages } from "@/src/research/key-passages";
import { createSource } from "@/src/research/source-record";
import { KEY_PASSAGE_WORD_COUNT } from "@/src/research/source-summary";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { type Change, insertRecord, writeContent } from "@/src/stores/changes";
import type { Source } from "@/src/stores/schemas/source";
import type { ContentTypes } from "@/src/stores/tables";
import { SAMPLE_ARTICLE } from "../fakes/http-sample-pages";
import { createSamplePdf } from "./sample-pdf";
import { writeBlob } from "./write-blob";

const AGREEMENT_PAGES = [
	[
		"SUPPLY AGREEMENT",
		"Ostrava Turbines shall supply two water turbines to Harlow Mills for a total price of 2,400,000 pounds.",
		"The Buyer shall pay one fifth of the price on signature and the balance within thirty days of the delivery of the second turbine.",
	],
	[
		"9. Delivery",
		"9.1 The Supplier shall deliver both turbines to the site of the Buyer by 1 March.",
		"9.2 Delivery dates are firm and may be varied only in writing. No delay in enforcing a right is a waiver of it.",
		"9.3 If delivery is late, the Supplier shall pay damages of 0.5% of the price for each week of delay.",
	],
	[
		"19. Force majeure",
		"19.1 Neither party is liable for a delay caused by an event outside its reasonable control.",
		"19.2 A party that relies on such an event shall give written notice within ten days, or it loses the benefit of this clause.",
	],
];

const NOTE =
	"Call with the carrier\nThe depot manager thinks the first turbine was collected on 9 May. She will look for the consignment note on Monday.";

/** Adds a note, a link and a PDF as they are after capture, which would need a WebView. */
export async function addSampleSources(vault: UnlockedVault, projectId: string): Promise<void> {
	const { services, store } = vault;
	await captureNote(vault, projectId, NOTE);

	const { url: origin, paragraphs, ...details } = SAMPLE_ARTICLE;
	const link = createSource(services.clock, { projectId, kind: "link", origin, ...details });
	const pdf = createSource(services.clock, {
		projectId,
		kind: "pdf",
		title: "Supply agreement",
		origin: "Supply agreement.pdf",
		pageCount: AGREEMENT_PAGES.length,
	});
	const blobRef = await writeBlob(services, pdf.id, createSamplePdf(AGREEMENT_PAGES));
	const pages = AGREEMENT_PAGES.map((page, index) => ({
		locator: `p. ${index + 1}`,
		text: page.join("\n\n"),
	}));
	await store.commitChanges([
		...insertReadySource(link, { segments: [{ locator: "", text: paragraphs.join("\n\n") }] }),
		...insertReadySource({ ...pdf, blobRef }, { segments: pages }),
	]);
}

export function insertReadySource(source: Source, content: ContentTypes["sources"]): Change[] {
	const text = content.segments.map((segment) => segment.text).join("\n\n");
	const summary = selectKeyPassages(text, KEY_PASSAGE_WORD_COUNT).join("\n\n");
	return [
		insertRecord("sources", { ...source, state: "ready", summary, summaryMethod: "keyPassages" }),
		writeContent("sources", source.id, content),
	];
}
