import { deviceMemory } from "@/src/device/local-model/device-memory";
import { nativeCarrelMemory, nativeDevice } from "./native-modules";

test("available memory is what the system reports", () => {
	nativeCarrelMemory.getAvailableByteCount.mockReturnValueOnce(3_000_000_000);

	expect(deviceMemory.getAvailableByteCount()).toBe(3_000_000_000);
});

test("a process without a memory limit has the device's total available", () => {
	nativeCarrelMemory.getAvailableByteCount.mockReturnValueOnce(0);

	expect(deviceMemory.getAvailableByteCount()).toBe(nativeDevice.totalMemory);
});
