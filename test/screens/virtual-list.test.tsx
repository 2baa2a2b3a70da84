import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { StyleSheet, Text } from "react-native";
import { VirtualList } from "@/components/ui/scrolling";
import { ServicesContext } from "@/contexts/services-context";
import { SessionProvider } from "@/contexts/session-context";
import { createTestDevice, createTestServices } from "../support/test-device";

const ITEM_COUNT = 200;
const GAP = 10;
/** The distance between the tops of two items. */
const ITEM_STRIDE = 100;

afterEach(() => jest.useRealTimers());

function fireLayout(element, y, height) {
	fireEvent(element, "layout", { nativeEvent: { layout: { x: 0, y, width: 390, height } } });
}

/** Reports the layout that a phone would, and lets the list render its next batch. */
function layOutList(listHeight) {
	const list = screen.getByTestId("list");
	const { gap = 0 } = StyleSheet.flatten(list.props.contentContainerStyle);
	const items = screen.getAllByText("Item");
	fireLayout(list, 0, listHeight);
	fireEvent(list, "contentSizeChange", 390, items.length * ITEM_STRIDE);
	for (const [index, item] of items.entries())
		fireLayout(item, index * ITEM_STRIDE, ITEM_STRIDE - gap);
	act(() => jest.runOnlyPendingTimers());
}

test("a list that ends between two items renders no more than its first batch", () => {
	jest.useFakeTimers();
	render(
		<ServicesContext value={createTestServices(createTestDevice())}>
			<SessionProvider>
				<VirtualList
					testID="list"
					data={Array.from({ length: ITEM_COUNT }, (_, id) => ({ id }))}
					renderItem={() => <Text>Item</Text>}
					initialNumToRender={10}
					windowSize={1}
					contentContainerStyle={{ gap: GAP }}
				/>
			</SessionProvider>
		</ServicesContext>,
	);

	for (let pass = 0; pass < 3; pass++) layOutList(5 * ITEM_STRIDE - GAP / 2);

	expect(screen.getAllByText("Item").length).toBe(10);
});
