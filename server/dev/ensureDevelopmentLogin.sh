#!/usr/bin/env bash
# Makes the default development login work on a local Debian PostgreSQL.
# Runs as root. It sets a missing password and never replaces an existing one.
set -euo pipefail
cd /

can_log_in() {
  PGPASSWORD=postgres psql --host=localhost --username=postgres --command='SELECT 1' &>/dev/null
}

run_as_superuser() {
  runuser -u postgres -- psql --tuples-only --no-align --command="$1"
}

if can_log_in; then
  exit 0
fi
if [ "$(run_as_superuser "SELECT rolpassword IS NULL FROM pg_authid WHERE rolname = 'postgres'")" = t ]; then
  run_as_superuser "ALTER ROLE postgres PASSWORD 'postgres'"
fi
if ! can_log_in; then
  echo 'PostgreSQL at localhost:5432 refuses the development login; set DATABASE_URL' >&2
  exit 1
fi
