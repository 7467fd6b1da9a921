import pinoHttp from 'pino-http';

/** Logs the route pattern, never the URL or headers: those hold tokens and search text. */
export function createRequestLogger(logger) {
  const describeRequest = (request, response, { responseTime }) => ({
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    userId: request.user?.id,
    responseTime,
  });
  return pinoHttp({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, details) =>
      describeRequest(request, response, details),
  });
}
