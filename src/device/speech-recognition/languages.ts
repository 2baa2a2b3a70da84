import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import { Platform } from "react-native";
import { CarrelSystem } from "@/modules/carrel-system";
import { AppError } from "@/src/services/app-error";
import type { SpeechLanguage } from "@/src/services/speech-recognition";

/** Below Android 13, `requiresOnDeviceRecognition` only expresses a preference. */
const MIN_ANDROID_API_LEVEL = 33;

/** On iOS support depends on the locale, so the patched library checks it at every start. */
function assertOnDeviceSupport(): void {
	if (Platform.OS !== "android") return;
	if (Platform.Version < MIN_ANDROID_API_LEVEL) {
		throw new AppError(
			"speechSystemTooOld",
			`API level must be at least ${MIN_ANDROID_API_LEVEL}, received ${Platform.Version}`,
		);
	}
	if (!recognizer.supportsOnDeviceRecognition())
		throw new AppError("speechUnavailable", "the device has no on-device recognizer");
}

export async function listLanguages(): Promise<SpeechLanguage[]> {
	assertOnDeviceSupport();
	const { locales, installedLocales } = await recognizer.getSupportedLocales({}).catch(() => {
		throw new AppError("speechUnavailable", "getSupportedLocales failed");
	});
	if (locales.length === 0) throw new AppError("speechUnavailable", "no locale is supported");
	return locales.map((locale) => ({ locale, isInstalled: installedLocales.includes(locale) }));
}

export async function downloadLanguage(locale: string): Promise<void> {
	assertOnDeviceSupport();
	try {
		await recognizer.androidTriggerOfflineModelDownload({ locale });
	} catch {
		throw new AppError("speechDownloadFailed", `the download of locale ${locale} failed`);
	}
}

/** Returns the installed locale for `locale`, or for the device's language if it is `null`. */
export async function resolveLocale(locale: string | null): Promise<string> {
	const languages = await listLanguages();
	const language =
		locale === null
			? findDeviceLanguage(languages)
			: languages.find((candidate) => candidate.locale === locale);
	if (!language) throw new AppError("speechLanguageUnsupported", `locale ${locale} is unsupported`);
	if (!language.isInstalled)
		throw new AppError("speechLanguageNotInstalled", `locale ${language.locale} is not installed`);
	return language.locale;
}

/** A device can pair any language with any region, as in "en-DE", which no recognizer lists. */
function findDeviceLanguage(languages: SpeechLanguage[]): SpeechLanguage | undefined {
	const [code = "", ...subtags] = CarrelSystem.getDeviceLocale().split("-");
	const defaultLocale = code === "en" ? "en-US" : `${code}-${code.toUpperCase()}`;
	const variants = languages.filter(({ locale }) => locale.startsWith(`${code}-`));
	const installedVariants = variants.filter(({ isInstalled }) => isInstalled);
	const candidates = installedVariants.length > 0 ? installedVariants : variants;
	return (
		candidates.find(({ locale }) => subtags.some((subtag) => locale.endsWith(`-${subtag}`))) ??
		candidates.find(({ locale }) => locale === defaultLocale) ??
		candidates[0]
	);
}
