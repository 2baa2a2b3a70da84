import type { ReactNode } from "react";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { FallbackState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useScreenClosing } from "@/hooks/use-screen-closing";
import { LinkReview } from "./link-review";

export function LinkScreen({ requestId }: { requestId: string }): ReactNode {
	const { store } = useVault();
	// Loaded once, because Send and Cancel delete the request before the screen closes.
	const { value: request, failure } = useAsyncValue(requestId, () =>
		store.loadRecord("linkRequests", requestId),
	);
	const { isClosing, closeScreen } = useScreenClosing();

	if (isClosing) return <Screen />;
	if (request) return <LinkReview request={request} onClose={closeScreen} />;
	return (
		<Screen>
			<ScreenHeader title="Before it leaves" />
			<FallbackState errorTitle="This link cannot be opened" failure={failure} />
		</Screen>
	);
}
