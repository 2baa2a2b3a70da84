import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { formatCount } from "@/components/ui/format";
import { Sheet, type SheetControlProps } from "@/components/ui/sheet";
import { Stepper } from "@/components/ui/stepper";
import { Text } from "@/components/ui/text";
import { ErrorText } from "@/components/ui/text-field";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useSettings } from "@/hooks/use-records";
import { updateSettings } from "@/src/actions/settings";
import { MAX_AUTO_LOCK_MINUTES, MIN_AUTO_LOCK_MINUTES } from "@/src/stores/schemas/settings";

const PRESET_MINUTES = [1, 5, 15, 30];

export function AutoLockSheet(sheet: SheetControlProps): ReactNode {
	return (
		<Sheet {...sheet} title="Auto-lock">
			<AutoLockForm onSaved={sheet.onClose} />
		</Sheet>
	);
}

function AutoLockForm({ onSaved }: { onSaved(): void }): ReactNode {
	const vault = useVault();
	const [minutes, setMinutes] = useState(useSettings().autoLockMinutes);
	const update = useAction(
		() => updateSettings(vault, { autoLockMinutes: minutes }).then(onSaved),
		"inline",
	);
	return (
		<>
			<Text variant="callout" color="textSecondary">
				Carrel locks when you have not typed, touched or scrolled for this long. Time in other apps
				counts too.
			</Text>
			<Stepper
				value={minutes}
				minValue={MIN_AUTO_LOCK_MINUTES}
				maxValue={MAX_AUTO_LOCK_MINUTES}
				valueLabel={formatCount(minutes, "minute")}
				decrementLabel="One minute less"
				incrementLabel="One minute more"
				onChange={setMinutes}
			/>
			<View role="radiogroup" aria-label="Common times" style={styles.presets}>
				{PRESET_MINUTES.map((preset) => (
					<Chip
						key={preset}
						label={`${preset} min`}
						isSelected={preset === minutes}
						onPress={() => setMinutes(preset)}
					/>
				))}
			</View>
			<ErrorText message={update.errorMessage} />
			<Button label="Save" isPending={update.isPending} onPress={update.runAction} />
		</>
	);
}

const styles = StyleSheet.create({
	presets: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 8 },
});
