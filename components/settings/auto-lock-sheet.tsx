import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { StatusText } from "@/components/ui/announced-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { formatCount } from "@/components/ui/format";
import { IconButton } from "@/components/ui/icon-button";
import { Sheet, type SheetControlProps } from "@/components/ui/sheet";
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
			<Card style={styles.stepper}>
				<IconButton
					icon={Minus}
					label="One minute less"
					variant="secondary"
					isDisabled={minutes <= MIN_AUTO_LOCK_MINUTES}
					onPress={() => setMinutes(minutes - 1)}
				/>
				<StatusText variant="title" isCentered style={styles.value}>
					{formatCount(minutes, "minute")}
				</StatusText>
				<IconButton
					icon={Plus}
					label="One minute more"
					variant="secondary"
					isDisabled={minutes >= MAX_AUTO_LOCK_MINUTES}
					onPress={() => setMinutes(minutes + 1)}
				/>
			</Card>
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
	stepper: { flexDirection: "row", alignItems: "center" },
	value: { flex: 1 },
	presets: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 8 },
});
