import { router, useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

/**
 * `closeScreen` goes back after the render in which `isClosing` turns the caller's leave guard off.
 * A covered screen waits until it is focused again, because going back removes the top route.
 */
export function useScreenClosing(): { isClosing: boolean; closeScreen(): void } {
	const isFocused = useIsFocused();
	const [isClosing, setIsClosing] = useState(false);

	useEffect(() => {
		if (isClosing && isFocused) router.back();
	}, [isClosing, isFocused]);

	return { isClosing, closeScreen: () => setIsClosing(true) };
}
