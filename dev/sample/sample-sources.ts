import { captureNote } from "@/src/actions/capture";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { SAMPLE_ARTICLE } from "../fakes/http-sample-pages";
import { addReadySource } from "./ready-source";
import { createSamplePdf } from "./sample-pdf";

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

/** Adds a note, a link and a PDF. */
export async function addSampleSources(vault: UnlockedVault, projectId: string): Promise<void> {
	await captureNote(vault, projectId, NOTE);

	const { url: origin, paragraphs, ...details } = SAMPLE_ARTICLE;
	await addReadySource(vault, { projectId, kind: "link", origin, ...details }, [
		{ locator: "", text: paragraphs.join("\n\n") },
	]);

	await addReadySource(
		vault,
		{
			projectId,
			kind: "pdf",
			title: "Supply agreement",
			origin: "Supply agreement.pdf",
			pageCount: AGREEMENT_PAGES.length,
		},
		AGREEMENT_PAGES.map((page, index) => ({ locator: `p. ${index + 1}`, text: page.join("\n\n") })),
		createSamplePdf(AGREEMENT_PAGES),
	);
}
