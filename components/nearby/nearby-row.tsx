import { router } from "expo-router";
import Laptop from "lucide-react-native/icons/laptop";
import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/list-row";
import { useVault } from "@/contexts/vault-context";
import { useObservable } from "@/hooks/use-observable";
import { useSharingLabel } from "./sharing-badge";

/** The Settings row that opens the nearby devices screen. */
export function NearbyRow(): ReactNode {
	const { hosts, clients } = useObservable(useVault().nearby.store.pairings);
	const deviceCount = new Set([...hosts, ...clients].map(({ id }) => id)).size;
	return (
		<ListRow
			icon={Laptop}
			title="Nearby devices"
			description={useSharingLabel()?.label}
			value={deviceCount > 0 ? `${deviceCount} paired` : "None"}
			onPress={() => router.push("/settings/nearby")}
		/>
	);
}
