import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactNode } from "react";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { useObservable } from "@/hooks/use-observable";
import type { PairingOffer } from "@/src/nearby/pairing-offer";
import { PanelHint } from "./panel-hint";

/** Simulates the screen of the sample host. */
export function SampleHostCode({ offer }: { offer: PairingOffer }): ReactNode {
	const state = useObservable(offer.state);
	if (state.status === "open") {
		return <PanelHint>The nearby device shows the code “{state.code}”.</PanelHint>;
	}
	return (
		<ChipGroup>
			<Chip
				label="Show the nearby device’s code"
				icon={KeyRound}
				onPress={() => offer.openOffer()}
			/>
		</ChipGroup>
	);
}
