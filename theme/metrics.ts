export const GUTTER = 16;
export const CONTROL_HEIGHT = 48;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 680;

/** Style properties that centre a view and limit its width in a wide window. */
export const CONTENT_COLUMN = {
	width: "100%",
	maxWidth: MAX_CONTENT_WIDTH,
	alignSelf: "center",
} as const;

export const RADII = { tile: 14, card: 26, sheet: 32, pill: 999 };

/** From this window width, the app has a sidebar, a side panel and dialogs. */
export const MIN_WIDE_LAYOUT_WIDTH = 840;
export const SIDEBAR_WIDTH = 240;
export const PANEL_WIDTH = 390;
export const MIN_EDITOR_WIDTH = 450;
export const DIALOG_WIDTH = 540;
