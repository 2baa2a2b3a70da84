import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Preferences } from "@/src/services/services";

export const preferences: Preferences = {
	readPreference: async (key) => (await AsyncStorage.getItem(key).catch(() => null)) ?? undefined,
	writePreference: (key, value) => AsyncStorage.setItem(key, value).catch(() => undefined),
};
