import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";

/** Ends before a back swipe could reveal the screen. */
const MOUNT_DELAY_MS = 500;

/** Mounts a covered screen after a delay, so that on unlock the screen above it is drawn first. */
export function DelayedMount({
	isCovered,
	children,
}: PropsWithChildren<{ isCovered: boolean }>): ReactNode {
	const [isMounted, setIsMounted] = useState(!isCovered);
	if (!isCovered && !isMounted) setIsMounted(true);

	useEffect(() => {
		if (isMounted) return;
		const timerId = setTimeout(() => setIsMounted(true), MOUNT_DELAY_MS);
		return () => clearTimeout(timerId);
	}, [isMounted]);

	return isMounted && children;
}
