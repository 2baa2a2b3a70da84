import type { ReactNode } from "react";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Section } from "@/components/ui/section";
import { useIsNarrow } from "@/hooks/use-text-space";
import { REGISTERS } from "@/src/entities/registers";
import { REGISTER_IDS, type RegisterId } from "@/src/stores/schemas/project";
import { REGISTER_ICONS } from "./register-icons";

interface RegisterPickerProps {
	register: RegisterId;
	onChange(register: RegisterId): void;
}

export function RegisterPicker({ register, onChange }: RegisterPickerProps): ReactNode {
	const isNarrow = useIsNarrow();
	return (
		<Section label="Kind of writing" footnote={describeRegister(register)}>
			<ChipGroup choiceLabel="Kind of writing">
				{REGISTER_IDS.map((id) => (
					<Chip
						key={id}
						label={REGISTERS[id].label}
						icon={isNarrow ? undefined : REGISTER_ICONS[id]}
						isSelected={id === register}
						onPress={() => onChange(id)}
					/>
				))}
			</ChipGroup>
		</Section>
	);
}

function describeRegister(register: RegisterId): string {
	const labels = REGISTERS[register].entityTypes.map(({ pluralLabel }) =>
		pluralLabel.toLowerCase(),
	);
	return `Tracks ${labels.slice(0, -1).join(", ")} and ${labels.at(-1)}.`;
}
