import { zodResolver } from "@hookform/resolvers/zod";
import KeyRound from "lucide-react-native/icons/key-round";
import Wifi from "lucide-react-native/icons/wifi";
import type { ReactNode } from "react";
import { useForm, useFormState, useWatch } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { ScreenHeader } from "@/components/ui/headers";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { ErrorText } from "@/components/ui/text-field";
import { useShowToast } from "@/contexts/toast-context";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useFormDraft } from "@/hooks/use-form-draft";
import { useScreenClosing } from "@/hooks/use-screen-closing";
import { type PairingForm, pairDevice, pairingFormSchema } from "@/src/actions/nearby";
import { ROOT_ID } from "@/src/stores/tables";
import { DiscoveredDevices } from "./discovered-devices";

export function PairingScreen(): ReactNode {
	const vault = useVault();
	const { isClosing, closeScreen } = useScreenClosing();
	const showToast = useShowToast();
	const form = useForm({
		resolver: zodResolver(pairingFormSchema),
		defaultValues: { address: "", code: "" },
	});
	const address = useWatch({ control: form.control, name: "address" });
	const { dirtyFields } = useFormState({ control: form.control });
	// An address that was chosen from the list is not marked dirty.
	const hasTypedText = Boolean(dirtyFields.address || dirtyFields.code);
	const pairing = useAction(async (values: PairingForm) => {
		const { name } = await pairDevice(vault, values);
		vault.services.systemUi.playHaptic("success");
		showToast({ message: `Paired with ${name}` });
		closeScreen();
	}, "inline");
	const submitForm = form.handleSubmit((values) => pairing.runAction(values));

	function setAddress(newAddress: string): void {
		form.setValue("address", newAddress, { shouldValidate: true });
	}

	function suggestAddress(newAddress: string): void {
		if (!form.getValues("address")) setAddress(newAddress);
	}

	useFormDraft({
		ownerId: ROOT_ID,
		formName: "pairing",
		getUnsavedValues: () => (address ? { address } : undefined),
		restoreValues: (values) => setAddress(values.address),
	});

	return (
		<Screen>
			<ScreenHeader title="Pair a device" />
			<ScrollArea>
				<Text variant="callout" color="textSecondary">
					On the other device, open Nearby devices in Settings, turn on sharing and show a pairing
					code.
				</Text>
				<Section label="On this network">
					<DiscoveredDevices
						selectedAddress={address}
						onSelect={setAddress}
						onSuggest={suggestAddress}
					/>
				</Section>
				<Section label="Address">
					<FormField
						control={form.control}
						name="address"
						label="Device address"
						placeholder="192.168.1.20"
						icon={Wifi}
						inputMode="url"
						autoCapitalize="none"
						autoCorrect={false}
					/>
				</Section>
				<Section label="Code">
					<FormField
						control={form.control}
						name="code"
						label="Pairing code"
						placeholder="XXXX XXXX XXXX XXXX"
						icon={KeyRound}
						hasDictation={false}
						autoCapitalize="characters"
						autoCorrect={false}
						returnKeyType="done"
						onSubmitEditing={submitForm}
					/>
				</Section>
			</ScrollArea>
			<ScreenFooter>
				<ErrorText message={pairing.errorMessage} />
				<Button label="Pair" isPending={pairing.isPending} onPress={submitForm} />
			</ScreenFooter>
			<LeaveGuard
				isEnabled={hasTypedText && !isClosing}
				title="Discard what you typed?"
				message="The device has not been paired yet."
			/>
		</Screen>
	);
}
