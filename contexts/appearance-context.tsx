import { createContext, type PropsWithChildren, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { z } from "zod";
import { usePreference } from "@/hooks/use-preference";
import { ThemeProvider } from "@/theme/theme-provider";
import { useRequiredContext } from "./required-context";

const appearanceSchema = z.enum(["system", "light", "dark"]).catch("system");
export type Appearance = z.infer<typeof appearanceSchema>;

interface AppearanceSetting {
	appearance: Appearance;
	changeAppearance(appearance: Appearance): void;
}

const AppearanceContext = createContext<AppearanceSetting | undefined>(undefined);

export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
	const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
	const [appearance, changeAppearance] = usePreference("appearance", appearanceSchema);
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
