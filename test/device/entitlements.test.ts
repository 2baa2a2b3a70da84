import { Linking, Platform } from "react-native";
import { entitlements } from "@/src/device/entitlements";

jest.mock("expo-constants", () => ({
	expoConfig: {
		ios: { appStoreUrl: "https://store.example/ios" },
		android: { playStoreUrl: "https://store.example/android" },
	},
}));

test("an installed copy is unlocked", () => {
	expect(entitlements.isUnlocked()).toBe(true);
});

test("purchase opens the listing in the platform's store", async () => {
	const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValueOnce(true);

	await entitlements.purchase();

	expect(openUrl).toHaveBeenCalledWith(`https://store.example/${Platform.OS}`);
});

test("a listing that cannot be opened becomes storeUnavailable", async () => {
	jest.spyOn(Linking, "openURL").mockRejectedValueOnce(new Error("No Activity found"));

	await expect(entitlements.purchase()).rejects.toMatchObject({ code: "storeUnavailable" });
});
