export interface FieldDefinition {
	readonly id: string;
	readonly label: string;
	/** On a protected entity, the value of an identifying field is screened like a name. */
	readonly isIdentifying?: boolean;
}

export interface EntityType {
	/** Unique within a register. Registers that share an id show each other's entities. */
	readonly id: string;
	readonly label: string;
	readonly pluralLabel: string;
	readonly isProtectedByDefault?: boolean;
	readonly defaultGeneralisation?: string;
	readonly fields: readonly FieldDefinition[];
}

export interface Register {
	readonly label: string;
	/** The instruction that every prompt in this register includes. */
	readonly promptGuidance: string;
	readonly entityTypes: readonly [EntityType, ...EntityType[]];
}
