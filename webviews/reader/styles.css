@import "../editor/fonts.css";

html {
	color: var(--text);
	font:
		var(--fontSize, 18px) / 1.55 Literata,
		Georgia,
		serif;
	/* WebKit has no scroll anchoring, so `SegmentView` does it on every platform. */
	overflow-anchor: none;
	-webkit-text-size-adjust: none;
	-webkit-tap-highlight-color: transparent;
}
body {
	max-width: 636px;
	margin: 0 auto;
	padding: 0 22px 16px;
}
/* Fades the last visible line into the footer below the page. */
body::after {
	content: "";
	position: fixed;
	inset: auto 0 0;
	height: 24px;
	background: linear-gradient(transparent, var(--background));
	pointer-events: none;
}
section {
	display: flow-root;
	padding-top: 6px;
}
h2 {
	position: sticky;
	top: 0;
	margin: 0;
	padding: 6px 0 8px;
	background: var(--background);
	color: var(--textSecondary);
	font:
		600 0.67rem / 1.33 Inter,
		sans-serif;
	letter-spacing: 0.5px;
	text-transform: uppercase;
	-webkit-user-select: none;
	user-select: none;
}
p {
	margin: 0 0 0.75rem;
	overflow-wrap: anywhere;
}
.blank::after {
	content: "No text was found here.";
	display: block;
	margin-bottom: 0.75rem;
	color: var(--textSecondary);
	font-style: italic;
}

mark {
	background: none;
	color: inherit;
	/* Leaves room for the heading above a mark that is scrolled to. */
	scroll-margin-top: 25vh;
}
::selection,
body:not(.has-selection) .passage {
	background: var(--infoContainer);
}
.match {
	background: var(--warningContainer);
}
.active-match {
	border-radius: 3px;
	background: var(--warning);
	color: var(--background);
}
