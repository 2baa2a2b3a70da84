import PanelLeft from "lucide-react-native/icons/panel-left";
import type { ReactNode } from "react";
import { IconButton } from "@/components/ui/icon-button";
import { LayoutContext } from "@/contexts/layout-context";
import { useRequiredContext } from "@/contexts/required-context";

export function SidebarButton(): ReactNode {
	const { toggleSidebar } = useRequiredContext(LayoutContext, "LayoutContext");
	return (
		<IconButton
			icon={PanelLeft}
			label="Show or hide the sidebar"
			color="textSecondary"
			onPress={toggleSidebar}
		/>
	);
}
