import SwaggerParser from '@apidevtools/swagger-parser';
import { CONTRACT_PATH } from '../../src/http/contract.js';

const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'];

function describeOperation(path, method, operation) {
  const requiredQuery = (operation.parameters ?? []).filter(
    parameter => parameter.in === 'query' && parameter.required,
  );
  return {
    ...operation,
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
    exampleBody: operation.requestBody?.content['application/json']?.example,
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

/** Sends the operation's example request, with path parameters from `ids`. An upload gets a small PDF. */
export function sendExample(actor, operation, ids) {
  const path = operation.path.replace(/{(\w+)}/g, (_match, name) => ids[name]);
  const request = actor[operation.method](path).query(operation.exampleQuery);
  const upload = operation.requestBody?.content['multipart/form-data'];
  return upload
    ? request
        .field(upload.example ?? {})
        .attach('file', Buffer.from('%PDF-1.4\n'), 'example.pdf')
    : request.send(operation.exampleBody);
}
