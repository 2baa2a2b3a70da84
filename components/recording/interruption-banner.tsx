import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import { formatCount } from "@/components/ui/format";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useSheet } from "@/hooks/use-sheet";
import { formatDuration } from "@/src/documents/timestamps";
import { MAX_RECORDING_HOURS } from "@/src/speech/recording/recording";
import type { Interruption } from "@/src/stores/schemas/source";

const LEAD_IN_MS = 5_000;

const CAUSES: Record<Interruption["cause"], { label: string; explanation: string }> = {
	pause: { label: "Paused", explanation: "You paused the recording." },
	microphone: {
		label: "Interrupted",
		explanation: "The microphone was taken, or Carrel left the screen.",
	},
	lock: { label: "Stopped", explanation: "You locked the vault." },
	limit: { label: "Stopped", explanation: `A recording can last ${MAX_RECORDING_HOURS} hours.` },
	failure: { label: "Cut short", explanation: "Carrel was closed, or could not save any more." },
};

/** For example "Cut short at 12:40" or "3 interruptions". */
export function describeInterruptions(interruptions: Interruption[]): string {
	const [first] = interruptions;
	return first && interruptions.length === 1
		? `${CAUSES[first.cause].label} at ${formatDuration(first.offsetMs)}`
		: formatCount(interruptions.length, "interruption");
}

interface InterruptionBannerProps {
	interruptions: Interruption[];
	onSeek(positionMs: number): void;
}

/** It renders nothing without interruptions. */
export function InterruptionBanner({ interruptions, onSeek }: InterruptionBannerProps): ReactNode {
	const { isOpen, openSheet, closeSheet } = useSheet();
	if (interruptions.length === 0) return null;
	return (
		<>
			<Banner
				tone="warning"
				icon={TriangleAlert}
				message={describeInterruptions(interruptions)}
				action={{ label: "Details", onPress: openSheet }}
			/>
			<Sheet title="Interruptions" isOpen={isOpen} onClose={closeSheet}>
				<ListGroup>
					{interruptions.map((interruption) => (
						<ListRow
							key={interruption.offsetMs}
							title={describeInterruptions([interruption])}
							description={CAUSES[interruption.cause].explanation}
							onPress={() => {
								onSeek(interruption.offsetMs - LEAD_IN_MS);
								closeSheet();
							}}
						/>
					))}
				</ListGroup>
			</Sheet>
		</>
	);
}
