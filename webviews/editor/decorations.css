/* The placeholder has no height, so containment would clip its second line. */
.is-editor-empty:first-child {
	content-visibility: visible;
	contain: none;
}
.is-editor-empty:first-child::before {
	content: attr(data-placeholder);
	float: left;
	height: 0;
	color: var(--textSecondary);
	pointer-events: none;
}

[data-carrel-runs],
[data-carrel-citation] {
	position: relative;
	border-radius: 999px;
	font:
		600 0.67rem / 1 Inter,
		sans-serif;
	white-space: nowrap;
	cursor: pointer;
}
[data-number]::before {
	content: attr(data-number);
}
/* Enlarges the touch target. */
[data-number]::after {
	content: "";
	position: absolute;
	inset: -10px -6px;
}
[data-carrel-runs] {
	top: -0.45rem;
	padding: 0 2px;
	color: var(--info);
}
[data-carrel-citation] {
	display: inline-block;
	margin-inline-start: 4px;
	padding: 0.3em 0.6em;
	background: var(--surface);
	color: var(--textSecondary);
	vertical-align: 0.12em;
}
[data-carrel-citation]:not(:empty)::before {
	content: attr(data-number) " · ";
}

/* `.selection` stands for the selection while the page has no focus. */
::selection,
.selection,
.selectedCell {
	background: var(--infoContainer);
}
.ProseMirror-selectednode {
	outline: 2px solid var(--info);
}
.ProseMirror .ProseMirror-gapcursor::after {
	border-color: var(--success);
}

.ProseMirror-search-match {
	background: var(--warningContainer);
}
.ProseMirror-active-search-match {
	border-radius: 3px;
	background: var(--warning);
	color: var(--background);
}

.branch-passage {
	border-radius: 4px;
	background: var(--accentContainer);
	box-shadow: 0 0 0 2px var(--accentContainer);
	color: var(--accent);
	-webkit-box-decoration-break: clone;
	box-decoration-break: clone;
}
.spoken-sentence {
	border-radius: 3px;
	background: color-mix(in srgb, var(--success) 14%, var(--successContainer));
	-webkit-box-decoration-break: clone;
	box-decoration-break: clone;
}
