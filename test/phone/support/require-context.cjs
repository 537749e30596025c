/** A Babel plugin that gives Jest the `require.context` with which Metro finds the routes. */
module.exports = ({ template }) => ({
	visitor: {
		CallExpression(call) {
			if (!call.get('callee').matchesPattern('require.context')) return;
			call.replaceWith(template.expression.ast`
				((folder) => Object.assign((file) => require(folder + '/' + file), {
					keys: () => require('node:fs')
						.readdirSync(folder, { recursive: true })
						.filter((file) => file.endsWith('.tsx'))
						.map((file) => './' + file),
				}))(require('node:path').resolve(__dirname, ${call.node.arguments[0]}))
			`);
		},
	},
});
