const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

/** Converts an HTTP request for `FakeApi`. Its `route` has the form `PUT /roles/:id`. */
const parseRequest = ({method, url, authorization, body}) => {
  const {pathname, searchParams} = new URL(url, 'http://localhost');
  return {
    route: `${method.toUpperCase()} ${pathname.replace(UUID_PATTERN, ':id')}`,
    id: pathname.match(UUID_PATTERN)?.[0],
    query: Object.fromEntries(searchParams),
    token: authorization?.replace('Bearer ', ''),
    body,
  };
};

module.exports = parseRequest;
