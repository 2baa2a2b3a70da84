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

/** It is also shown before the scan ends and when it finds nothing, so that the rows never move. */
export function SuggestionsBanner({ projectId, isHidden }: SuggestionsBannerProps): ReactNode {
	const { value, failure } = useNameSuggestions(projectId);
	if (isHidden) return null;
	const nameCount = value?.suggestions.length;
	const openReview = (): void => router.push(`/projects/${projectId}/suggestions`);
	return (
		<Banner
			tone={failure ? "error" : "accent"}
			icon={Sparkles}
			message={failure ? "Your draft could not be checked" : formatScanStatus(nameCount)}
			action={nameCount === 0 ? undefined : { label: "Review", onPress: openReview }}
		/>
	);
}

/** Each message fits one line of a 320-point screen. */
function formatScanStatus(nameCount: number | undefined): string {
	if (nameCount === undefined) return "Looking for names…";
	if (nameCount === 0) return "No new names found in your draft";
	return `${formatCount(nameCount, "name")} not listed yet`;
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
