export const LIGHT_COLORS = {
	background: "#FFFFFF",
	sheet: "#FFFFFF",
	surface: "#F2F2F7",
	surfaceRaised: "#FFFFFF",
	text: "#0B0B0C",
	textSecondary: "#63636B",
	primary: "#18181B",
	onPrimary: "#FFFFFF",
	outline: "rgba(120, 120, 128, 0.18)",
	shadow: "rgba(0, 0, 0, 0.12)",
	switchOn: "#1FA968",
	switchOff: "#C7C7CC",
	switchThumb: "#FFFFFF",
	success: "#0B7345",
	successContainer: "#E0F5EA",
	info: "#0A5CC4",
	infoContainer: "#E4EFFF",
	warning: "#855000",
	warningContainer: "#FFF0D1",
	error: "#BD2018",
	errorContainer: "#FDE6E4",
	accent: "#5840D2",
	accentContainer: "#EDEAFF",
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
	background: "#000000",
	sheet: "#111113",
	surface: "#1C1C1E",
	surfaceRaised: "#2C2C2E",
	text: "#FFFFFF",
	textSecondary: "#A1A1AA",
	primary: "#E4E4E7",
	onPrimary: "#18181B",
	outline: "rgba(120, 120, 128, 0.26)",
	shadow: "rgba(0, 0, 0, 0.5)",
	switchOn: "#1FA968",
	switchOff: "#48484D",
	switchThumb: "#FFFFFF",
	success: "#4ADE94",
	successContainer: "#0F2A1E",
	info: "#6CB2FF",
	infoContainer: "#10233D",
	warning: "#FFC14D",
	warningContainer: "#33250A",
	error: "#FF837A",
	errorContainer: "#3A1512",
	accent: "#B3A6FF",
	accentContainer: "#241E4A",
};

/** A colour that has a matching container colour. LOOK.md gives each one's meaning. */
export type Tone = "success" | "info" | "warning" | "error" | "accent";

/** From the centre outward. */
export const GLOW_COLORS = ["#FFD27A", "#3DDC97", "#0E9AA7", "#1B3FA0"] as const;

/** Darkens a light control and lightens a dark one. */
export const HOVER_COLOR = "rgba(120, 120, 128, 0.13)";

export const LOGO_CURSOR_COLOR = "#2FCB82";
