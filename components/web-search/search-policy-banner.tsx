import Pause from "lucide-react-native/icons/pause";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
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

	if (isResearchKeptLocal(settings, project)) {
		const settingLocation = settings.keepResearchLocal ? "Settings" : "this project’s settings";
		const message = `Research stays on this device, so links and web search are off. You can change that in ${settingLocation}.`;
		return <Banner tone="success" icon={ShieldCheck} message={message} />;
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
