import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { FormProvider, useForm, useFormState } from "react-hook-form";
import { z } from "zod";
import { useIsSyncOn } from "@/components/sync/use-sync-status";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { ScreenHeader } from "@/components/ui/headers";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Section } from "@/components/ui/section";
import {
	LostPassphraseNotice,
	NewPassphraseFields,
} from "@/components/vault/new-passphrase-fields";
import { useShowToast } from "@/contexts/toast-context";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useScreenClosing } from "@/hooks/use-screen-closing";
import { changePassphrase } from "@/src/actions/vault";
import { newPassphraseSchema } from "@/src/vault/passphrase";

const SYNC_FOOTNOTE = "Your other devices will ask for it before they sync again.";
const PENDING_MESSAGE =
	"Carrel is still saving, and leaving does not stop it. Stay to see which passphrase applies.";

const formSchema = newPassphraseSchema.safeExtend({ currentPassphrase: z.string() });

export function ChangePassphraseScreen(): ReactNode {
	const vault = useVault();
	const { isClosing, closeScreen } = useScreenClosing();
	const showToast = useShowToast();
	const isSyncOn = useIsSyncOn();
	const form = useForm({
		resolver: zodResolver(formSchema),
		defaultValues: { currentPassphrase: "", passphrase: "", confirmation: "" },
	});
	const { isDirty } = useFormState({ control: form.control });
	const change = useAction(async (values: z.infer<typeof formSchema>) => {
		await changePassphrase(vault, values.currentPassphrase, values.passphrase);
		showToast({ message: "Passphrase changed" });
		closeScreen();
	}, "inline");

	return (
		<Screen>
			<ScreenHeader title="Change passphrase" />
			<ScrollArea>
				<Section label="Current">
					<FormField
						control={form.control}
						name="currentPassphrase"
						label="Current passphrase"
						isSecret
						returnKeyType="next"
						submitBehavior="submit"
						onSubmitEditing={() => form.setFocus("passphrase")}
						errorMessage={change.errorMessage}
					/>
				</Section>
				<Section label="New" footnote={isSyncOn ? SYNC_FOOTNOTE : undefined}>
					<FormProvider {...form}>
						<NewPassphraseFields label="New passphrase" />
					</FormProvider>
				</Section>
				<LostPassphraseNotice />
			</ScrollArea>
			<ScreenFooter>
				<Button
					label="Save new passphrase"
					isPending={change.isPending}
					onPress={form.handleSubmit(change.runAction)}
				/>
			</ScreenFooter>
			<LeaveGuard
				isEnabled={isDirty && !isClosing}
				title="Discard what you typed?"
				message={change.isPending ? PENDING_MESSAGE : "Your passphrase has not been changed."}
			/>
		</Screen>
	);
}
