import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { IsOnCardContext } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useObservable } from "@/hooks/use-observable";
import type { PairingOffer } from "@/src/nearby/pairing-offer";
import { GUTTER } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";
import { CONDITION_LABELS, type ConditionName } from "../fakes/conditions";
import type { FakeDevice } from "../fakes/fake-device";
import { SAMPLE_PROVIDER_KEY, SAMPLE_PROVIDER_URLS } from "../fakes/http-cloud-provider";
import { SAMPLE_PASSPHRASE } from "../sample/sample-passphrase";
import { PanelHint } from "./panel-hint";
import { SampleHostCode } from "./sample-host-code";
import { SyncControls } from "./sync-controls";

const CONDITION_NAMES = Object.keys(CONDITION_LABELS) as ConditionName[];

interface PreviewPanelProps {
	device: FakeDevice;
	isSampleVault: boolean;
	pairingOffer: PairingOffer;
	onReset(): void;
}

/** The fake device's controls, rendered above the app in the position of a status bar. */
export function PreviewPanel({
	device,
	isSampleVault,
	pairingOffer,
	onReset,
}: PreviewPanelProps): ReactNode {
	const { conditions } = device;
	const styles = useStyles();
	const activeNames = useObservable(conditions.activeNames);
	const [isExpanded, setIsExpanded] = useState(false);
	return (
		<View testID="preview-panel" style={styles.panel}>
			<Touchable
				aria-label="Preview panel"
				aria-expanded={isExpanded}
				onPress={() => setIsExpanded(!isExpanded)}
				style={styles.summary}
			>
				<Text variant="badge" color="textSecondary" numberOfLines={1}>
					{["Preview", ...activeNames.map((name) => CONDITION_LABELS[name])].join(" · ")}
				</Text>
				<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={14} color="textSecondary" />
			</Touchable>
			{isExpanded && (
				<IsOnCardContext value={true}>
					<ChipGroup>
						{CONDITION_NAMES.map((name) => (
							<Chip
								key={name}
								label={CONDITION_LABELS[name]}
								isPrimary={activeNames.includes(name)}
								onPress={() => conditions.setActive(name, !activeNames.includes(name))}
							/>
						))}
						<Chip label="Reset preview" icon={RotateCcw} onPress={onReset} />
					</ChipGroup>
					<SampleHostCode offer={pairingOffer} />
					<PanelHint>
						The sample cloud key is “{SAMPLE_PROVIDER_KEY}”, and the sample Ollama address is “
						{SAMPLE_PROVIDER_URLS.ollama}”.
					</PanelHint>
					{isSampleVault && (
						<PanelHint>The sample vault’s passphrase is “{SAMPLE_PASSPHRASE}”.</PanelHint>
					)}
					<SyncControls device={device} />
				</IsOnCardContext>
			)}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	panel: { paddingHorizontal: GUTTER, backgroundColor: colors.surface },
	summary: {
		height: 28,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 4,
	},
}));
