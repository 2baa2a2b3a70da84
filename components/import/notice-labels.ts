import type { LucideIcon } from "lucide-react-native";
import Braces from "lucide-react-native/icons/braces";
import Code from "lucide-react-native/icons/code";
import EyeOff from "lucide-react-native/icons/eye-off";
import FileDiff from "lucide-react-native/icons/file-diff";
import Image from "lucide-react-native/icons/image";
import Languages from "lucide-react-native/icons/languages";
import LayoutTemplate from "lucide-react-native/icons/layout-template";
import Link from "lucide-react-native/icons/link";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import MessageSquare from "lucide-react-native/icons/message-square";
import PanelTop from "lucide-react-native/icons/panel-top";
import Paperclip from "lucide-react-native/icons/paperclip";
import Sigma from "lucide-react-native/icons/sigma";
import SquareDashed from "lucide-react-native/icons/square-dashed";
import Superscript from "lucide-react-native/icons/superscript";
import type { NoticeKind } from "@/src/documents/formats/import-notices";

interface NoticeLabel {
	readonly icon: LucideIcon;
	/** A title, or the singular and any irregular plural of what is counted. */
	readonly name: string | [singular: string, plural?: string];
	readonly description?: string;
}

export const NOTICE_LABELS: Record<NoticeKind, NoticeLabel> = {
	image: { icon: Image, name: ["picture or drawing", "pictures or drawings"] },
	comment: { icon: MessageSquare, name: ["comment"] },
	headerOrFooter: { icon: PanelTop, name: ["header or footer", "headers and footers"] },
	equation: { icon: Sigma, name: ["equation"], description: "Marked [equation] in the text." },
	embeddedFile: { icon: Paperclip, name: ["embedded file"] },
	hiddenText: { icon: EyeOff, name: ["piece of hidden text", "pieces of hidden text"] },
	emptyField: {
		icon: Braces,
		name: ["field without text", "fields without text"],
		description: "Such as an entry for an index or a table of authorities.",
	},
	linkUrl: {
		icon: Link,
		name: ["link address", "link addresses"],
		description: "The linked words are kept.",
	},
	missingNote: {
		icon: Superscript,
		name: ["footnote mark"],
		description: "The note itself is missing from the file.",
	},
	pageLayout: {
		icon: LayoutTemplate,
		name: "Page layout",
		description: "Margins, alignment, page breaks, fonts and colours.",
	},
	guessedEncoding: {
		icon: Languages,
		name: "Older text encoding",
		description:
			"Check accented letters and quotation marks. If they look wrong, save the file as UTF-8 and import it again.",
	},
	trackedChange: {
		icon: FileDiff,
		name: ["tracked change"],
		description: "Accepted: inserted words are in, deleted words are out.",
	},
	fixedNumber: {
		icon: ListOrdered,
		name: ["automatic number"],
		description: "Numbers such as 1.1 or (a) are now text and will not renumber.",
	},
	numberFormat: {
		icon: ListOrdered,
		name: ["number in another script", "numbers in another script"],
		description: "Shown as 1, 2, 3.",
	},
	endnote: {
		icon: Superscript,
		name: ["endnote"],
		description: "Now numbered with the footnotes.",
	},
	unreferencedNote: {
		icon: Superscript,
		name: ["footnote without a mark", "footnotes without a mark"],
		description: "Added at the end of the text.",
	},
	field: {
		icon: Braces,
		name: ["field"],
		description: "Dates, contents and cross-references are now text and will not update.",
	},
	textBox: {
		icon: SquareDashed,
		name: ["text box", "text boxes"],
		description: "Now part of the main text.",
	},
	code: {
		icon: Code,
		name: ["piece of code", "pieces of code"],
		description: "Now ordinary text.",
	},
	html: { icon: Code, name: ["HTML tag"], description: "Only the words inside are kept." },
	frontMatter: { icon: PanelTop, name: "Front matter", description: "Now the first paragraph." },
};
