import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactNode, useState } from "react";
import { IconButton } from "./icon-button";
import { TextField, type TextFieldProps } from "./text-field";

export function SecretField(props: TextFieldProps): ReactNode {
	const [isVisible, setIsVisible] = useState(false);
	return (
		<TextField
			autoCapitalize="none"
			autoCorrect={false}
			spellCheck={false}
			{...props}
			hasDictation={false}
			secureTextEntry={!isVisible}
			trailing={
				<IconButton
					icon={isVisible ? EyeOff : Eye}
					label={isVisible ? "Hide what I typed" : "Show what I typed"}
					color="textSecondary"
					onPress={() => setIsVisible(!isVisible)}
				/>
			}
		/>
	);
}
