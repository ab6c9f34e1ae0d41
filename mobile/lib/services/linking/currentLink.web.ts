export function currentLink() {
  // Two slashes would name another host.
  const path = location.pathname.replace(/^\/+/, '/');
  return path === '/' ? null : path + location.search;
}
