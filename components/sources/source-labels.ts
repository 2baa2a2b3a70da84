import { parseWebUrl } from "@/src/network/address-policy";
import type { Source } from "@/src/stores/schemas/source";

const KIND_LABELS: Record<Source["kind"], string> = {
	link: "Link",
	pdf: "PDF",
	note: "Note",
	audio: "Recording",
};

/** For example "Note · law.example.org". */
export function describeSource({ kind, origin }: Source): string {
	const hostname = parseWebUrl(origin)?.hostname.replace(/^www\./, "");
	return hostname ? `${KIND_LABELS[kind]} · ${hostname}` : KIND_LABELS[kind];
}
