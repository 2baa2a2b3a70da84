import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { IconButton } from "./icon-button";
import { TextField, type TextFieldProps } from "./text-field";

export function SearchField(
	props: TextFieldProps & { value: string; onChangeText(text: string): void },
): ReactNode {
	return (
		<TextField
			icon={Search}
			autoCapitalize="none"
			autoCorrect={false}
			returnKeyType="search"
			trailing={
				props.value !== "" && (
					<IconButton
						icon={X}
						label="Clear"
						color="textSecondary"
						onPress={() => props.onChangeText("")}
					/>
				)
			}
			{...props}
		/>
	);
}
