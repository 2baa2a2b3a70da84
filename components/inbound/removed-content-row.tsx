import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShieldMinus from "lucide-react-native/icons/shield-minus";
import type { ReactNode } from "react";
import { formatNumber } from "@/components/ui/format";
import { ListRow } from "@/components/ui/list-row";
import { Spinner } from "@/components/ui/spinner";
import { useSheet } from "@/hooks/use-sheet";
import type { Removal } from "@/src/screening/inbound/removal";
import { RemovedContentSheet } from "./removed-content-sheet";
import { useRemovals } from "./use-removals";

interface RemovedContentRowProps {
	/** The text as it was received. */
	text: string;
	/** What the reader of the source set apart before it produced `text`. */
	hiddenTexts?: readonly string[];
}

/** A row for a `ListGroup`. It opens the list of what a model does not get to read. */
export function RemovedContentRow({ text, hiddenTexts = [] }: RemovedContentRowProps): ReactNode {
	const { removals: textRemovals, errorMessage } = useRemovals(text);
	const sheet = useSheet();

	if (errorMessage)
		return (
			<ListRow icon={ShieldMinus} title="Could not check this text" description={errorMessage} />
		);
	if (!textRemovals)
		return <ListRow icon={ShieldCheck} title="Checking this text…" trailing={<Spinner />} />;

	const removals = [
		...textRemovals,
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
