import { router } from "expo-router";
import EyeOff from "lucide-react-native/icons/eye-off";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import { formatCount } from "@/components/ui/format";
import type { Entity } from "@/src/stores/schemas/entity";
import { useNameSuggestions } from "./use-name-suggestions";

interface SuggestionsBannerProps {
	projectId: string;
	/** Hides the banner and keeps its result. */
	isHidden: boolean;
}

export function SuggestionsBanner({ projectId, isHidden }: SuggestionsBannerProps): ReactNode {
	const { value, failure } = useNameSuggestions(projectId);
	const count = value?.suggestions.length ?? 0;
	if (isHidden || (count === 0 && !failure)) return null;
	const subject = formatCount(count, "name in your draft is", "names in your draft are");
	return (
		<Banner
			tone={failure ? "error" : "accent"}
			icon={Sparkles}
			message={failure ? "Your draft could not be checked for names" : `${subject} not listed yet`}
			action={{ label: "Review", onPress: () => router.push(`/projects/${projectId}/suggestions`) }}
		/>
	);
}

interface HiddenEntitiesNoteProps {
	/** Those whose type is not in the project's register. */
	entities: readonly Entity[];
	areShown: boolean;
	onToggle(): void;
}

export function HiddenEntitiesNote({
	entities,
	areShown,
	onToggle,
}: HiddenEntitiesNoteProps): ReactNode {
	if (entities.length === 0) return null;
	const subject = formatCount(entities.length, "entry belongs", "entries belong");
	const assurance = entities.some((entity) => entity.protected)
		? "Protected names are still screened."
		: "Nothing has been deleted.";
	return (
		<Banner
			tone="success"
			icon={EyeOff}
			message={`${subject} to another register. ${assurance}`}
			action={{ label: areShown ? "Hide" : "Show", onPress: onToggle }}
		/>
	);
}
