import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { type Colors, DARK_COLORS, LIGHT_COLORS } from "./colors";

export type ColorScheme = "light" | "dark";

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
	light: LIGHT_COLORS,
	dark: DARK_COLORS,
};

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useColors(): Colors {
	return COLORS_BY_SCHEME[useContext(ColorSchemeContext)];
}

/** Builds a style sheet for each colour scheme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
	createStyles: (colors: Colors) => Styles,
): () => Styles {
	const stylesByScheme = {
		light: StyleSheet.create(createStyles(LIGHT_COLORS)),
		dark: StyleSheet.create(createStyles(DARK_COLORS)),
	};
	return function useStyles(): Styles {
		return stylesByScheme[useContext(ColorSchemeContext)];
	};
}
