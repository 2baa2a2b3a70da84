import Constants from "expo-constants";
import { Linking, Platform } from "react-native";
import { AppError } from "@/src/services/app-error";
import type { Entitlements } from "@/src/services/entitlements";

/** Carrel is paid up front: the store's billing gates the install, so every copy is unlocked. */
export const entitlements: Entitlements = {
	isUnlocked: () => true,
	purchase: openStoreListing,
	subscribe: () => () => undefined,
};

async function openStoreListing(): Promise<void> {
	const config = Constants.expoConfig;
	const url = Platform.OS === "ios" ? config?.ios?.appStoreUrl : config?.android?.playStoreUrl;
	if (!url) throw new AppError("storeUnavailable", `app.json has no store URL for ${Platform.OS}`);
	await Linking.openURL(url).catch(() => {
		throw new AppError("storeUnavailable", "openURL rejected");
	});
}
