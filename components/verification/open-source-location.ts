import { router } from "expo-router";
import type { SourceLocation } from "@/src/ai/verification/check";

export function openSourceLocation({ sourceId, match }: SourceLocation): void {
	router.push({ pathname: "/sources/[sourceId]", params: { sourceId, ...match } });
}
