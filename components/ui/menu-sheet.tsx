import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ListGroup } from "./list-group";
import { ListRow } from "./list-row";
import { Sheet, type SheetControlProps } from "./sheet";

export interface MenuItem {
	label: string;
	icon: LucideIcon;
	onPress(): void;
	isDestructive?: boolean;
}

export function MenuSheet({
	items,
	...sheet
}: SheetControlProps & { title: string; items: MenuItem[] }): ReactNode {
	function selectItem(item: MenuItem): void {
		sheet.onClose();
		item.onPress();
	}

	return (
		<Sheet {...sheet}>
			<ListGroup>
				{items.map((item) => (
					<ListRow
						key={item.label}
						title={item.label}
						icon={item.icon}
						isDestructive={item.isDestructive}
						trailing={null}
						onPress={() => selectItem(item)}
					/>
				))}
			</ListGroup>
		</Sheet>
	);
}
