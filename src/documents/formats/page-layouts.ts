import type { PageLayout } from "@/src/services/pdf-printer";

export const PAPER_SIZES = ["A4", "Letter"] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export const PAGE_LAYOUTS: Record<PaperSize, PageLayout> = {
	A4: { width: 595.3, height: 841.9, margin: 72 },
	Letter: { width: 612, height: 792, margin: 72 },
};

const LETTER_REGIONS = ["US", "CA", "MX", "CL", "CO", "PH", "PR", "VE"];

/** `locale` is a BCP 47 tag such as "en-US". */
export function getDefaultPaperSize(locale: string): PaperSize {
	return locale.split("-").some((subtag) => LETTER_REGIONS.includes(subtag)) ? "Letter" : "A4";
}
