import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactNode, useEffect } from "react";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Sheet, type SheetControlProps } from "@/components/ui/sheet";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useVault } from "@/contexts/vault-context";
import { useObservable } from "@/hooks/use-observable";
import { PairingCodeCard } from "./pairing-code-card";

const END_NOTICES = {
	closed: { title: "This code no longer works", message: "A code works only while it is shown." },
	expired: { title: "This code has expired", message: "A code lasts two minutes." },
	attemptsExceeded: {
		title: "This code no longer works",
		message: "A wrong code was tried three times.",
	},
	failed: {
		title: "Pairing did not finish",
		message: "Its key could not be saved on this device.",
	},
};

/** The code stops working when the sheet closes or the vault locks. */
export function PairingCodeSheet({ isOpen, onClose }: SheetControlProps): ReactNode {
	const { offer } = useVault().nearby.host;
	useEffect(() => (isOpen ? () => offer.closeOffer() : undefined), [isOpen, offer]);
	return (
		<Sheet isOpen={isOpen} onClose={onClose} title="Pairing code">
			<OfferContent onClose={onClose} />
		</Sheet>
	);
}

function OfferContent({ onClose }: Pick<SheetControlProps, "onClose">): ReactNode {
	const { offer } = useVault().nearby.host;
	const state = useObservable(offer.state);
	switch (state.status) {
		case "open":
			return (
				<>
					<Text variant="callout" color="textSecondary">
						On your other device, open Nearby devices in Settings, choose Pair a device and type
						this code.
					</Text>
					<PairingCodeCard key={state.code} offer={state} />
					<Button label="Cancel" variant="secondary" onPress={onClose} />
				</>
			);
		case "redeeming":
			return <Spinner />;
		case "paired":
			return (
				<>
					<Notice
						tone="success"
						icon={CircleCheck}
						title={`Paired with ${state.deviceName}`}
						message="It can now use this device’s model."
					/>
					<Button label="Done" onPress={onClose} />
				</>
			);
		default:
			return (
				<>
					<Notice tone="warning" {...END_NOTICES[state.status]} />
					<Button label="Show a new code" onPress={() => offer.openOffer()} />
				</>
			);
	}
}
