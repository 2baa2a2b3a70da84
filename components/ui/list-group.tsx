import { Children, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { Card } from "./card";

/** A card of rows with a hairline between each pair. */
export function ListGroup({ children }: PropsWithChildren): ReactNode {
	return (
		<Card style={styles.card}>
			{Children.map(Children.toArray(children), (row, index) => (
				<>
					{index > 0 && <Divider />}
					{row}
				</>
			))}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { paddingVertical: 0, gap: 0 },
});
