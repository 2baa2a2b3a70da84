import type { ReactNode } from "react";
import { describeSource } from "@/components/sources/source-labels";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { ErrorState, FallbackState, LoadingState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useRecord, useStoreSnapshot } from "@/hooks/use-records";
import { loadSourceText } from "@/src/actions/sources";
import { CONTENT_FIELD } from "@/src/stores/revision";
import type { Source } from "@/src/stores/schemas/source";
import { MissingText } from "./missing-text";
import { SourceContent, type SourceRouteOptions } from "./source-content";
import { SourceMenu } from "./source-menu";

export function SourceScreen({
	sourceId,
	...options
}: SourceRouteOptions & { sourceId: string }): ReactNode {
	const { record: source, failure } = useRecord("sources", sourceId);
	return (
		<Screen>
			<ScreenHeader
				title={source?.title ?? "Source"}
				subtitle={source && describeSource(source)}
				trailing={source && <SourceMenu source={source} />}
			/>
			{!source && <FallbackState errorTitle="This source cannot be opened" failure={failure} />}
			{source && <SourceTextLoader source={source} {...options} />}
		</Screen>
	);
}

function SourceTextLoader(props: SourceRouteOptions & { source: Source }): ReactNode {
	const { source } = props;
	const vault = useVault();
	const isRead = source.state === "summarising" || source.state === "ready";
	const textWriteTime = useStoreSnapshot(
		"sources",
		(store) => store.getRevision("sources", source.id)?.fieldWrites[CONTENT_FIELD]?.logicalTime,
	);
	const textKey = `${source.id}/${isRead}/${textWriteTime}`;
	const { value, failure, reloadValue } = useAsyncValue(textKey, async () => {
		const sourceText = await loadSourceText(vault, source.id);
		return { sourceText: sourceText?.text.trim() ? sourceText : undefined };
	});
	if (!value && !failure) return <LoadingState />;
	return (
		<SourceContent
			{...props}
			sourceText={value?.sourceText}
			textFallback={
				failure ? (
					<ErrorState
						title="The text could not be loaded"
						failure={failure}
						onRetry={reloadValue}
					/>
				) : (
					<MissingText source={source} />
				)
			}
		/>
	);
}
