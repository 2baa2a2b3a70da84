import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShieldMinus from "lucide-react-native/icons/shield-minus";
import type { ReactNode } from "react";
import { formatNumber } from "@/components/ui/format";
import { ListRow } from "@/components/ui/list-row";
import { Spinner } from "@/components/ui/spinner";
import { useAbortableTask } from "@/hooks/use-abortable-task";
import { useSheet } from "@/hooks/use-sheet";
import type { Removal } from "@/src/screening/inbound/removal";
import { listRemovals } from "@/src/screening/inbound/sanitize-inbound-text";
import { getFailureMessage } from "@/src/services/app-error";
import { RemovedContentSheet } from "./removed-content-sheet";

interface RemovedContentRowProps {
	/** The text as it was received. */
	text: string;
	/** What the reader of the source set apart before it produced `text`. */
	hiddenTexts?: readonly string[];
}

/** A row for a `ListGroup`. It opens the list of what a model does not get to read. */
export function RemovedContentRow({ text, hiddenTexts = [] }: RemovedContentRowProps): ReactNode {
	const screening = useAbortableTask(text, (signal) => listRemovals(text, signal));
	const sheet = useSheet();

	if (screening.failure)
		return (
			<ListRow
				icon={ShieldMinus}
				title="Could not check this text"
				description={getFailureMessage(screening.failure)}
			/>
		);
	if (screening.isRunning || !screening.value)
		return <ListRow icon={ShieldCheck} title="Checking this text…" trailing={<Spinner />} />;

	const removals = [
		...screening.value,
		...hiddenTexts.map((hiddenText): Removal => ({ kind: "hiddenText", text: hiddenText })),
	];
	if (removals.length === 0) {
		return (
			<ListRow
				icon={ShieldCheck}
				title="Nothing was removed"
				description="Carrel found no hidden text or instructions to an AI."
			/>
		);
	}
	return (
		<>
			<ListRow
				icon={ShieldMinus}
				title={`Kept from the co-author\u00a0·\u00a0${formatNumber(removals.length)}`}
				onPress={() => sheet.openSheet()}
			/>
			<RemovedContentSheet isOpen={sheet.isOpen} onClose={sheet.closeSheet} removals={removals} />
		</>
	);
}
