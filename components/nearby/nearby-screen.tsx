import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { ScreenHeader } from "@/components/ui/headers";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { ErrorState, LoadingState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { HostSection } from "./host-section";
import { SharingSection } from "./sharing-section";

export function NearbyScreen(): ReactNode {
	return (
		<Screen>
			<ScreenHeader title="Nearby devices" />
			<NearbyContent />
		</Screen>
	);
}

function NearbyContent(): ReactNode {
	const { store } = useVault().nearby;
	const { failure, isLoading, reloadValue } = useAsyncValue("pairings", () => store.loadPairings());
	if (isLoading) return <LoadingState />;
	if (failure)
		return <ErrorState title="Devices cannot be shown" failure={failure} onRetry={reloadValue} />;
	return (
		<ScrollArea>
			<HostSection />
			<SharingSection />
			<Notice
				tone="success"
				icon={ShieldCheck}
				title="Encrypted from device to device"
				message="Your words stay on the local network, and the other device keeps none of them. Privileged projects can use it too."
			/>
		</ScrollArea>
	);
}
