import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import type { ColorName } from "@/theme/colors";
import { useColors } from "@/theme/theme";

export function Spinner({
	size = 18,
	color = "textSecondary",
}: {
	size?: number;
	color?: ColorName;
}): ReactNode {
	return (
		<ActivityIndicator
			accessible
			role="progressbar"
			size={size}
			color={useColors()[color]}
			aria-label="Loading"
		/>
	);
}
