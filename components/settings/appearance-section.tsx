import type { LucideIcon } from "lucide-react-native";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import SunMoon from "lucide-react-native/icons/sun-moon";
import type { ReactNode } from "react";
import { ListGroup } from "@/components/ui/list-group";
import { RadioRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { type Appearance, useAppearance } from "@/contexts/appearance-context";

const OPTIONS: { value: Appearance; title: string; icon: LucideIcon }[] = [
	{ value: "system", title: "Match this device", icon: SunMoon },
	{ value: "light", title: "Light", icon: Sun },
	{ value: "dark", title: "Dark", icon: Moon },
];

export function AppearanceSection(): ReactNode {
	const { appearance, changeAppearance } = useAppearance();
	return (
		<Section label="Appearance">
			<ListGroup>
				{OPTIONS.map(({ value, title, icon }) => (
					<RadioRow
						key={value}
						icon={icon}
						title={title}
						isSelected={value === appearance}
						onPress={() => changeAppearance(value)}
					/>
				))}
			</ListGroup>
		</Section>
	);
}
