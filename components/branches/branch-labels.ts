import type { LucideIcon } from "lucide-react-native";
import Hammer from "lucide-react-native/icons/hammer";
import ListTree from "lucide-react-native/icons/list-tree";
import MessageCircle from "lucide-react-native/icons/message-circle";
import PenLine from "lucide-react-native/icons/pen-line";
import Repeat2 from "lucide-react-native/icons/repeat-2";
import type { AiAction, Branch, Stage } from "@/src/stores/schemas/branch";

interface ActionLabel {
	readonly title: string;
	readonly description: string;
	readonly icon: LucideIcon;
}

export const ACTION_LABELS: Record<AiAction, ActionLabel> = {
	continue: {
		title: "Continue",
		description: "Write what comes next, in your voice",
		icon: PenLine,
	},
	outline: { title: "Draft from outline", description: "Turn points into prose", icon: ListTree },
	argue: {
		title: "Argue differently",
		description: "Same point, another line of attack",
		icon: Repeat2,
	},
	pressureTest: {
		title: "Pressure-test",
		description: "Find the weak spots, then fix them",
		icon: Hammer,
	},
};

export function getBranchLabel({ action, isAnswer }: Branch): Pick<ActionLabel, "title" | "icon"> {
	return isAnswer ? { title: "Answer", icon: MessageCircle } : ACTION_LABELS[action];
}

export const STAGE_LABELS: Record<Stage, string> = {
	plan: "Planning",
	draft: "Drafting",
	critique: "Checking",
	final: "Revising",
};
