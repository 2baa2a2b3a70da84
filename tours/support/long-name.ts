/** 120 characters, the longest name that a project can have. */
export const LONG_NAME =
	"Northumberland and Westmorland Hydroelectric Engineering Consolidated Holdings International Limited (in administration)";
