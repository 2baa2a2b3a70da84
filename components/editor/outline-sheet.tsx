import Heading from "lucide-react-native/icons/heading";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useAsyncValue } from "@/hooks/use-async-value";
import { getOutline } from "@/src/editor/outline";
import { CONTROL_HEIGHT } from "@/theme/metrics";
import type { EditorSheetProps } from "./editor-sheet-props";

const INDENT_PER_LEVEL = 16;
const PAGE_SIZE = 200;

export function OutlineSheet(props: EditorSheetProps): ReactNode {
	return (
		<Sheet title="Outline" isOpen={props.isOpen} onClose={props.onClose}>
			<HeadingList {...props} />
		</Sheet>
	);
}

function HeadingList({ controller, onClose }: EditorSheetProps): ReactNode {
	const [limit, setLimit] = useState(PAGE_SIZE);
	const { value: entries } = useAsyncValue(controller.documentId, async () =>
		getOutline((await controller.readState()).body),
	);

	function revealHeading(position: number): void {
		onClose();
		controller.revealRange({ from: position, to: position });
	}

	if (!entries) return null;
	if (entries.length === 0) {
		return (
			<ListGroup>
				<ListRow
					leading={<IconTile icon={Heading} />}
					title="No headings yet"
					description="Start a line with # and a space, or choose a heading under Aa while you type."
				/>
			</ListGroup>
		);
	}
	const topLevel = Math.min(...entries.map(({ level }) => level));
	return (
		<>
			<ListGroup>
				{entries.slice(0, limit).map(({ title, level, position }) => (
					<Touchable
						key={position}
						onPress={() => revealHeading(position)}
						style={[styles.row, { paddingStart: (level - topLevel) * INDENT_PER_LEVEL }]}
					>
						<Text variant={level === topLevel ? "button" : "body"} numberOfLines={2}>
							{title}
						</Text>
					</Touchable>
				))}
			</ListGroup>
			{entries.length > limit && (
				<Button label="Show more" variant="secondary" onPress={() => setLimit(limit + PAGE_SIZE)} />
			)}
		</>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: CONTROL_HEIGHT, justifyContent: "center", paddingVertical: 10 },
});
