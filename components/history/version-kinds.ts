import type { LucideIcon } from "lucide-react-native";
import Bookmark from "lucide-react-native/icons/bookmark";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { Version } from "@/src/stores/schemas/version";
import type { Tone } from "@/theme/colors";

interface KindAppearance {
	readonly title: string;
	readonly icon: LucideIcon;
	readonly tone?: Tone;
}

export const VERSION_KINDS: Record<Version["kind"], KindAppearance> = {
	edit: { title: "Edited", icon: Pencil },
	snapshot: { title: "Snapshot", icon: Bookmark, tone: "info" },
	adopted: { title: "Adopted a branch", icon: Sparkles, tone: "accent" },
	restore: { title: "Restored a version", icon: RotateCcw, tone: "success" },
};

export function getVersionTitle({ label, kind }: Version): string {
	return label ?? VERSION_KINDS[kind].title;
}
