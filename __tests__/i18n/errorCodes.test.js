import { parseSync, traverse } from '@babel/core';
import { listBaseKeys, readFiles } from '../support/strings';

/** The index of the error code among the arguments of error factories and yup methods. */
const CODE_INDEX_BY_CALLEE = new Map(
  Object.entries({
    ApiError: 1,
    createRuleError: 0,
    createRateLimitError: 0,
    createUnavailableError: 0,
    createValidationError: 0,
    createIdentifierField: 1,
    email: 0,
    required: 0,
    typeError: 0,
    length: 1,
    matches: 1,
    max: 1,
    min: 1,
    oneOf: 1,
    test: 1,
  }),
);

/** Returns the string literals that an expression can evaluate to, or hold as property values. */
function listLiterals(node) {
  switch (node?.type) {
    case 'StringLiteral':
      return [node.value];
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(listLiterals);
    case 'LogicalExpression':
      return [node.left, node.right].flatMap(listLiterals);
    case 'ObjectExpression':
      return node.properties.flatMap(({ value }) => listLiterals(value));
    default:
      return [];
  }
}

function listErrorCodes(source) {
  const expressions = [];
  traverse(
    parseSync(source, {
      configFile: false,
      babelrc: false,
      parserOpts: { plugins: ['jsx'] },
    }),
    {
      'CallExpression|NewExpression'({ node }) {
        const calleeName = node.callee.name ?? node.callee.property?.name;
        expressions.push(node.arguments[CODE_INDEX_BY_CALLEE.get(calleeName)]);
      },
      ObjectProperty({ node }) {
        if (['errorCode', 'message'].includes(node.key.name)) {
          expressions.push(node.value);
        }
      },
      VariableDeclarator({ node }) {
        if (node.id.name?.includes('CODES_BY_')) {
          expressions.push(node.init);
        }
      },
      ReturnStatement(path) {
        if (path.getFunctionParent().node.id?.name.endsWith('ErrorCode')) {
          expressions.push(path.node.argument);
        }
      },
    },
  );
  return expressions
    .flatMap(listLiterals)
    .filter(text => /^[a-z_]+$/.test(text));
}

const ERROR_CODES = [
  ...new Set(
    ['server/src', 'server/domain/src']
      .flatMap(directory => readFiles(directory, '.js'))
      .flatMap(listErrorCodes),
  ),
];

test('the scan finds codes of routes, schemas and rule functions', () => {
  expect(ERROR_CODES).toEqual(
    expect.arrayContaining([
      'not_found',
      'invalid_iban',
      'too_many_decimals',
      'invoice_not_voidable',
    ]),
  );
});

test.each(['en', 'ar'])('every error code has a string in %s', language => {
  const keys = listBaseKeys('src', language);

  expect(ERROR_CODES.filter(code => !keys.includes(`errors.${code}`))).toEqual(
    [],
  );
});
