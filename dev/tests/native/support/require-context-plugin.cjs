/** Replaces Metro's `require.context(directory)`, which Jest lacks, with Expo Router's ponyfill. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (!call.get('callee').matchesPattern('require.context')) return;
      call.replaceWith(template.expression.ast`
        require('expo-router/internal/testing').requireContext(
          require('node:path').resolve(__dirname, ${call.node.arguments[0]}),
        )`);
    },
  },
});
