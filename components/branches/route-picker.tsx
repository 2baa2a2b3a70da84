import type { ReactNode } from "react";
import { Chip, ChipGroup } from "@/components/ui/chip";
import type { RouteOption } from "@/src/ai/routing";
import type { RouteKind } from "@/src/services/model-route";
import { ROUTE_BADGES } from "./route-badge";

interface RoutePickerProps {
	options: readonly RouteOption[];
	selectedKind: RouteKind | undefined;
	onSelect(kind: RouteKind): void;
}

/** It renders nothing unless there is a choice. */
export function RoutePicker({ options, selectedKind, onSelect }: RoutePickerProps): ReactNode {
	if (options.length < 2) return null;
	return (
		<ChipGroup choiceLabel="Model">
			{options.map(({ kind, isStronger }) => (
				<Chip
					key={kind}
					label={isStronger ? "Nearby · stronger" : ROUTE_BADGES[kind].label}
					icon={ROUTE_BADGES[kind].icon}
					isSelected={kind === selectedKind}
					onPress={() => onSelect(kind)}
				/>
			))}
		</ChipGroup>
	);
}
