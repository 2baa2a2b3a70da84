import { router } from "expo-router";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import Pencil from "lucide-react-native/icons/pencil";
import Sparkles from "lucide-react-native/icons/sparkles";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { BrandHeader } from "@/components/about/brand-header";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ScreenHeader } from "@/components/ui/headers";
import { IconTile } from "@/components/ui/icon-tile";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Section } from "@/components/ui/section";
import { useServices } from "@/contexts/services-context";
import { useAction } from "@/hooks/use-action";
import { useIsPurchased } from "./use-is-purchased";

const FEATURES = [
	{ icon: Pencil, title: "Write and dictate", description: "In as many projects as you like." },
	{
		icon: Sparkles,
		title: "Work with the co-author",
		description: "Branches and answers from your own sources.",
	},
	{
		icon: MonitorSmartphone,
		title: "Phone, tablet and desktop",
		description: "Every device that uses this store account.",
	},
];

export function PurchaseScreen(): ReactNode {
	const { entitlements } = useServices();
	const isPurchased = useIsPurchased();
	const purchase = useAction(() => entitlements.purchase(), "inline");
	return (
		<Screen>
			<ScreenHeader title="Purchase" />
			<ScrollArea>
				<BrandHeader
					title={isPurchased ? "Carrel is yours" : "Buy it once"}
					subtitle="No subscription and no account."
				/>
				<Section footnote="Your writing is always yours to read and export, with or without a purchase.">
					<ListGroup>
						{FEATURES.map(({ icon, ...label }) => (
							<ListRow
								key={label.title}
								{...label}
								leading={<IconTile icon={icon} tone={isPurchased ? "success" : undefined} />}
							/>
						))}
					</ListGroup>
				</Section>
			</ScrollArea>
			{isPurchased ? (
				<ScreenFooter>
					<Button label="Done" onPress={router.back} />
				</ScreenFooter>
			) : (
				<ScreenFooter>
					{purchase.errorMessage !== undefined && (
						<Banner tone="error" isAlert icon={TriangleAlert} message={purchase.errorMessage} />
					)}
					<Button
						label="Continue to the store"
						isPending={purchase.isPending}
						onPress={purchase.runAction}
					/>
				</ScreenFooter>
			)}
		</Screen>
	);
}
