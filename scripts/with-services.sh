#!/usr/bin/env bash
# Runs a command beside a throwaway PostgreSQL and S3 server (SeaweedFS) on
# loopback, named by the TEST_ variables. Needs initdb, weed and curl.
#
#   scripts/with-services.sh npx vitest run backend
set -euo pipefail

[ $# -gt 0 ] || { echo "Usage: $0 COMMAND [ARGUMENT...]" >&2; exit 2; }

for program in weed curl; do
  command -v $program >/dev/null || { echo "Install $program first." >&2; exit 2; }
done

work=$(mktemp -d)
weed_pid=

stop() {
  [ -z "$weed_pid" ] || { kill -KILL "$weed_pid" && wait "$weed_pid"; } 2>/dev/null || true
  rm -rf "$work"
}
trap stop EXIT

read -r s3_port s3_rpc master master_rpc volume volume_rpc filer filer_rpc < <(
  node -e '
    const servers = Array.from({ length: 8 }, () => net.createServer());
    Promise.all(servers.map((s) => events.once(s.listen(0, "127.0.0.1"), "listening")))
      .then(() => console.log(servers.map((s) => s.address().port).join(" ")))
      .then(() => servers.forEach((s) => s.close()));'
)
secret=$(node -p 'crypto.randomUUID()')

export TEST_S3_ENDPOINT=http://127.0.0.1:$s3_port
export TEST_S3_BUCKET=psf-test
export TEST_S3_ACCESS_KEY_ID=psf
export TEST_S3_SECRET_ACCESS_KEY=$secret

mkdir "$work/s3"
cat >"$work/s3.json" <<JSON
{"identities": [{"name": "psf", "actions": ["Admin", "Read", "Write"],
  "credentials": [{"accessKey": "psf", "secretKey": "$secret"}]}]}
JSON
# Each test has a bucket, and by default each bucket would take seven volumes.
export WEED_MASTER_VOLUME_GROWTH_COPY_1=1
weed server -dir="$work/s3" -ip=127.0.0.1 -ip.bind=127.0.0.1 \
  -master.port="$master" -master.port.grpc="$master_rpc" -master.volumeSizeLimitMB=64 \
  -volume.port="$volume" -volume.port.grpc="$volume_rpc" -volume.max=1000 -volume.minFreeSpace=100MiB \
  -filer.port="$filer" -filer.port.grpc="$filer_rpc" -filer.localSocket="$work/filer.sock" \
  -s3 -s3.port="$s3_port" -s3.port.grpc="$s3_rpc" -s3.port.iceberg=0 \
  -s3.config="$work/s3.json" -s3.localSocket="$work/s3.sock" >"$work/s3.log" 2>&1 &
weed_pid=$!

s3_put() {
  curl -fs -m 20 -o /dev/null -X PUT --noproxy '*' --aws-sigv4 aws:amz:us-east-1:s3 \
    -u "psf:$secret" -H 'x-amz-content-sha256: UNSIGNED-PAYLOAD' "$@"
}
# The server answers some time before it can store anything.
until
  s3_put "$TEST_S3_ENDPOINT/$TEST_S3_BUCKET" || true
  s3_put "$TEST_S3_ENDPOINT/$TEST_S3_BUCKET/ready" -d ready
do
  if [ $SECONDS -gt 120 ] || ! kill -0 "$weed_pid" 2>/dev/null; then
    tail -n 20 "$work/s3.log" >&2
    echo "SeaweedFS did not start." >&2
    exit 1
  fi
  sleep 0.5
done

"$(dirname "$0")/with-postgres.sh" "$@"
