import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { Section } from "@/components/ui/section";
import { TextField } from "@/components/ui/text-field";
import { appendAlias, type EntityFormValues } from "@/src/entities/entity-form";

export function AliasSection({ control }: { control: Control<EntityFormValues> }): ReactNode {
	const { field: aliases } = useController({ control, name: "aliases" });
	const { field: pendingAlias } = useController({ control, name: "pendingAlias" });
	const [isAdding, setIsAdding] = useState(false);
	const isFieldVisible = isAdding || pendingAlias.value !== "";

	function confirmAlias(): void {
		aliases.onChange(appendAlias(aliases.value, pendingAlias.value));
		pendingAlias.onChange("");
		setIsAdding(false);
	}

	return (
		<Section label="Also known as">
			<ChipGroup>
				{aliases.value.map((alias) => (
					<Chip
						key={alias}
						label={alias}
						accessibilityLabel={`Remove ${alias}`}
						trailingIcon={X}
						onPress={() => aliases.onChange(aliases.value.filter((other) => other !== alias))}
					/>
				))}
				{!isFieldVisible && (
					<Chip
						label="Add"
						accessibilityLabel="Add another name"
						icon={Plus}
						onPress={() => setIsAdding(true)}
					/>
				)}
			</ChipGroup>
			{isFieldVisible && (
				<TextField
					label="Another name"
					placeholder="A nickname or short form"
					autoFocus
					autoCorrect={false}
					returnKeyType="done"
					value={pendingAlias.value}
					onFocus={() => setIsAdding(true)}
					onChangeText={pendingAlias.onChange}
					onSubmitEditing={confirmAlias}
					trailing={<IconButton icon={Check} label="Add this name" onPress={confirmAlias} />}
				/>
			)}
		</Section>
	);
}
