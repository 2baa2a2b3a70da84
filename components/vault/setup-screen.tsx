import { zodResolver } from "@hookform/resolvers/zod";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { type ReactNode, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Glow } from "@/components/ui/glow";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup } from "@/components/ui/list-group";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Text } from "@/components/ui/text";
import { useServices } from "@/contexts/services-context";
import { useSession } from "@/contexts/session-context";
import { useShowToast } from "@/contexts/toast-context";
import { useAction } from "@/hooks/use-action";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useBackButton } from "@/hooks/use-back-button";
import { setBiometricUnlock } from "@/src/actions/vault";
import { type NewPassphrase, newPassphraseSchema } from "@/src/vault/passphrase";
import { BiometricSwitch } from "./biometric-switch";
import { LostPassphraseNotice, NewPassphraseFields } from "./new-passphrase-fields";

const OPT_IN_FAILURE_MESSAGE =
	"Your vault is ready, but quick unlock is off. You can turn it on in Settings.";

export function SetupScreen({ onBack }: { onBack(): void }): ReactNode {
	const session = useSession();
	const { biometrics } = useServices();
	const showToast = useShowToast();
	const biometricKind = useAsyncValue("biometricKind", () => biometrics.getAvailableKind()).value;
	const [isOptedIn, setIsOptedIn] = useState(false);
	const form = useForm({
		resolver: zodResolver(newPassphraseSchema),
		defaultValues: { passphrase: "", confirmation: "" },
	});
	const creation = useAction(async ({ passphrase }: NewPassphrase) => {
		const vault = await session.createVault(passphrase);
		if (!isOptedIn) return;
		await setBiometricUnlock(vault, true).catch(() =>
			showToast({ message: OPT_IN_FAILURE_MESSAGE }),
		);
	});

	useBackButton(true, onBack);

	return (
		<Screen>
			<Glow opacity={0.18} height="34%" />
			<View style={styles.header}>
				<IconButton icon={ChevronLeft} label="Back" color="textSecondary" onPress={onBack} />
			</View>
			<ScrollArea contentStyle={styles.content}>
				<Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.3}>
					Choose a passphrase
				</Text>
				<Text variant="callout" color="textSecondary">
					It encrypts everything you write. Four or five unrelated words work well.
				</Text>
				<FormProvider {...form}>
					<NewPassphraseFields label="Passphrase" />
				</FormProvider>
				<LostPassphraseNotice />
				{biometricKind && (
					<ListGroup>
						<BiometricSwitch kind={biometricKind} isOn={isOptedIn} onChange={setIsOptedIn} />
					</ListGroup>
				)}
			</ScrollArea>
			<ScreenFooter>
				<Button
					label="Create vault"
					isPending={creation.isPending}
					onPress={form.handleSubmit(creation.runAction)}
				/>
			</ScreenFooter>
		</Screen>
	);
}

const styles = StyleSheet.create({
	header: { paddingHorizontal: 8, paddingTop: 8 },
	content: { gap: 14, paddingTop: 8 },
});
