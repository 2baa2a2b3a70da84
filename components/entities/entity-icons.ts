import type { LucideIcon } from "lucide-react-native";
import Activity from "lucide-react-native/icons/activity";
import BookOpen from "lucide-react-native/icons/book-open";
import Building from "lucide-react-native/icons/building";
import Calendar from "lucide-react-native/icons/calendar";
import Camera from "lucide-react-native/icons/camera";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Drama from "lucide-react-native/icons/drama";
import FileText from "lucide-react-native/icons/file-text";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import Gavel from "lucide-react-native/icons/gavel";
import Handshake from "lucide-react-native/icons/handshake";
import Landmark from "lucide-react-native/icons/landmark";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import ListChecks from "lucide-react-native/icons/list-checks";
import ListTree from "lucide-react-native/icons/list-tree";
import MapPin from "lucide-react-native/icons/map-pin";
import Pill from "lucide-react-native/icons/pill";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Server from "lucide-react-native/icons/server";
import Signpost from "lucide-react-native/icons/signpost";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import User from "lucide-react-native/icons/user";
import { isOrganisationWord } from "@/src/entities/name-vocabulary";
import { getTokenKeys } from "@/src/entities/tokenizer";
import type { Entity } from "@/src/stores/schemas/entity";

/** The types that are not listed here are people. */
const TYPE_ICONS: Record<string, LucideIcon> = {
	act: Drama,
	agency: Landmark,
	authority: Landmark,
	beat: Activity,
	chapter: BookOpen,
	client: Building,
	concept: Lightbulb,
	condition: Stethoscope,
	deal: Handshake,
	decision: Signpost,
	event: Calendar,
	issue: Gavel,
	memory: Camera,
	note: ClipboardList,
	organisation: Building,
	place: MapPin,
	proposal: FileText,
	provision: ScrollText,
	requirement: ListChecks,
	risk: TriangleAlert,
	scene: Clapperboard,
	section: ListTree,
	study: FlaskConical,
	system: Server,
	treatment: Pill,
};

export function getTypeIcon(typeId: string): LucideIcon {
	return TYPE_ICONS[typeId] ?? User;
}

/** A type for people, such as a party, can also hold organisations. */
export function getEntityIcon({ type, name, generalisation }: Entity): LucideIcon {
	const isOrganisation = getTokenKeys(`${name} ${generalisation}`).some(isOrganisationWord);
	return TYPE_ICONS[type] ?? (isOrganisation ? Building : User);
}
