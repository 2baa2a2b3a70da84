import { createContext, useContext } from "react";
import type { Tone } from "@/theme/colors";
import { useColors } from "@/theme/theme";

/** True inside a card, where controls need the raised colour to stand out. */
export const IsOnCardContext = createContext(false);

/** Returns the background for a control: its tone's container, or the surface that suits its parent. */
export function useSurfaceColor(tone?: Tone): string {
	const colors = useColors();
	const isOnCard = useContext(IsOnCardContext);
	if (tone) return colors[`${tone}Container`];
	return isOnCard ? colors.surfaceRaised : colors.surface;
}
