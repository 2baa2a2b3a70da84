import { router } from "expo-router";
import { openSourceLocation } from "@/components/verification/open-source-location";
import { useShowToast } from "@/contexts/toast-context";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { locateCitedSource, revealExtractedRange } from "@/src/actions/extraction";
import type { BodyRange } from "@/src/documents/body";
import type { ExtractedCitation, Extraction } from "@/src/stores/schemas/extraction";

interface ExtractionNavigation {
	showRange(range: BodyRange): void;
	/** Opens the source of a clipped citation, and shows any other citation in the document. */
	openCitation(citation: ExtractedCitation): void;
}

export function useExtractionNavigation(extraction: Extraction): ExtractionNavigation {
	const vault = useVault();
	const showToast = useShowToast();

	const { runAction: showRange } = useAction(async (range: BodyRange) => {
		await revealExtractedRange(vault, extraction, range);
		router.dismissTo(`/documents/${extraction.documentId}`);
	});

	const { runAction: openCitation } = useAction(
		async ({ sourceId, locator, range }: ExtractedCitation) => {
			if (sourceId) {
				const location = await locateCitedSource(vault, sourceId, locator);
				if (location) return openSourceLocation(location);
				showToast({ message: "That source has been deleted. Its citation stays on your page." });
			}
			await showRange(range);
		},
	);

	return { showRange, openCitation };
}
