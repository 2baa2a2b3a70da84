/** Apart from the protocol, so that the editor page can import it without zod. */
export const FORMAT_NAMES = [
	"heading1",
	"heading2",
	"heading3",
	"bold",
	"italic",
	"underline",
	"strike",
	"superscript",
	"subscript",
	"bulletList",
	"orderedList",
	"blockquote",
	"rightToLeft",
] as const;
export type FormatName = (typeof FORMAT_NAMES)[number];
