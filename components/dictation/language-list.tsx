import Download from "lucide-react-native/icons/download";
import { type ReactNode, useState } from "react";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow, RadioRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Spinner } from "@/components/ui/spinner";
import { ErrorState, LoadingState } from "@/components/ui/states";
import { useServices } from "@/contexts/services-context";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useObservable } from "@/hooks/use-observable";
import { useSettings } from "@/hooks/use-records";
import { installSpeechLanguage } from "@/src/actions/dictation";
import { updateSettings } from "@/src/actions/settings";
import { getLanguageName } from "./language-names";

export function LanguageList({ onSelected }: { onSelected?(): void }): ReactNode {
	const vault = useVault();
	const { isAppActive, speechRecognition } = useServices();
	const { speechLocale } = useSettings();
	// Android 13 downloads in a system dialog, so the list is read again when the app returns.
	const { value, failure, reloadValue } = useAsyncValue(`${useObservable(isAppActive)}`, () =>
		speechRecognition.listLanguages(),
	);
	const selection = useAction(async (locale: string | null) => {
		await updateSettings(vault, { speechLocale: locale });
		reloadValue();
		onSelected?.();
	});

	if (failure)
		return <ErrorState title="No languages available" failure={failure} onRetry={reloadValue} />;
	if (!value) return <LoadingState />;

	const languages = value
		.map((language) => ({ ...language, name: getLanguageName(language.locale) }))
		.sort((first, second) => first.name.localeCompare(second.name));
	const installedLanguages = languages.filter(({ isInstalled }) => isInstalled);
	const downloadableLanguages = languages.filter(({ isInstalled }) => !isInstalled);
	return (
		<>
			<Section footnote="Used for dictation and recordings. If a language would need a server on this device, Carrel tells you and does not listen.">
				<ListGroup>
					{[{ locale: null, name: "Same as this device" }, ...installedLanguages].map(
						({ locale, name }) => (
							<RadioRow
								key={locale ?? name}
								title={name}
								isSelected={locale === speechLocale}
								onPress={() => selection.runAction(locale)}
							/>
						),
					)}
				</ListGroup>
			</Section>
			{downloadableLanguages.length > 0 && (
				<Section
					label="Available to download"
					footnote="Your device downloads a language once. After that it works offline."
				>
					<ListGroup>
						{downloadableLanguages.map(({ locale }) => (
							<DownloadRow key={locale} locale={locale} onInstalled={selection.runAction} />
						))}
					</ListGroup>
				</Section>
			)}
		</>
	);
}

interface DownloadRowProps {
	locale: string;
	onInstalled(locale: string): Promise<void>;
}

function DownloadRow({ locale, onInstalled }: DownloadRowProps): ReactNode {
	const vault = useVault();
	const [isRequested, setIsRequested] = useState(false);
	const download = useAction(async () => {
		if (await installSpeechLanguage(vault, locale)) await onInstalled(locale);
		else setIsRequested(true);
	});
	return (
		<ListRow
			title={getLanguageName(locale)}
			description={isRequested ? "Download requested. Tap to check again." : undefined}
			trailing={download.isPending ? <Spinner /> : <Icon icon={Download} color="textSecondary" />}
			onPress={download.runAction}
		/>
	);
}
