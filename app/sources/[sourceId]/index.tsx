import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";
import { SourceScreen } from "@/components/source-detail/source-screen";

const indexSchema = z.coerce.number().int().nonnegative();
const matchSchema = z.object({
	segmentIndex: indexSchema,
	offset: indexSchema,
	length: indexSchema,
});

export default function SourceRoute(): ReactNode {
	const { sourceId, documentId, ...params } = useLocalSearchParams<{
		sourceId: string;
		documentId?: string;
	}>();
	return (
		<SourceScreen
			key={sourceId}
			sourceId={sourceId}
			documentId={documentId}
			match={matchSchema.safeParse(params).data}
		/>
	);
}
