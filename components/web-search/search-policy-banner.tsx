import { router } from "expo-router";
import Pause from "lucide-react-native/icons/pause";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { openTab } from "@/components/navigation/tabs";
import { Banner } from "@/components/ui/banner";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useRecords, useSettings } from "@/hooks/use-records";
import { setSearchPaused } from "@/src/actions/web-search-guard";
import { isResearchKeptLocal } from "@/src/network/channel-policy";
import type { Project } from "@/src/stores/schemas/project";

/** Says why the project cannot search. It renders nothing while it can. */
export function SearchPolicyBanner({ project }: { project: Project }): ReactNode {
	const vault = useVault();
	const settings = useSettings();
	const guardState = useRecords("searchGuardStates", project.id).records[0];
	const resumption = useAction(() => setSearchPaused(vault, project.id, false));

	function openSetting(): void {
		if (settings.keepResearchLocal) openTab("/settings");
		else router.push(`/projects/${project.id}/settings`);
	}

	if (isResearchKeptLocal(settings, project)) {
		return (
			<Banner
				tone="success"
				icon={ShieldCheck}
				message="Research stays on this device, so links and web search are off."
				action={{ label: "Change", onPress: openSetting }}
			/>
		);
	}
	if (!guardState?.isPaused) return null;
	return (
		<Banner
			tone="warning"
			icon={Pause}
			message="Searching is paused in this project."
			action={{ label: "Resume", onPress: resumption.runAction }}
		/>
	);
}
