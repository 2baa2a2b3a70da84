import Laptop from "lucide-react-native/icons/laptop";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow, RadioRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Spinner } from "@/components/ui/spinner";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useObservable } from "@/hooks/use-observable";
import { findNearbyDevices } from "@/src/actions/nearby";
import { NetworkFailureNotice } from "./network-failure-notice";

interface DiscoveredDevicesProps {
	selectedAddress: string;
	onSelect(address: string): void;
	/** Called when a search finds exactly one device. */
	onSuggest(address: string): void;
}

export function DiscoveredDevices({
	selectedAddress,
	onSelect,
	onSuggest,
}: DiscoveredDevicesProps): ReactNode {
	const vault = useVault();
	const isOnline = useObservable(vault.services.isOnline);
	const search = useAsyncValue(`${isOnline}`, async () => {
		const devices = await findNearbyDevices(vault);
		if (devices[0] && devices.length === 1) onSuggest(devices[0].address);
		return devices;
	});

	if (search.isLoading) {
		return (
			<ListGroup>
				<ListRow leading={<Spinner />} title="Looking for devices…" />
			</ListGroup>
		);
	}
	if (search.failure)
		return <NetworkFailureNotice failure={search.failure} onRetry={search.reloadValue} />;
	if (!search.value?.length) {
		return (
			<Notice
				tone="info"
				icon={WifiOff}
				title="No devices found"
				message="Check that both are on the same Wi-Fi. Some networks hide devices, so you can also type the address below."
			>
				<ChipGroup>
					<Chip label="Search again" onPress={search.reloadValue} />
				</ChipGroup>
			</Notice>
		);
	}
	return (
		<ListGroup>
			{search.value.map(({ name, address }) => (
				<RadioRow
					key={`${name}/${address}`}
					icon={Laptop}
					title={name}
					description={address}
					isSelected={address === selectedAddress.trim()}
					onPress={() => onSelect(address)}
				/>
			))}
			<ListRow icon={RotateCw} title="Search again" trailing={null} onPress={search.reloadValue} />
		</ListGroup>
	);
}
