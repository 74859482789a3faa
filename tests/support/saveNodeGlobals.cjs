// The preset replaces these with React Native's, which have no network under Jest. setUpPhone restores them.
const { fetch, Headers, Request, Response, FormData, Blob, URL, URLSearchParams, TextDecoder } = globalThis;
globalThis.nodeGlobals = {
  fetch,
  Headers,
  Request,
  Response,
  FormData,
  Blob,
  URL,
  URLSearchParams,
  TextDecoder,
};
