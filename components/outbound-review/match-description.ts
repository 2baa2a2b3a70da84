import { findEntityType } from "@/src/entities/entity-types";
import type { MatchReason, ProtectedMatch } from "@/src/screening/outbound/protected-match";
import type { Project } from "@/src/stores/schemas/project";

/** Says why `match` was flagged. */
export function describeMatch(
	{ reason, entity, otherEntities }: ProtectedMatch,
	projects: readonly Project[],
): string {
	const project = projects.find(({ id }) => id === entity?.projectId);
	const type = project && entity && findEntityType(project.register, entity.type);
	const names = [entity, ...otherEntities].map((referent) => referent?.name).join(" or ");
	const descriptions: Record<MatchReason, string> = {
		name: `Protected ${type?.label.toLowerCase() ?? "name"}. It cannot be sent.`,
		alias: `Another name for ${names}. It cannot be sent.`,
		identifyingFact: `This identifies ${names}. It cannot be sent.`,
		namePart: `Part of the name ${names}.`,
		initials: `These could be the initials of ${names}.`,
		acronym: `This could stand for ${names}.`,
		shortForm: `Your short form for ${names}.`,
		otherProject: project ? `Protected in “${project.name}”.` : "Protected in another project.",
		emailAddress: "This looks like an email address.",
		phoneNumber: "This looks like a phone number.",
		referenceNumber: "This looks like a case or record number.",
	};
	return descriptions[reason];
}
