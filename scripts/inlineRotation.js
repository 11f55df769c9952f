// A Babel plugin for the cipher alone. Hermes inlines no call between modules, and half of ChaCha's time went into calling `rotl`.
module.exports = ({ template, types }) => ({
  visitor: {
    CallExpression(call) {
      const [value, bits] = call.node.arguments;
      const ofVariables =
        types.isBinaryExpression(value) && [value.left, value.right].every((side) => types.isIdentifier(side));
      if (!call.get('callee').isIdentifier({ name: 'rotl' }) || !ofVariables || !types.isNumericLiteral(bits)) return;
      const rest = types.numericLiteral(32 - bits.value);
      call.replaceWith(template.expression.ast`(${value}) << ${bits} | (${types.cloneNode(value)}) >>> ${rest}`);
    },
  },
});
