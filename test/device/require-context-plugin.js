const path = require("node:path");

/** A Babel plugin that implements Metro's `require.context`, which Jest lacks. */
module.exports = ({ template }) => ({
	visitor: {
		CallExpression(call, { filename }) {
			if (!call.get("callee").matchesPattern("require.context")) return;
			if (!call.get("arguments.0").isStringLiteral()) return;
			const directory = path.resolve(path.dirname(filename), call.node.arguments[0].value);
			call.replaceWith(
				template.expression.ast(
					`require("expo-router/testing-library").getMockContext(${JSON.stringify(directory)})`,
				),
			);
		},
	},
});
