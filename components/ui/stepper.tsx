import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { StatusText } from "./announced-text";
import { Card } from "./card";
import { IconButton } from "./icon-button";

interface StepperProps {
	value: number;
	minValue: number;
	maxValue: number;
	valueLabel: string;
	decrementLabel: string;
	incrementLabel: string;
	onChange(value: number): void;
}

/** Changes an integer in steps of one. */
export function Stepper(props: StepperProps): ReactNode {
	const { value, minValue, maxValue, onChange } = props;
	return (
		<Card style={styles.card}>
			<IconButton
				icon={Minus}
				label={props.decrementLabel}
				variant="secondary"
				isDisabled={value <= minValue}
				onPress={() => onChange(value - 1)}
			/>
			<StatusText variant="headline" isCentered style={styles.value}>
				{props.valueLabel}
			</StatusText>
			<IconButton
				icon={Plus}
				label={props.incrementLabel}
				variant="secondary"
				isDisabled={value >= maxValue}
				onPress={() => onChange(value + 1)}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", alignItems: "center" },
	value: { flex: 1 },
});
