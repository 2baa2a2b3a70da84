import type { Unsubscribe } from "./observable";

interface KeyBinding {
	/** A lower-case character, or "escape". */
	readonly key: string;
	/** Command on Apple devices, Control elsewhere. */
	readonly hasModifier: boolean;
	readonly hasShift: boolean;
}

/** A binding takes precedence over the editor page's own, so none may repeat one of Tiptap's. */
const KEY_BINDINGS = {
	openProjects: { key: "1", hasModifier: true, hasShift: false },
	openResearch: { key: "2", hasModifier: true, hasShift: false },
	openKnowledge: { key: "3", hasModifier: true, hasShift: false },
	openSettings: { key: "4", hasModifier: true, hasShift: false },
	createDocument: { key: "n", hasModifier: true, hasShift: false },
	openConversation: { key: "k", hasModifier: true, hasShift: false },
	findText: { key: "f", hasModifier: true, hasShift: false },
	openAiActions: { key: "j", hasModifier: true, hasShift: false },
	openBranches: { key: "j", hasModifier: true, hasShift: true },
	openHistory: { key: "h", hasModifier: true, hasShift: true },
	createSnapshot: { key: "s", hasModifier: true, hasShift: false },
	toggleSidebar: { key: "\\", hasModifier: true, hasShift: false },
	lockVault: { key: "l", hasModifier: true, hasShift: false },
	closeOverlay: { key: "escape", hasModifier: false, hasShift: false },
} satisfies Record<string, KeyBinding>;

export type ShortcutName = keyof typeof KEY_BINDINGS;

export const SHORTCUTS: (KeyBinding & { readonly name: ShortcutName })[] = Object.entries(
	KEY_BINDINGS,
).map(([name, binding]) => ({ ...binding, name: name as ShortcutName }));

export interface KeyboardShortcuts {
	/** Reports each of `SHORTCUTS`, also while a WebView has the focus. */
	subscribe(listener: (name: ShortcutName) => void): Unsubscribe;
}
