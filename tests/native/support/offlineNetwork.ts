/** Firestore's transport on a phone. A request never completes, as on a stalled connection. */
class StalledRequest {
  readyState = 0;
  status = 0;
  open() {}
  setRequestHeader() {}
  send() {}
  abort() {}
}

Object.assign(globalThis, {
  XMLHttpRequest: StalledRequest,
  fetch: () => Promise.reject(new TypeError('Network request failed')),
});
