import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { useColorScheme } from "react-native";
import { z } from "zod";
import { ThemeProvider } from "@/theme/theme-provider";
import { useRequiredContext } from "./required-context";
import { useServices } from "./services-context";

const PREFERENCE_KEY = "appearance";

const appearanceSchema = z.enum(["system", "light", "dark"]).catch("system");
export type Appearance = z.infer<typeof appearanceSchema>;

interface AppearanceSetting {
	appearance: Appearance;
	changeAppearance(appearance: Appearance): void;
}

const AppearanceContext = createContext<AppearanceSetting | undefined>(undefined);

export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
	const { preferences } = useServices();
	const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
	const [appearance, setAppearance] = useState<Appearance>();

	useEffect(() => {
		void preferences
			.readPreference(PREFERENCE_KEY)
			.then((value) => setAppearance(appearanceSchema.parse(value)));
	}, [preferences]);

	function changeAppearance(newAppearance: Appearance): void {
		setAppearance(newAppearance);
		void preferences.writePreference(PREFERENCE_KEY, newAppearance);
	}

	if (!appearance) return null;
	return (
		<AppearanceContext value={{ appearance, changeAppearance }}>
			<ThemeProvider scheme={appearance === "system" ? systemScheme : appearance}>
				{children}
			</ThemeProvider>
		</AppearanceContext>
	);
}

export function useAppearance(): AppearanceSetting {
	return useRequiredContext(AppearanceContext, "AppearanceContext");
}
