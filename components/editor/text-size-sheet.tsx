import type { ReactNode } from "react";
import { Section } from "@/components/ui/section";
import { Sheet, type SheetControlProps } from "@/components/ui/sheet";
import { Stepper } from "@/components/ui/stepper";
import { DEFAULT_TEXT_SIZE, MAX_TEXT_SIZE, MIN_TEXT_SIZE, useTextSize } from "./text-size-context";

export function TextSizeSheet({ isOpen, onClose }: SheetControlProps): ReactNode {
	const { textSize, changeTextSize } = useTextSize();
	return (
		<Sheet title="Text size" isOpen={isOpen} onClose={onClose}>
			<Section footnote="Applies to every document on this device. Exports keep their own size.">
				<Stepper
					value={textSize}
					minValue={MIN_TEXT_SIZE}
					maxValue={MAX_TEXT_SIZE}
					valueLabel={`${textSize} pt${textSize === DEFAULT_TEXT_SIZE ? " · Standard" : ""}`}
					decrementLabel="Smaller text"
					incrementLabel="Larger text"
					onChange={changeTextSize}
				/>
			</Section>
		</Sheet>
	);
}
