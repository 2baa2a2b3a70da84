// Elements are matched by local name, which Transitional and Strict OOXML have in common.

const FALSE_VALUES = ["0", "false", "off", "none", "nil"];

export function getChildren(parent: Element | undefined, name?: string): Element[] {
	const children: Element[] = [];
	for (let child = parent?.firstElementChild; child; child = child.nextElementSibling) {
		if (name === undefined || child.localName === name) children.push(child);
	}
	return children;
}

export function getChild(parent: Element | undefined, name: string): Element | undefined {
	for (let child = parent?.firstElementChild; child; child = child.nextElementSibling) {
		if (child.localName === name) return child;
	}
	return undefined;
}

/** Returns the child of the first of `parents` that has one, which is how properties inherit. */
export function findProperty(parents: (Element | undefined)[], name: string): Element | undefined {
	for (const parent of parents) {
		const property = getChild(parent, name);
		if (property) return property;
	}
	return undefined;
}

export function getAttribute(element: Element | undefined, name = "val"): string | undefined {
	return element?.getAttributeNS(element.namespaceURI, name) ?? undefined;
}

export function getInteger(element: Element | undefined, name = "val"): number | undefined {
	const value = Number.parseInt(getAttribute(element, name) ?? "", 10);
	return Number.isNaN(value) ? undefined : value;
}

/** An on/off property is on if it is present without a value. */
export function isEnabled(property: Element | undefined): boolean {
	return property !== undefined && !FALSE_VALUES.includes(getAttribute(property) ?? "");
}

export function indexChildren(
	parent: Element | undefined,
	name: string,
	keyAttributeName: string,
): Map<string | undefined, Element> {
	return new Map(
		getChildren(parent, name).map((child) => [getAttribute(child, keyAttributeName) ?? "", child]),
	);
}

/**
 * Returns the children that Word shows once tracked changes are accepted. `AlternateContent` holds
 * the same content in two forms, of which the fallback uses no extension.
 */
export function getVisibleChildren(element: Element): Element[] {
	const name = element.localName;
	if (name === "del" || name === "moveFrom" || name.endsWith("Pr")) return [];
	if (name !== "AlternateContent") return getChildren(element);
	const fallbackChildren = getChildren(getChild(element, "Fallback"));
	return fallbackChildren.length > 0 ? fallbackChildren : getChildren(getChild(element, "Choice"));
}

/** Finds the outermost visible descendants with one of `names`, through content controls and the like. */
export function findElements(parent: Element, names: string[]): Element[] {
	return getVisibleChildren(parent).flatMap((child) =>
		names.includes(child.localName) ? child : findElements(child, names),
	);
}
