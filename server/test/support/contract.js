import SwaggerParser from '@apidevtools/swagger-parser';
import { drawLogo } from '../../dev/seed/logo.js';
import { CONTRACT_PATH } from '../../src/http/contract.js';

const IMAGE_FILE = drawLogo();
const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'];

function describeOperation(path, method, operation) {
  const requiredQuery = (operation.parameters ?? []).filter(
    parameter => parameter.in === 'query' && parameter.required,
  );
  const content = operation.requestBody?.content ?? {};
  const [media] = Object.values(content);
  return {
    ...operation,
    name: `${method.toUpperCase()} ${path}`,
    path,
    method,
    isPublic: operation.security?.length === 0,
    roles:
      operation['x-roles'] ??
      (method === 'get' ? ['client', 'advisor'] : ['client']),
    pathParameters: [...path.matchAll(/{(\w+)}/g)].map(match => match[1]),
    exampleQuery: Object.fromEntries(
      requiredQuery.map(parameter => [parameter.name, parameter.example]),
    ),
    isUpload: 'multipart/form-data' in content,
    bodySchema: media?.schema,
    exampleBody: media?.example,
  };
}

/** Lists every operation of openapi.yaml, so that table-driven tests cover a route as soon as it is declared. */
export async function listOperations() {
  const { paths } = await SwaggerParser.dereference(CONTRACT_PATH);
  return Object.entries(paths).flatMap(([path, pathItem]) =>
    HTTP_METHODS.filter(method => pathItem[method]).map(method =>
      describeOperation(path, method, pathItem[method]),
    ),
  );
}

/** Sends `query` and `body` to the operation, with path parameters from `ids`. An upload gets an image. */
export function sendRequest(actor, operation, { ids, query, body }) {
  const path = operation.path.replace(/{(\w+)}/g, (_match, name) => ids[name]);
  const request = actor[operation.method](path).query(query);
  return operation.isUpload
    ? request.field(body ?? {}).attach('file', IMAGE_FILE, 'example.png')
    : request.send(body);
}

export function sendExample(actor, operation, ids) {
  return sendRequest(actor, operation, {
    ids,
    query: operation.exampleQuery,
    body: operation.exampleBody,
  });
}
