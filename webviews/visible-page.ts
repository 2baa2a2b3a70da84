const ACTIVITY_INTERVAL_MS = 1_000;

export function applyAppearance(cssVariables: Record<string, string>): void {
	for (const [name, value] of Object.entries(cssVariables))
		document.documentElement.style.setProperty(`--${name}`, value);
}

/** Calls `onActivity`, at most once a second, while the user touches or scrolls the page. */
export function listenToActivity(onActivity: () => void): void {
	let lastActivityTime = 0;

	function reportActivity({ timeStamp }: Event): void {
		if (timeStamp - lastActivityTime < ACTIVITY_INTERVAL_MS) return;
		lastActivityTime = timeStamp;
		onActivity();
	}

	window.addEventListener("pointerdown", reportActivity, { passive: true });
	window.addEventListener("scroll", reportActivity, { passive: true });
}
