/** Jest runs the app as CommonJS, where `import()` throws. Metro makes the same change for a phone's bundle. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`);
    },
  },
});
