import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { Literata_400Regular_Italic } from "@expo-google-fonts/literata/400Regular_Italic";
import { Literata_600SemiBold } from "@expo-google-fonts/literata/600SemiBold";
import { Platform, type TextStyle } from "react-native";

export const FONT_ASSETS = {
	Inter_400Regular,
	Inter_500Medium,
	Inter_600SemiBold,
	Inter_700Bold,
	Literata_400Regular,
	Literata_400Regular_Italic,
	Literata_600SemiBold,
};

/** Android ignores `fontWeight` and `fontStyle` on a loaded font, so each face is its own family. */
export const FONTS = {
	regular: "Inter_400Regular",
	medium: "Inter_500Medium",
	semibold: "Inter_600SemiBold",
	bold: "Inter_700Bold",
	serif: "Literata_400Regular",
	serifItalic: "Literata_400Regular_Italic",
	serifSemibold: "Literata_600SemiBold",
	monospace: Platform.select({ ios: "Menlo", default: "monospace" }),
};

export const TEXT_STYLES = {
	largeTitle: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.8 },
	title: { fontFamily: FONTS.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
	headline: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
	button: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21 },
	rowTitle: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 21 },
	body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
	callout: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
	caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
	label: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
	badge: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
	overline: {
		fontFamily: FONTS.semibold,
		fontSize: 12,
		lineHeight: 16,
		letterSpacing: 0.5,
		textTransform: "uppercase",
	},
	/** The user's own words. */
	prose: { fontFamily: FONTS.serif, fontSize: 18, lineHeight: 29 },
	excerpt: { fontFamily: FONTS.serif, fontSize: 15, lineHeight: 23 },
	/** Verbatim payloads. */
	code: { fontFamily: FONTS.monospace, fontSize: 13, lineHeight: 19 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Titles grow less than body text, as the system's own do, so that their words still fit a line. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
	largeTitle: 1.3,
	title: 1.6,
};
