import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { StatusText } from "@/components/ui/announced-text";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Section } from "@/components/ui/section";
import { Sheet, type SheetControlProps } from "@/components/ui/sheet";
import { DEFAULT_TEXT_SIZE, MAX_TEXT_SIZE, MIN_TEXT_SIZE, useTextSize } from "./text-size-context";

export function TextSizeSheet({ isOpen, onClose }: SheetControlProps): ReactNode {
	const { textSize, changeTextSize } = useTextSize();
	return (
		<Sheet title="Text size" isOpen={isOpen} onClose={onClose}>
			<Section footnote="Applies to every document on this device. Exports keep their own size.">
				<Card style={styles.stepper}>
					<IconButton
						icon={Minus}
						label="Smaller text"
						variant="secondary"
						isDisabled={textSize <= MIN_TEXT_SIZE}
						onPress={() => changeTextSize(textSize - 1)}
					/>
					<StatusText variant="headline" isCentered style={styles.value}>
						{textSize} pt{textSize === DEFAULT_TEXT_SIZE && " · Standard"}
					</StatusText>
					<IconButton
						icon={Plus}
						label="Larger text"
						variant="secondary"
						isDisabled={textSize >= MAX_TEXT_SIZE}
						onPress={() => changeTextSize(textSize + 1)}
					/>
				</Card>
			</Section>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	stepper: { flexDirection: "row", alignItems: "center" },
	value: { flex: 1 },
});
