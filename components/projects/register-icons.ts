import type { LucideIcon } from "lucide-react-native";
import Briefcase from "lucide-react-native/icons/briefcase";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import Feather from "lucide-react-native/icons/feather";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Landmark from "lucide-react-native/icons/landmark";
import Newspaper from "lucide-react-native/icons/newspaper";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Scale from "lucide-react-native/icons/scale";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import Wrench from "lucide-react-native/icons/wrench";
import type { RegisterId } from "@/src/stores/schemas/project";

export const REGISTER_ICONS: Record<RegisterId, LucideIcon> = {
	legal: Scale,
	clinical: Stethoscope,
	journalism: Newspaper,
	academic: GraduationCap,
	business: Briefcase,
	policy: Landmark,
	technical: Wrench,
	fiction: Feather,
	screenplay: Clapperboard,
	memoir: NotebookPen,
};
