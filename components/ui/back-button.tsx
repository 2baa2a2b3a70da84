import { router, useRoute } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useContext } from "react";
import { LayoutContext } from "@/contexts/layout-context";
import { IconButton } from "./icon-button";

export function BackButton(): ReactNode {
	const isPanelRoot = useRoute().key === useContext(LayoutContext)?.panelRootKey;
	return (
		<IconButton
			icon={isPanelRoot ? X : ChevronLeft}
			label={isPanelRoot ? "Close panel" : "Back"}
			color="textSecondary"
			onPress={router.back}
		/>
	);
}
