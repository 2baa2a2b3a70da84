import { useEffect, useState } from "react";
import { useVault } from "@/contexts/vault-context";

const REFRESH_INTERVAL_MS = 20_000;

/** Returns a time that is recent enough for labels such as "2 min ago". */
export function useCurrentTime(): number {
	const { clock, isAppActive } = useVault().services;
	const [time, setTime] = useState(() => clock.getTime());

	useEffect(() => {
		let cancelTimer = clock.startTimer(refreshTime, REFRESH_INTERVAL_MS);
		const unsubscribe = isAppActive.subscribe(refreshTime);

		function refreshTime(): void {
			setTime(clock.getTime());
			cancelTimer();
			cancelTimer = clock.startTimer(refreshTime, REFRESH_INTERVAL_MS);
		}

		return () => {
			cancelTimer();
			unsubscribe();
		};
	}, [clock, isAppActive]);

	return time;
}
