// Only Metro has `require.context`. This Babel plugin points it at the fake bundle.
module.exports = ({ template }) => ({
  visitor: {
    MemberExpression(path) {
      if (!path.matchesPattern('require.context')) return;
      path.replaceWith(template.expression.ast`require('@/test/fakes/bundle').context.bind(null, __dirname)`);
    },
  },
});
