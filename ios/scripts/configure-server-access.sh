#!/bin/sh
# Debug builds may use HTTP on the local network. Other builds need an HTTPS server address.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  /usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking true' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
elif ! grep -Eqs "^SERVER_URL=[\"']?https://" "$SRCROOT/../${ENVFILE:-.env}"; then
  echo "error: SERVER_URL in ${ENVFILE:-.env} must start with https://." >&2
  exit 1
fi
