import { router, Stack } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Globe from "lucide-react-native/icons/globe";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { FormField } from "@/components/ui/form-field";
import { ScreenHeader } from "@/components/ui/headers";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useBackButton } from "@/hooks/use-back-button";
import { useDismissalGuard } from "@/hooks/use-dismissal-guard";
import { useFormDraft } from "@/hooks/use-form-draft";
import { useSettings } from "@/hooks/use-records";
import { useSheet } from "@/hooks/use-sheet";
import { saveSearchService, testSearchService } from "@/src/actions/web-search-service";
import { ROOT_ID } from "@/src/stores/tables";

export function SearchServiceScreen(): ReactNode {
	const vault = useVault();
	const savedAddress = useSettings().searchServiceUrl ?? "";
	const form = useForm({ defaultValues: { address: savedAddress } });
	const address = useWatch({ control: form.control, name: "address" });
	const hasUnsavedInput = address !== savedAddress;
	const discardSheet = useSheet();
	const saving = useAction(() => saveSearchService(vault, address).then(router.back), "inline");

	useBackButton(hasUnsavedInput, discardSheet.openSheet);
	useDismissalGuard(hasUnsavedInput, "Save the address first, or go back to discard it.");
	useFormDraft({
		ownerId: ROOT_ID,
		formName: "searchService",
		getUnsavedValues: () => (hasUnsavedInput ? { address } : undefined),
		restoreValues: (values) => form.reset(values),
	});

	return (
		<Screen>
			<Stack.Screen options={{ gestureEnabled: !hasUnsavedInput }} />
			<ScreenHeader
				title="Search service"
				leading={
					<IconButton
						icon={ChevronLeft}
						label="Back"
						color="textSecondary"
						onPress={hasUnsavedInput ? discardSheet.openSheet : router.back}
					/>
				}
			/>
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
						errorMessage={saving.errorMessage}
					/>
				</Section>
				{address.trim() !== "" && <ConnectionTest key={address} address={address} />}
			</ScrollArea>
			<ScreenFooter>
				<Button label="Save" isPending={saving.isPending} onPress={saving.runAction} />
			</ScreenFooter>
			<ConfirmSheet
				isOpen={discardSheet.isOpen}
				onClose={discardSheet.closeSheet}
				title="Discard this change?"
				message="The address has not been saved."
				confirmLabel="Discard"
				cancelLabel="Keep editing"
				isDestructive
				onConfirm={async () => router.back()}
			/>
		</Screen>
	);
}

function ConnectionTest({ address }: { address: string }): ReactNode {
	const vault = useVault();
	const [hasPassed, setHasPassed] = useState(false);
	const { runAction, isPending, errorMessage } = useAction(async () => {
		setHasPassed(false);
		await testSearchService(vault, address);
		setHasPassed(true);
	}, "inline");
	return (
		<>
			<Section footnote="This searches for the word “test”. Nothing from your projects is sent.">
				<Button
					label="Test connection"
					variant="secondary"
					isPending={isPending}
					onPress={runAction}
				/>
			</Section>
			{errorMessage && <Notice tone="error" title="The test failed" message={errorMessage} />}
			{hasPassed && (
				<Notice
					tone="success"
					icon={CircleCheck}
					title="Connected"
					message="This service is ready for your searches."
				/>
			)}
		</>
	);
}
