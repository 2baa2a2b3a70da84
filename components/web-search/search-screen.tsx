import type { ReactNode } from "react";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { FallbackState } from "@/components/ui/states";
import { useRecord, useRecords } from "@/hooks/use-records";
import { useScreenClosing } from "@/hooks/use-screen-closing";
import { ROOT_ID } from "@/src/stores/tables";
import { SearchResults } from "./search-results";
import { SearchReview } from "./search-review";

/** Shows one search. A search that fails or is stopped by the gateway returns to its review. */
export function SearchScreen({ requestId }: { requestId: string }): ReactNode {
	const { record: request, failure } = useRecord("searchRequests", requestId);
	const project = useRecords("projects", ROOT_ID).records.find(
		({ id }) => id === request?.projectId,
	);
	const { isClosing, closeScreen } = useScreenClosing();

	// Closing deletes the request, which must not show as an error during the closing animation.
	if (isClosing) return <Screen />;
	if (!request || !project) {
		return (
			<Screen>
				<ScreenHeader title="Web search" />
				<FallbackState errorTitle="This search cannot be opened" failure={failure} />
			</Screen>
		);
	}
	if (request.state === "queued" || request.state === "done")
		return <SearchResults request={request} onClose={closeScreen} />;
	return <SearchReview project={project} request={request} onClose={closeScreen} />;
}
