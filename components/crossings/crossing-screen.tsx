import { format } from "date-fns/format";
import { type ReactNode, useState } from "react";
import { RemovedContentRow } from "@/components/inbound/removed-content-row";
import { formatCount } from "@/components/ui/format";
import { ListGroup } from "@/components/ui/list-group";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { FallbackState } from "@/components/ui/states";
import { ValueRow } from "@/components/ui/value-row";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useRecord } from "@/hooks/use-records";
import { getCrossingStatus } from "@/src/actions/crossings";
import type { Crossing } from "@/src/stores/schemas/crossing";
import type { ContentTypes } from "@/src/stores/tables";
import { CHANNEL_LABELS, isScreened, RESULT_BADGES, STATUSES } from "./crossing-labels";
import { PayloadList } from "./payload-list";
import { PayloadMatches } from "./payload-matches";
import { SearchableHeader } from "./searchable-header";

const BINARY_NOTE =
	"Parts of this reply are not text and appear as \ufffd. The exact bytes are stored.";

export function CrossingScreen({ crossingId }: { crossingId: string }): ReactNode {
	const { store } = useVault();
	const { record: crossing, failure: recordFailure } = useRecord("crossings", crossingId);
	const content = useAsyncValue(crossingId, () => store.loadContent("crossings", crossingId));
	const [query, setQuery] = useState("");
	const failure = recordFailure ?? content.failure;

	function renderContent(): ReactNode {
		if (!crossing || !content.value)
			return <FallbackState errorTitle="This entry cannot be opened" failure={failure} />;
		if (query) return <PayloadMatches payload={content.value.payload} query={query} />;
		return (
			<PayloadList
				label={STATUSES[getCrossingStatus(crossing)].payloadLabel}
				payload={content.value.payload}
				header={<CrossingSummary crossing={crossing} content={content.value} />}
			/>
		);
	}

	return (
		<Screen>
			<SearchableHeader
				title={crossing ? STATUSES[getCrossingStatus(crossing)].label : "Data flow"}
				searchLabel="Find in this text"
				canSearch={Boolean(content.value?.payload)}
				onQueryChange={setQuery}
			/>
			{renderContent()}
		</Screen>
	);
}

function CrossingSummary({
	crossing,
	content,
}: {
	crossing: Crossing;
	content: ContentTypes["crossings"];
}): ReactNode {
	return (
		<Section footnote={content.bytesBase64 === undefined ? undefined : BINARY_NOTE}>
			<ListGroup>
				<ValueRow
					label={STATUSES[getCrossingStatus(crossing)].destinationLabel}
					value={crossing.destination}
				/>
				<ValueRow label="Channel" value={CHANNEL_LABELS[crossing.channel]} />
				{isScreened(crossing) && (
					<ValueRow label="Result" value={RESULT_BADGES[crossing.screenResult].label} />
				)}
				<ValueRow label="Time" value={format(crossing.at, "d MMM yyyy, HH:mm:ss")} />
				<ValueRow label="Length" value={formatCount(content.payload.length, "character")} />
				{crossing.direction === "in" && !content.bytesBase64 && (
					<RemovedContentRow text={content.payload} />
				)}
			</ListGroup>
		</Section>
	);
}
