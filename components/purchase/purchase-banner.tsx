import { router } from "expo-router";
import PencilOff from "lucide-react-native/icons/pencil-off";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import { useIsPurchased } from "./use-is-purchased";

/** Renders nothing once the app is purchased. */
export function PurchaseBanner(): ReactNode {
	if (useIsPurchased()) return null;
	return (
		<Banner
			tone="info"
			icon={PencilOff}
			message="Reading and export only"
			action={{ label: "Buy Carrel", onPress: () => router.push("/purchase") }}
		/>
	);
}
