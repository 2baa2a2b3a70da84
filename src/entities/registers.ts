import type { RegisterId } from "@/src/stores/schemas/project";
import { ACADEMIC_REGISTER } from "./register-definitions/academic";
import { BUSINESS_REGISTER } from "./register-definitions/business";
import { CLINICAL_REGISTER } from "./register-definitions/clinical";
import { FICTION_REGISTER } from "./register-definitions/fiction";
import { JOURNALISM_REGISTER } from "./register-definitions/journalism";
import { LEGAL_REGISTER } from "./register-definitions/legal";
import { MEMOIR_REGISTER } from "./register-definitions/memoir";
import { POLICY_REGISTER } from "./register-definitions/policy";
import type { Register } from "./register-definitions/register";
import { SCREENPLAY_REGISTER } from "./register-definitions/screenplay";
import { TECHNICAL_REGISTER } from "./register-definitions/technical";

export type { EntityType, FieldDefinition } from "./register-definitions/register";

export const REGISTERS: Record<RegisterId, Register> = {
	legal: LEGAL_REGISTER,
	clinical: CLINICAL_REGISTER,
	journalism: JOURNALISM_REGISTER,
	academic: ACADEMIC_REGISTER,
	business: BUSINESS_REGISTER,
	policy: POLICY_REGISTER,
	technical: TECHNICAL_REGISTER,
	fiction: FICTION_REGISTER,
	screenplay: SCREENPLAY_REGISTER,
	memoir: MEMOIR_REGISTER,
};
