#!/usr/bin/env bash
# Runs a command beside a throwaway PostgreSQL on loopback, named by
# TEST_DATABASE_URL. It also speaks TLS, under the CA in TEST_DATABASE_CA.
#
#   scripts/with-postgres.sh npx vitest run backend
set -euo pipefail

[ $# -gt 0 ] || { echo "Usage: $0 COMMAND [ARGUMENT...]" >&2; exit 2; }

# Debian keeps PostgreSQL's own programs off the PATH.
for folder in /usr/lib/postgresql/*/bin; do PATH=$PATH:$folder; done
command -v initdb >/dev/null || { echo "Install PostgreSQL first." >&2; exit 2; }
command -v openssl >/dev/null || { echo "Install OpenSSL 3 first." >&2; exit 2; }

work=$(mktemp -d)

# PostgreSQL refuses to run as root.
as_postgres() (
  cd "$work"
  if [ "$(id -u)" = 0 ]; then runuser -u postgres -- "$@"; else "$@"; fi
)

stop() {
  as_postgres "$(command -v pg_ctl)" -D pg -m immediate stop >/dev/null 2>&1 || true
  rm -rf "$work"
}
trap stop EXIT

pg_port=$(node -e '
  const server = net.createServer().listen(0, "127.0.0.1", () => {
    console.log(String(server.address().port));
    server.close();
  });')
secret=$(node -p 'crypto.randomUUID()')
export TEST_DATABASE_URL=postgres://psf:$secret@127.0.0.1:$pg_port/postgres

echo "$secret" >"$work/secret"
certify() {
  openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes \
    -subj "/CN=$1" -out "$work/$1.pem" -keyout "$work/$1.key" "${@:2}" 2>/dev/null
}
certify ca
certify postgres -CA "$work/ca.pem" -CAkey "$work/ca.key" \
  -addext subjectAltName=IP:127.0.0.1 -addext basicConstraints=CA:FALSE
export TEST_DATABASE_CA=$work/ca.pem

[ "$(id -u)" != 0 ] || chown -R postgres "$work"
as_postgres "$(command -v initdb)" -D pg -U psf --pwfile=secret -A scram-sha-256 \
  -E UTF8 --locale=C --no-sync >/dev/null
as_postgres "$(command -v pg_ctl)" -D pg -l pg.log -w start \
  -o "-p $pg_port -c listen_addresses=127.0.0.1 -c unix_socket_directories=" \
  -o "-c ssl=on -c ssl_cert_file=../postgres.pem -c ssl_key_file=../postgres.key" >/dev/null

"$@"
