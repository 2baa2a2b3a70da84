import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useDebounce } from "use-debounce";
import { StatusText } from "@/components/ui/announced-text";
import { ProgressBar } from "@/components/ui/progress-bar";
import { MIN_PASSPHRASE_LENGTH } from "@/src/vault/passphrase";
import {
	estimateStrength,
	loadStrengthEstimator,
	type PassphraseStrength,
} from "@/src/vault/passphrase-strength";
import type { Tone } from "@/theme/colors";

const ESTIMATE_DELAY_MS = 150;

const LEVELS: Record<PassphraseStrength, { label: string; fraction: number; tone?: Tone }> = {
	tooShort: { label: `${MIN_PASSPHRASE_LENGTH} characters or more`, fraction: 0 },
	weak: { label: "Weak", fraction: 0.3, tone: "error" },
	fair: { label: "Fair", fraction: 0.6, tone: "warning" },
	strong: { label: "Strong", fraction: 1, tone: "success" },
};

export function StrengthMeter({ passphrase }: { passphrase: string }): ReactNode {
	const [debouncedPassphrase] = useDebounce(passphrase, ESTIMATE_DELAY_MS);
	const { label, fraction, tone } = LEVELS[estimateStrength(debouncedPassphrase)];

	// Loads after the screen has drawn and before the user types.
	useEffect(() => {
		const timerId = setTimeout(loadStrengthEstimator);
		return () => clearTimeout(timerId);
	}, []);

	return (
		<View style={styles.meter}>
			<View style={styles.bar}>
				<ProgressBar label="Strength" fraction={fraction} tone={tone} />
			</View>
			<StatusText variant="badge" color={tone ?? "textSecondary"}>
				{label}
			</StatusText>
		</View>
	);
}

const styles = StyleSheet.create({
	meter: { flexDirection: "row", alignItems: "center", gap: 10, paddingHorizontal: 10 },
	bar: { flex: 1 },
});
