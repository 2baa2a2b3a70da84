import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Unlink from "lucide-react-native/icons/unlink";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { MenuSheet } from "@/components/ui/menu-sheet";
import { PromptSheet } from "@/components/ui/prompt-sheet";
import { useVault } from "@/contexts/vault-context";
import { useSheet } from "@/hooks/use-sheet";
import { deviceNameSchema, renameDevice, unpairDevice } from "@/src/actions/nearby";
import type { DeviceListName, PairedDevice } from "@/src/nearby/pairing-store";
import { ROOT_ID } from "@/src/stores/tables";

const UNPAIR_MESSAGES: Record<DeviceListName, string> = {
	hosts: "This device stops using its model at once. To use it again, you will need a new code.",
	clients:
		"It loses access to this device’s model at once. To pair again, it will need a new code.",
};

interface DeviceMenuProps {
	listName: DeviceListName;
	device: PairedDevice;
}

export function DeviceMenu({ listName, device }: DeviceMenuProps): ReactNode {
	const vault = useVault();
	const menuSheet = useSheet();
	const renameSheet = useSheet();
	const unpairSheet = useSheet();
	return (
		<View>
			<IconButton
				icon={Ellipsis}
				label={`Options for ${device.name}`}
				onPress={menuSheet.openSheet}
			/>
			<MenuSheet
				isOpen={menuSheet.isOpen}
				onClose={menuSheet.closeSheet}
				title={device.name}
				items={[
					{ label: "Rename", icon: Pencil, onPress: renameSheet.openSheet },
					{ label: "Unpair", icon: Unlink, isDestructive: true, onPress: unpairSheet.openSheet },
				]}
			/>
			<PromptSheet
				isOpen={renameSheet.isOpen}
				onClose={renameSheet.closeSheet}
				title="Rename device"
				label="Device name"
				submitLabel="Save"
				initialText={device.name}
				schema={deviceNameSchema}
				draftKey={{ ownerId: ROOT_ID, formName: `deviceName/${listName}/${device.id}` }}
				onSubmit={(name) => renameDevice(vault, listName, device.id, name)}
			/>
			<ConfirmSheet
				isOpen={unpairSheet.isOpen}
				onClose={unpairSheet.closeSheet}
				title={`Unpair “${device.name}”?`}
				message={UNPAIR_MESSAGES[listName]}
				confirmLabel="Unpair"
				isDestructive
				onConfirm={() => unpairDevice(vault, listName, device.id)}
			/>
		</View>
	);
}
