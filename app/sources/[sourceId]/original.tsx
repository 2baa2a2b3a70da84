import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";
import { OriginalScreen } from "@/components/source-detail/original-screen";

const pageIndexSchema = z.coerce.number().int().nonnegative().catch(0);

export default function OriginalRoute(): ReactNode {
	const { sourceId, pageIndex } = useLocalSearchParams<{ sourceId: string; pageIndex?: string }>();
	return <OriginalScreen sourceId={sourceId} pageIndex={pageIndexSchema.parse(pageIndex)} />;
}
