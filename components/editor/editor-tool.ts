import { type Href, router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import type { DocumentController } from "@/src/editor/document-controller";
import type { FormatName } from "@/src/editor/format-names";
import type { EditName, EditorCommand, ToolbarState } from "@/src/editor/protocol";

export type SheetName =
	| "ai"
	| "citation"
	| "dictation"
	| "documents"
	| "export"
	| "footnote"
	| "menu"
	| "outline"
	| "snapshot"
	| "textSize";

/** The bar below the page. "main" follows the keyboard and the selection. */
export type BarName = "main" | "format" | "table" | "find" | "textToSpeech";

export interface EditorContext {
	readonly controller: DocumentController;
	/** Closes the keyboard and the player first. The page goes on showing its selection. */
	openSheet(name: SheetName): void;
	showBar(name: BarName): void;
}

export interface SelectionActions {
	searchSelection(): void;
	clipSelection(): void;
}

/** One item of the bottom bar or of the header's menu. */
export interface EditorTool<Context = EditorContext> {
	readonly label: string;
	readonly icon: LucideIcon;
	/** Shows the label beside the icon in the bar. */
	readonly pill?: "primary" | "plain";
	/** Marks a tool that is also offered elsewhere, so that a narrow bar can omit it. */
	readonly isShortcut?: boolean;
	isVisible?(state: ToolbarState): boolean;
	isEnabled?(state: ToolbarState): boolean;
	isChecked?(state: ToolbarState): boolean;
	onPress(context: Context): void;
}

export type ToolbarTool = EditorTool<EditorContext & SelectionActions>;

export function createCommandTool(
	label: string,
	icon: LucideIcon,
	command: EditorCommand,
): EditorTool {
	return { label, icon, onPress: ({ controller }) => controller.sendCommand(command) };
}

export function createEditTool(label: string, icon: LucideIcon, name: EditName): EditorTool {
	return createCommandTool(label, icon, { type: "runEdit", name });
}

export function createFormatTool(label: string, icon: LucideIcon, format: FormatName): EditorTool {
	return {
		...createCommandTool(label, icon, { type: "toggleFormat", format }),
		isChecked: ({ activeFormats }) => activeFormats.includes(format),
	};
}

export function createSheetTool(label: string, icon: LucideIcon, name: SheetName): EditorTool {
	return { label, icon, onPress: ({ openSheet }) => openSheet(name) };
}

export function createBarTool(label: string, icon: LucideIcon, name: BarName): EditorTool {
	return { label, icon, onPress: ({ showBar }) => showBar(name) };
}

export function createRouteTool(
	label: string,
	icon: LucideIcon,
	getHref: (controller: DocumentController) => Href,
): EditorTool {
	return { label, icon, onPress: ({ controller }) => router.navigate(getHref(controller)) };
}
