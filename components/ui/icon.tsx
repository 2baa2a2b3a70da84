import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { ColorName } from "@/theme/colors";
import { useColors } from "@/theme/theme";

interface IconProps {
	icon: LucideIcon;
	size?: number;
	color?: ColorName;
}

export function Icon({ icon: Glyph, size = 20, color = "text" }: IconProps): ReactNode {
	const colors = useColors();
	return (
		<View aria-hidden>
			<Glyph size={size} color={colors[color]} strokeWidth={size < 16 ? 2.25 : 1.9} />
		</View>
	);
}
