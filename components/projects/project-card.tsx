import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { formatCount, formatRelativeTime } from "@/components/ui/format";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/hooks/use-text-space";
import { REGISTERS } from "@/src/entities/registers";
import type { Project } from "@/src/stores/schemas/project";
import { REGISTER_ICONS } from "./register-icons";
import { useDocumentCount } from "./use-document-count";

interface ProjectCardProps {
	project: Project;
	currentTime: number;
}

export function ProjectCard({ project, currentTime }: ProjectCardProps): ReactNode {
	const documentCount = useDocumentCount(project.id);
	const isLargeText = useIsLargeText();
	return (
		<Card style={styles.card}>
			{!isLargeText && <IconTile icon={REGISTER_ICONS[project.register]} />}
			<View style={styles.content}>
				<View style={!isLargeText && styles.titleLine}>
					<Text
						variant="rowTitle"
						numberOfLines={isLargeText ? 4 : 2}
						style={!isLargeText && styles.name}
					>
						{project.name}
					</Text>
					<Text variant="caption" color="textSecondary">
						{formatRelativeTime(project.updatedAt, currentTime)}
					</Text>
				</View>
				<Text variant="caption" color="textSecondary">
					{REGISTERS[project.register].label}
					{documentCount !== undefined && ` · ${formatCount(documentCount, "document")}`}
				</Text>
				{(project.privileged || project.keepResearchLocal) && (
					<View style={styles.badges}>
						{project.privileged && <Badge label="Privileged" tone="success" icon={ShieldCheck} />}
						{project.keepResearchLocal && <Badge label="Research stays here" icon={Smartphone} />}
					</View>
				)}
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", gap: 12 },
	content: { flex: 1, gap: 1 },
	titleLine: { flexDirection: "row", gap: 8 },
	name: { flex: 1, minWidth: 0 },
	badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 9 },
});
