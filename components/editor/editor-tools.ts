import ALargeSmall from "lucide-react-native/icons/a-large-small";
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import Asterisk from "lucide-react-native/icons/asterisk";
import BetweenHorizontalStart from "lucide-react-native/icons/between-horizontal-start";
import BetweenVerticalStart from "lucide-react-native/icons/between-vertical-start";
import Bold from "lucide-react-native/icons/bold";
import Bookmark from "lucide-react-native/icons/bookmark";
import CaseSensitive from "lucide-react-native/icons/case-sensitive";
import Columns3 from "lucide-react-native/icons/columns-3";
import GitBranch from "lucide-react-native/icons/git-branch";
import Globe from "lucide-react-native/icons/globe";
import Heading1 from "lucide-react-native/icons/heading-1";
import Heading2 from "lucide-react-native/icons/heading-2";
import Heading3 from "lucide-react-native/icons/heading-3";
import Italic from "lucide-react-native/icons/italic";
import KeyboardOff from "lucide-react-native/icons/keyboard-off";
import Library from "lucide-react-native/icons/library";
import List from "lucide-react-native/icons/list";
import ListChecks from "lucide-react-native/icons/list-checks";
import ListIndentDecrease from "lucide-react-native/icons/list-indent-decrease";
import ListIndentIncrease from "lucide-react-native/icons/list-indent-increase";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Mic from "lucide-react-native/icons/mic";
import Minus from "lucide-react-native/icons/minus";
import PilcrowLeft from "lucide-react-native/icons/pilcrow-left";
import Redo2 from "lucide-react-native/icons/redo-2";
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock";
import Rows3 from "lucide-react-native/icons/rows-3";
import Scissors from "lucide-react-native/icons/scissors";
import SearchCheck from "lucide-react-native/icons/search-check";
import Settings2 from "lucide-react-native/icons/settings-2";
import Share from "lucide-react-native/icons/share";
import Sparkles from "lucide-react-native/icons/sparkles";
import Strikethrough from "lucide-react-native/icons/strikethrough";
import Subscript from "lucide-react-native/icons/subscript";
import Superscript from "lucide-react-native/icons/superscript";
import Table from "lucide-react-native/icons/table";
import TableOfContents from "lucide-react-native/icons/table-of-contents";
import TextQuote from "lucide-react-native/icons/text-quote";
import TextSearch from "lucide-react-native/icons/text-search";
import Trash from "lucide-react-native/icons/trash";
import Underline from "lucide-react-native/icons/underline";
import Undo2 from "lucide-react-native/icons/undo-2";
import Volume2 from "lucide-react-native/icons/volume-2";
import type { ToolbarState } from "@/src/editor/protocol";
import {
	createBarTool,
	createCommandTool,
	createEditTool,
	createFormatTool,
	createRouteTool,
	createSheetTool,
	type EditorTool,
	type ToolbarTool,
} from "./editor-tool";

const AI: EditorTool = { ...createSheetTool("AI", Sparkles, "ai"), pill: "primary" };
const DICTATE = createSheetTool("Dictate", Mic, "dictation");
const FORMATTING = createBarTool("Formatting", CaseSensitive, "format");
const FOOTNOTE = createSheetTool("Footnote", Asterisk, "footnote");
const TEXT_TO_SPEECH = createBarTool("Read aloud", Volume2, "textToSpeech");
const HIDE_KEYBOARD = createCommandTool("Hide keyboard", KeyboardOff, { type: "blur" });
const EDIT_TABLE: EditorTool = {
	...createBarTool("Edit table", Table, "table"),
	isVisible: (state) => state.isInTable,
};

export const MENU_TOOLS: EditorTool[] = [
	createBarTool("Find and replace", TextSearch, "find"),
	createSheetTool("Outline", TableOfContents, "outline"),
	TEXT_TO_SPEECH,
	createRouteTool("Sources", Library, ({ projectId }) => `/projects/${projectId}/sources`),
	createRouteTool(
		"Ask this project",
		MessageCircle,
		({ projectId }) => `/projects/${projectId}/conversation`,
	),
	createRouteTool(
		"Check against my sources",
		SearchCheck,
		({ documentId }) => `/documents/${documentId}/checks`,
	),
	createSheetTool("Text size", ALargeSmall, "textSize"),
	createRouteTool("Data flow", ArrowDownUp, ({ projectId }) => `/projects/${projectId}/crossings`),
	createSheetTool("Export", Share, "export"),
	createRouteTool(
		"Project settings",
		Settings2,
		({ projectId }) => `/projects/${projectId}/settings`,
	),
];

