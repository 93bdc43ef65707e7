const stackFrames = (error) => error.stack?.split('\n').filter((line) => /^\s+at /.test(line));

// Addresses, query strings and error messages can all quote personal data, so none is logged.
export const loggerOptions = (level) => ({
  level,
  serializers: {
    req: (request) => ({ method: request.method, route: request.routeOptions.url }),
    err: (error) => error && { type: error.name, code: error.code, stack: stackFrames(error) },
  },
});
