import { createContext, type PropsWithChildren, type ReactNode } from "react";
import { z } from "zod";
import { useRequiredContext } from "@/contexts/required-context";
import { usePreference } from "@/hooks/use-preference";

export const MIN_TEXT_SIZE = 14;
export const MAX_TEXT_SIZE = 28;
export const DEFAULT_TEXT_SIZE = 18;

const textSizeSchema = z.coerce
	.number()
	.min(MIN_TEXT_SIZE)
	.max(MAX_TEXT_SIZE)
	.catch(DEFAULT_TEXT_SIZE);

interface TextSizeSetting {
	/** The page's font size in points, before the system's font scale. */
	textSize: number;
	changeTextSize(textSize: number): void;
}

const TextSizeContext = createContext<TextSizeSetting | undefined>(undefined);

export function TextSizeProvider({ children }: PropsWithChildren): ReactNode {
	const [textSize, changeTextSize] = usePreference("textSize", textSizeSchema);
	if (!textSize) return null;
	return <TextSizeContext value={{ textSize, changeTextSize }}>{children}</TextSizeContext>;
}

export function useTextSize(): TextSizeSetting {
	return useRequiredContext(TextSizeContext, "TextSizeContext");
}
