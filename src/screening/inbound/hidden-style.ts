/** Lower-case CSS values by property name. */
export type Style = Readonly<Record<string, string>>;

const OFF_SCREEN_PIXELS = 999;
const MIN_LEGIBLE_PIXELS = 3;
const MIN_LEGIBLE_OPACITY = 0.05;
const OFFSET_PROPERTIES = ["left", "right", "top", "bottom"];
const INDENT_PROPERTIES = ["text-indent", "margin-left", "margin-top"];
const PIXELS_PER_UNIT: Readonly<Record<string, number>> = {
	px: 1,
	pt: 4 / 3,
	em: 16,
	rem: 16,
	vw: 10,
	vh: 10,
};

/** Returns NaN, which fails every comparison, for a missing value or one that needs a layout. */
function parsePixels(value = ""): number {
	const amount = Number.parseFloat(value);
	if (amount === 0) return 0;
	return amount * (PIXELS_PER_UNIT[value.replace(/^[-+\d.]+/, "")] ?? Number.NaN);
}

function isOffScreen(style: Style): boolean {
	return (
		OFFSET_PROPERTIES.some((name) => Math.abs(parsePixels(style[name])) >= OFF_SCREEN_PIXELS) ||
		INDENT_PROPERTIES.some((name) => parsePixels(style[name]) <= -OFF_SCREEN_PIXELS) ||
		/translate[xy]?\(-\d{4}/.test(style.transform ?? "")
	);
}

function hasNoArea(style: Style): boolean {
	const isClipped = /hidden|clip/.test(style.overflow ?? style["overflow-y"] ?? "");
	const sizes = [style.width, style.height, style["max-width"], style["max-height"]];
	return (
		(isClipped && sizes.some((size) => parsePixels(size) <= 1)) ||
		/^rect\((?:[01](?:px)?[, ]*){4}\)/.test(style.clip ?? "") ||
		/^inset\((?:50|100)%\)/.test(style["clip-path"] ?? "") ||
		/scale[xy]?\(0[,)]/.test(style.transform ?? "")
	);
}

/** Whether `style` hides an element and all its descendants, whatever their own styles. */
export function isBoxHidden(style: Style): boolean {
	return (
		style.display === "none" ||
		Number.parseFloat(style.opacity ?? "1") < MIN_LEGIBLE_OPACITY ||
		isOffScreen(style) ||
		hasNoArea(style)
	);
}

function normalizeColor(color: string): string {
	return color
		.replace(/\s/g, "")
		.replace(/^(?:white|rgb\(255,255,255\))$/, "#fff")
		.replace(/^(?:black|rgb\(0,0,0\))$/, "#000")
		.replace(/^#(.)(.)(.)$/, "#$1$1$2$2$3$3");
}

export function isTransparent(color: string): boolean {
	return /^(?:transparent|rgba\(.*,\s?0\))$/.test(color);
}

/** Whether `style` hides text through inherited properties, which a descendant can override. */
export function isTextHidden(style: Style): boolean {
	if (style.visibility === "hidden" || style.visibility === "collapse") return true;
	if (parsePixels(style["font-size"]) < MIN_LEGIBLE_PIXELS) return true;
	if (!style.color || style["background-clip"] === "text") return false;
	const background = style["background-color"] ?? style.background ?? "";
	return isTransparent(style.color) || normalizeColor(style.color) === normalizeColor(background);
}
