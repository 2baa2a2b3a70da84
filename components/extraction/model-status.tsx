import Info from "lucide-react-native/icons/info";
import Sparkles from "lucide-react-native/icons/sparkles";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useObservable } from "@/hooks/use-observable";
import type { Extraction } from "@/src/stores/schemas/extraction";

/** Labels a list that the model has not refined. */
export function ModelStatus({
	extraction,
	onRetry,
}: {
	extraction: Extraction;
	onRetry(): void;
}): ReactNode {
	const { jobs } = useVault();
	const { fraction } = useObservable(jobs.observeProgress(extraction.id));
	const stop = useAction(() => jobs.stopJobs(extraction.id));

	switch (extraction.modelState) {
		case "running":
			return (
				<Banner
					tone="accent"
					icon={Sparkles}
					message={`The model is refining this list…${fraction ? ` ${Math.round(fraction * 100)}%` : ""}`}
					action={{ label: "Stop", onPress: stop.runAction }}
				/>
			);
		case "failed":
			return (
				<Banner
					tone="warning"
					icon={TriangleAlert}
					message="The model did not finish, so this list was made by rules."
					action={{ label: "Retry", onPress: onRetry }}
				/>
			);
		case "unused":
			return <Banner tone="info" icon={Info} message="Made by rules, without a model." />;
		case "done":
			return null;
	}
}
