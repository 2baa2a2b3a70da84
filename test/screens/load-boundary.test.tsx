import { fireEvent, render, screen } from "@testing-library/react-native";
import { LoadBoundary } from "@/components/ui/load-boundary";
import { Text } from "@/components/ui/text";

const FAILURE = { code: "storageFailed", params: {} };

function renderBoundary(overrides) {
	const list = { isLoading: false, failure: undefined, reloadRecords: jest.fn(), ...overrides };
	render(
		<LoadBoundary list={list} errorTitle="Not loaded">
			<Text>No clips yet</Text>
		</LoadBoundary>,
	);
	return list;
}

test.each([
	["has loaded", ["No clips yet"], {}],
	["is loading", [], { isLoading: true }],
	["has failed", ["Not loaded"], { failure: FAILURE }],
	["is loading again after a failure", [], { isLoading: true, failure: FAILURE }],
])("a list that %s shows the titles %j", (_description, expectedTitles, overrides) => {
	renderBoundary(overrides);

	const titles = screen.queryAllByText(/^(?:No clips yet|Not loaded)$/);
	expect(titles.map(({ props }) => props.children)).toEqual(expectedTitles);
});

test("Try again reloads a list that has failed", () => {
	const { reloadRecords } = renderBoundary({ failure: FAILURE });

	fireEvent.press(screen.getByText("Try again"));

	expect(reloadRecords).toHaveBeenCalledTimes(1);
});
