import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import TextCursorInput from "lucide-react-native/icons/text-cursor-input";
import type { ReactNode } from "react";
import { useSourceActions } from "@/components/sources/use-source-actions";
import { IconButton } from "@/components/ui/icon-button";
import { type MenuItem, MenuSheet } from "@/components/ui/menu-sheet";
import { useSheet } from "@/hooks/use-sheet";
import type { Source } from "@/src/stores/schemas/source";
import { DetailsSheet } from "./details-sheet";

export function SourceMenu({ source }: { source: Source }): ReactNode {
	const menu = useSheet();
	const detailsSheet = useSheet();
	const { menuItems, sheets } = useSourceActions(source, router.back);
	const items: MenuItem[] = [
		{ label: "Edit details", icon: TextCursorInput, onPress: detailsSheet.openSheet },
		...menuItems,
	];
	return (
		<>
			<IconButton icon={Ellipsis} label="More" onPress={menu.openSheet} />
			<MenuSheet
				isOpen={menu.isOpen}
				onClose={menu.closeSheet}
				title={source.title}
				items={items}
			/>
			<DetailsSheet
				source={source}
				isOpen={detailsSheet.isOpen}
				onClose={detailsSheet.closeSheet}
			/>
			{sheets}
		</>
	);
}
