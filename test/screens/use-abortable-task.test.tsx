import { renderHookAsync } from "@testing-library/react-native";
import { useAbortableTask } from "@/hooks/use-abortable-task";

test("a task that starts again under its earlier key is reported as running", async () => {
	const task = jest.fn(() => new Promise(() => undefined)).mockResolvedValueOnce("first result");
	const { result, rerenderAsync } = await renderHookAsync((key) => useAbortableTask(key, task), {
		initialProps: "online",
	});

	await rerenderAsync(undefined);
	await rerenderAsync("online");

	expect(result.current).toMatchObject({ value: "first result", isRunning: true });
});
