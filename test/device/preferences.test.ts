import AsyncStorage from "@react-native-async-storage/async-storage";
import { preferences } from "@/src/device/preferences";

test("a written preference is read back", async () => {
	await preferences.writePreference("appearance", "dark");

	expect(await preferences.readPreference("appearance")).toBe("dark");
});

test("a failed read returns undefined", async () => {
	jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error("I/O error"));

	expect(await preferences.readPreference("appearance")).toBeUndefined();
});

test("a failed write does not reject", async () => {
	jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("I/O error"));

	await expect(preferences.writePreference("appearance", "dark")).resolves.toBeUndefined();
});
