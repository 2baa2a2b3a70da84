import { addNotice, type NoticeCounts } from "@/src/documents/formats/import-notices";
import { formatListNumber } from "./number-formats";
import type { GetStyle, Style } from "./styles";
import { findProperty, getAttribute, getChild, getInteger, indexChildren, isEnabled } from "./xml";

const LEVEL_COUNT = 9;

interface Level {
	readonly element: Element | undefined;
	readonly format: string;
	readonly start: number;
	/** True until the first paragraph of a level that overrides its start. */
	isRestartPending: boolean;
}

/** A `w:num`. Those with one abstract definition share `counters`, so they continue each other. */
interface List {
	readonly definitionId: string | undefined;
	readonly levels: Level[];
	readonly counters: (number | undefined)[];
}

export interface ParagraphNumber {
	readonly definitionId: string | undefined;
	readonly levelIndex: number;
	readonly format: string;
	readonly value: number;
	/** The number as Word shows it, such as "1.1(a)". */
	readonly label: string;
	readonly paragraphProperties: Element | undefined;
}

/** Computes automatic numbers, which a Word file does not store. */
export class Numbering {
	private readonly instances: Map<string | undefined, Element>;
	private readonly definitions: Map<string | undefined, Element>;
	private readonly lists = new Map<string | undefined, List>();
	private readonly countersByDefinitionId = new Map<string | undefined, List["counters"]>();

	constructor(
		numberingRoot: Element | undefined,
		private readonly getStyle: GetStyle,
		private readonly noticeCounts: NoticeCounts,
	) {
		this.instances = indexChildren(numberingRoot, "num", "numId");
		this.definitions = indexChildren(numberingRoot, "abstractNum", "abstractNumId");
	}

	/** Advances the paragraph's list, so it must be called once per paragraph, in document order. */
	allocateNumber(properties: Element | undefined, style: Style): ParagraphNumber | undefined {
		const references = getListReferences([properties, ...style.paragraphProperties]);
		const listId = getAttribute(findProperty(references, "numId"));
		if (listId === "0" || !this.instances.has(listId)) return undefined;
		const list = this.lists.get(listId) ?? this.createList(listId);
		const levelIndex = getInteger(findProperty(references, "ilvl")) ?? findLevelIndex(list, style);
		const level = list.levels[levelIndex];
		if (!level?.element) return undefined;

		const value = advanceCounters(list, level, levelIndex);
		return {
			definitionId: list.definitionId,
			levelIndex,
			format: level.format,
			value,
			label: level.format === "bullet" ? "•" : this.formatLabel(list, level.element),
			paragraphProperties: getChild(level.element, "pPr"),
		};
	}

	private createList(listId: string | undefined): List {
		const definitionId = this.findDefinitionId(listId);
		const elements = indexChildren(this.definitions.get(definitionId), "lvl", "ilvl");
		const overrides = indexChildren(this.instances.get(listId), "lvlOverride", "ilvl");
		const levels = Array.from({ length: LEVEL_COUNT }, (_, index) =>
			readLevel(elements.get(String(index)), overrides.get(String(index))),
		);
		const counters = this.countersByDefinitionId.get(definitionId) ?? [];
		const list = { definitionId, levels, counters };
		this.countersByDefinitionId.set(definitionId, counters);
		this.lists.set(listId, list);
		return list;
	}

	/** A definition may only link to a list style, whose own list has the levels. */
	private findDefinitionId(listId: string | undefined): string | undefined {
		const getDefinitionId = (id: string | undefined): string | undefined =>
			getAttribute(getChild(this.instances.get(id), "abstractNumId"));
		const link = getChild(this.definitions.get(getDefinitionId(listId)), "numStyleLink");
		const references = getListReferences(this.getStyle(getAttribute(link)).paragraphProperties);
		return getDefinitionId(getAttribute(findProperty(references, "numId")) ?? listId);
	}

	private formatLabel({ levels, counters }: List, levelElement: Element): string {
		const isLegal = isEnabled(getChild(levelElement, "isLgl"));
		const template = getAttribute(getChild(levelElement, "lvlText")) ?? "";
		return template.trim().replace(/%([1-9])/g, (_placeholder, levelNumber) => {
			const index = Number(levelNumber) - 1;
			const format = levels[index]?.format ?? "decimal";
			const value = counters[index] ?? 0;
			const text = formatListNumber(
				value,
				isLegal && format !== "decimalZero" ? "decimal" : format,
			);
			if (text === undefined) addNotice(this.noticeCounts, "numberFormat");
			return text ?? String(value);
		});
	}
}

function getListReferences(paragraphProperties: (Element | undefined)[]): (Element | undefined)[] {
	return paragraphProperties.map((properties) => getChild(properties, "numPr"));
}

function readLevel(definedElement: Element | undefined, override: Element | undefined): Level {
	const element = getChild(override, "lvl") ?? definedElement;
	const startOverride = getInteger(getChild(override, "startOverride"));
	return {
		element,
		format: getAttribute(getChild(element, "numFmt")) ?? "decimal",
		start: startOverride ?? getInteger(getChild(element, "start")) ?? 0,
		isRestartPending: startOverride !== undefined,
	};
}

/** Returns the level that names the style, or a style that it is based on. */
function findLevelIndex({ levels }: List, style: Style): number {
	const styleIds = levels.map(({ element }) => getAttribute(getChild(element, "pStyle")));
	return style.ids.map((id) => styleIds.indexOf(id)).find((index) => index >= 0) ?? 0;
}

function advanceCounters({ levels, counters }: List, level: Level, levelIndex: number): number {
	const previousValue = level.isRestartPending ? undefined : counters[levelIndex];
	const value = previousValue === undefined ? level.start : previousValue + 1;
	level.isRestartPending = false;
	for (const [index, { element, start }] of levels.entries()) {
		const restartLevelNumber = getInteger(getChild(element, "lvlRestart")) ?? index;
		if (index < levelIndex) counters[index] ??= start;
		else if (index === levelIndex) counters[index] = value;
		else if (levelIndex < restartLevelNumber) counters[index] = undefined;
	}
	return value;
}
