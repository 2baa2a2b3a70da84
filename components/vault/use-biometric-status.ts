import { useServices } from "@/contexts/services-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useObservable } from "@/hooks/use-observable";
import { type BiometricStatus, readBiometricStatus } from "@/src/vault/biometric-key";

/** Reloads when the app returns, because the user can enrol a face or fingerprint meanwhile. */
export function useBiometricStatus(): ReturnType<typeof useAsyncValue<BiometricStatus>> {
	const services = useServices();
	const isAppActive = useObservable(services.isAppActive);
	return useAsyncValue(String(isAppActive), () => readBiometricStatus(services));
}
