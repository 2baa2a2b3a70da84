import { router } from "expo-router";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import appConfig from "@/app.json";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";

export function AboutSection(): ReactNode {
	return (
		<ListGroup>
			<ListRow
				icon={Info}
				title="About Carrel"
				value={appConfig.expo.version}
				onPress={() => router.push("/settings/about")}
			/>
		</ListGroup>
	);
}
