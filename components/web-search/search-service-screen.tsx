import Globe from "lucide-react-native/icons/globe";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { ConnectionOutcome } from "@/components/settings/connection-outcome";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { ScreenHeader } from "@/components/ui/headers";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useFormDraft } from "@/hooks/use-form-draft";
import { useSettings } from "@/hooks/use-records";
import { useScreenClosing } from "@/hooks/use-screen-closing";
import { saveSearchService, testSearchService } from "@/src/actions/web-search-service";
import { ROOT_ID } from "@/src/stores/tables";

export function SearchServiceScreen(): ReactNode {
	const vault = useVault();
	const savedAddress = useSettings().searchServiceUrl ?? "";
	const form = useForm({ defaultValues: { address: savedAddress } });
	const address = useWatch({ control: form.control, name: "address" });
	const { isClosing, closeScreen } = useScreenClosing();
	const hasUnsavedInput = address !== savedAddress && !isClosing;
	const saving = useAction(() => saveSearchService(vault, address).then(closeScreen), "inline");

	useFormDraft({
		ownerId: ROOT_ID,
		formName: "searchService",
		getUnsavedValues: () => (hasUnsavedInput ? { address } : undefined),
		restoreValues: (values) => form.reset(values),
	});

	return (
		<Screen>
			<ScreenHeader title="Search service" />
			<ScrollArea>
				<Text variant="callout" color="textSecondary">
					Carrel searches through a SearXNG service that you run or trust. It sees the words you
					approve, and passes them on to the search engines it uses.
				</Text>
				<Section
					label="Address"
					footnote="Leave this empty to copy each checked search for your own browser instead."
				>
					<FormField
						control={form.control}
						name="address"
						label="Search service address"
						placeholder="https://"
						icon={Globe}
						inputMode="url"
						autoCapitalize="none"
						autoCorrect={false}
						returnKeyType="done"
						errorMessage={saving.errorMessage}
						onSubmitEditing={saving.runAction}
					/>
				</Section>
				{address.trim() !== "" && <ConnectionTest key={address} address={address} />}
			</ScrollArea>
			<ScreenFooter>
				<Button label="Save" isPending={saving.isPending} onPress={saving.runAction} />
			</ScreenFooter>
			<LeaveGuard
				isEnabled={hasUnsavedInput}
				title="Discard this change?"
				message="The address has not been saved."
			/>
		</Screen>
	);
}

function ConnectionTest({ address }: { address: string }): ReactNode {
	const vault = useVault();
	const [hasConnected, setHasConnected] = useState(false);
	const { runAction, isPending, errorMessage } = useAction(async () => {
		setHasConnected(false);
		await testSearchService(vault, address);
		setHasConnected(true);
	}, "inline");
	return (
		<>
			<ConnectionOutcome hasConnected={hasConnected} errorMessage={errorMessage} />
			<Section footnote="This searches for the word “test”. Nothing from your projects is sent.">
				<Button
					label="Test connection"
					variant="secondary"
					isPending={isPending}
					onPress={runAction}
				/>
			</Section>
		</>
	);
}
