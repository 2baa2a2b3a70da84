import { zodResolver } from "@hookform/resolvers/zod";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup } from "@/components/ui/list-group";
import { Sheet, type SheetControlProps } from "@/components/ui/sheet";
import { ErrorText } from "@/components/ui/text-field";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useFormDraft } from "@/hooks/use-form-draft";
import { createProject, isPrivilegedByDefault } from "@/src/actions/projects";
import { type NewProject, newProjectSchema, type Project } from "@/src/stores/schemas/project";
import { ROOT_ID } from "@/src/stores/tables";
import { PrivilegedSwitch } from "./privileged-switch";
import { RegisterPicker } from "./register-picker";

const DEFAULT_VALUES: NewProject = {
	name: "",
	register: "legal",
	privileged: isPrivilegedByDefault("legal"),
};

interface NewProjectSheetProps extends SheetControlProps {
	onCreated(project: Project): void;
}

export function NewProjectSheet(props: NewProjectSheetProps): ReactNode {
	const { isOpen, onClose } = props;
	return (
		<Sheet
			isOpen={isOpen}
			onClose={onClose}
			title="New project"
			isDismissible={false}
			trailing={<IconButton icon={X} label="Cancel" color="textSecondary" onPress={onClose} />}
		>
			<NewProjectForm {...props} />
		</Sheet>
	);
}

function NewProjectForm({ onClose, onCreated }: NewProjectSheetProps): ReactNode {
	const vault = useVault();
	const form = useForm({ resolver: zodResolver(newProjectSchema), defaultValues: DEFAULT_VALUES });
	const [register, privileged] = useWatch({
		control: form.control,
		name: ["register", "privileged"],
	});
	const creation = useAction(async (fields: NewProject) => {
		const project = await createProject(vault, fields);
		onClose();
		onCreated(project);
	}, "inline");

	useFormDraft({
		ownerId: ROOT_ID,
		formName: "newProject",
		getUnsavedValues: () => (form.getValues("name") === "" ? undefined : form.getValues()),
		restoreValues: (values) => form.reset(values),
	});

	function selectRegister(selectedRegister: NewProject["register"]): void {
		form.setValue("register", selectedRegister);
		if (!form.getFieldState("privileged").isTouched)
			form.setValue("privileged", isPrivilegedByDefault(selectedRegister));
	}

	return (
		<>
			<FormField
				control={form.control}
				name="name"
				label="Project name"
				autoFocus
				returnKeyType="done"
			/>
			<RegisterPicker register={register} onChange={selectRegister} />
			<ListGroup>
				<PrivilegedSwitch
					isOn={privileged}
					onChange={(isOn) => form.setValue("privileged", isOn, { shouldTouch: true })}
				/>
			</ListGroup>
			<ErrorText message={creation.errorMessage} />
			<Button
				label="Create project"
				isPending={creation.isPending}
				onPress={form.handleSubmit((fields) => creation.runAction(fields))}
			/>
		</>
	);
}
