import { type Href, router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import BookUser from "lucide-react-native/icons/book-user";
import FolderClosed from "lucide-react-native/icons/folder-closed";
import Library from "lucide-react-native/icons/library";
import Settings from "lucide-react-native/icons/settings";

export const TABS: { routeName: string; href: Href; label: string; icon: LucideIcon }[] = [
	{ routeName: "index", href: "/", label: "Projects", icon: FolderClosed },
	{ routeName: "research", href: "/research", label: "Research", icon: Library },
	{ routeName: "knowledge", href: "/knowledge", label: "Knowledge", icon: BookUser },
	{ routeName: "settings", href: "/settings", label: "Settings", icon: Settings },
];

/** Selects a tab and pops every route above the tabs. */
export function openTab(href: Href): void {
	if (router.canDismiss()) router.dismissTo(href);
	else router.navigate(href);
}
