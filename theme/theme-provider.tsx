import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactNode } from "react";
import {
	MD3DarkTheme,
	MD3LightTheme,
	ThemeProvider as PaperThemeProvider,
} from "react-native-paper";
import { COLORS_BY_SCHEME, type ColorScheme, ColorSchemeContext } from "./theme";

/** Applies one colour scheme to the app's primitives, Paper, the navigator and the status bar. */
export function ThemeProvider({
	scheme,
	children,
}: PropsWithChildren<{ scheme: ColorScheme }>): ReactNode {
	const { background, surface, text, primary, onPrimary, outline, error } =
		COLORS_BY_SCHEME[scheme];
	const isDark = scheme === "dark";
	const paperTheme = isDark ? MD3DarkTheme : MD3LightTheme;
	const paperColors = {
		...paperTheme.colors,
		background,
		surface,
		primary,
		onPrimary,
		error,
		onSurface: text,
		outlineVariant: outline,
	};
	const navigationTheme = isDark ? DarkTheme : DefaultTheme;
	const navigationColors = { ...navigationTheme.colors, background, primary, text };

	return (
		<ColorSchemeContext value={scheme}>
			<PaperThemeProvider theme={{ ...paperTheme, colors: paperColors }}>
				<NavigationThemeProvider value={{ ...navigationTheme, colors: navigationColors }}>
					<StatusBar style={isDark ? "light" : "dark"} />
					{children}
				</NavigationThemeProvider>
			</PaperThemeProvider>
		</ColorSchemeContext>
	);
}