/** The main bar while the keyboard is closed. */
export const READING_TOOLS: EditorTool[] = [
	AI,
	DICTATE,
	createSheetTool("Snapshot", Bookmark, "snapshot"),
	createRouteTool(
		"History",
		RotateCcwClock,
		({ documentId }) => `/documents/${documentId}/history`,
	),
	createRouteTool("Branches", GitBranch, ({ documentId }) => `/documents/${documentId}/branches`),
	createRouteTool("Extract", ListChecks, ({ documentId }) => `/documents/${documentId}/extraction`),
	TEXT_TO_SPEECH,
];

export const TYPING_TOOLS: EditorTool[] = [
	AI,
	DICTATE,
	{ ...createEditTool("Undo", Undo2, "undo"), isEnabled: (state) => state.canUndo },
	{ ...createEditTool("Redo", Redo2, "redo"), isEnabled: (state) => state.canRedo },
	{ ...FOOTNOTE, isShortcut: true, isVisible: (state) => !state.isInTable },
	{ ...EDIT_TABLE, isShortcut: true },
	FORMATTING,
	HIDE_KEYBOARD,
];

export const SELECTION_TOOLS: ToolbarTool[] = [
	AI,
	{
		label: "Search",
		icon: Globe,
		pill: "plain",
		onPress: ({ searchSelection }) => searchSelection(),
	},
	{ label: "Clip", icon: Scissors, pill: "plain", onPress: ({ clipSelection }) => clipSelection() },
	FORMATTING,
	HIDE_KEYBOARD,
];

export const FORMAT_TOOLS: EditorTool[] = [
	createFormatTool("Bold", Bold, "bold"),
	createFormatTool("Italic", Italic, "italic"),
	createFormatTool("Underline", Underline, "underline"),
	createFormatTool("Heading 1", Heading1, "heading1"),
	createFormatTool("Heading 2", Heading2, "heading2"),
	createFormatTool("Heading 3", Heading3, "heading3"),
	createFormatTool("Bulleted list", List, "bulletList"),
	createFormatTool("Numbered list", ListOrdered, "orderedList"),
	{
		...createCommandTool("Increase indent", ListIndentIncrease, { type: "indentListItem" }),
		isVisible: isInList,
	},
	{
		...createCommandTool("Decrease indent", ListIndentDecrease, { type: "outdentListItem" }),
		isVisible: isInList,
	},
	createFormatTool("Quote", TextQuote, "blockquote"),
	FOOTNOTE,
	{
		...createEditTool("Insert table", Table, "insertTable"),
		isVisible: (state) => !state.isInTable && !state.hasSelection,
	},
	EDIT_TABLE,
	createFormatTool("Strikethrough", Strikethrough, "strike"),
	createFormatTool("Superscript", Superscript, "superscript"),
	createFormatTool("Subscript", Subscript, "subscript"),
	{
		...createEditTool("Divider", Minus, "setHorizontalRule"),
		isVisible: (state) => !state.hasSelection,
	},
	createFormatTool("Right to left", PilcrowLeft, "rightToLeft"),
];

export const TABLE_TOOLS: EditorTool[] = [
	createEditTool("Add row", BetweenHorizontalStart, "addRowAfter"),
	createEditTool("Add column", BetweenVerticalStart, "addColumnAfter"),
	createEditTool("Delete row", Rows3, "deleteRow"),
	createEditTool("Delete column", Columns3, "deleteColumn"),
	createEditTool("Delete table", Trash, "deleteTable"),
].map((tool) => ({ ...tool, pill: "plain" }));

function isInList({ activeFormats }: ToolbarState): boolean {
	return activeFormats.includes("bulletList") || activeFormats.includes("orderedList");
}
