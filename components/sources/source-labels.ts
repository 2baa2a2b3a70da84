import type { LucideIcon } from "lucide-react-native";
import AudioLines from "lucide-react-native/icons/audio-lines";
import FileText from "lucide-react-native/icons/file-text";
import Link from "lucide-react-native/icons/link";
import StickyNote from "lucide-react-native/icons/sticky-note";
import { formatCount } from "@/components/ui/format";
import { getRecordingDurationMs } from "@/src/actions/recordings";
import { formatDuration } from "@/src/documents/timestamps";
import { parseWebUrl } from "@/src/network/address-policy";
import type { Source } from "@/src/stores/schemas/source";

const KIND_LABELS: Record<Source["kind"], string> = {
	link: "Link",
	pdf: "PDF",
	note: "Note",
	audio: "Recording",
};

export const SOURCE_ICONS: Record<Source["kind"], LucideIcon> = {
	link: Link,
	pdf: FileText,
	note: StickyNote,
	audio: AudioLines,
};

/** For example "Note · law.example.org" or "PDF · 32 pages · 3 clips". */
export function describeSource(source: Source, clipCount = 0): string {
	const { kind, origin, pageCount } = source;
	const durationMs = getRecordingDurationMs(source);
	return [
		KIND_LABELS[kind],
		parseWebUrl(origin)?.hostname.replace(/^www\./, ""),
		pageCount && formatCount(pageCount, "page"),
		durationMs && formatDuration(durationMs),
		clipCount && formatCount(clipCount, "clip"),
	]
		.filter(Boolean)
		.join(" · ");
}
