/**
 * Passes the fake backend's requests for one path through `intercept`, which is
 * given a function that delivers the request. Returns a function that ends this.
 */
export function interceptPath(backend, path, intercept) {
  const { send } = backend;
  backend.send = (request) => {
    const deliver = () => send.call(backend, request);
    return request.path === path ? intercept(deliver) : deliver();
  };
  return () => void (backend.send = send);
}

export const loseRequest = () => Promise.reject(new Error('Lost'));

export const loseReply = (deliver) => deliver().then(loseRequest);
