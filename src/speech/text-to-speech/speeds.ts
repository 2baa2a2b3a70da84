const MIN_SPEED = 0.75;
const SPEEDS = [MIN_SPEED, 1, 1.25, 1.5, 2];

/** Wraps from the fastest speed to the slowest. */
export function getNextSpeed(currentSpeed: number): number {
	return SPEEDS.find((speed) => speed > currentSpeed) ?? MIN_SPEED;
}
