import { act, renderHook } from "@testing-library/react-native";
import { useFlowState } from "@/components/backup/use-flow-state";
import { createObservable } from "@/src/services/observable";

const RUNNING_STATE = { status: "running", phase: "verifying", fraction: 0.5 };

test.each([
	["the same percentage", 0, { ...RUNNING_STATE, fraction: 0.502 }],
	["the next percentage", 1, { ...RUNNING_STATE, fraction: 0.51 }],
	["another phase", 1, { ...RUNNING_STATE, phase: "merging" }],
	["another status", 1, { status: "idle" }],
])("for %s, useFlowState renders %i times", (_name, expectedCount, nextState) => {
	const state = createObservable(RUNNING_STATE);
	const useTestState = jest.fn(useFlowState);
	renderHook(useTestState, { initialProps: state });
	useTestState.mockClear();

	act(() => state.setValue(nextState));

	expect(useTestState).toHaveBeenCalledTimes(expectedCount);
});
