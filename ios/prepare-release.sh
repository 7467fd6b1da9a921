#!/bin/sh
# An Xcode build phase that runs after Info.plist has been copied into the app.
set -eu
[ "$CONFIGURATION" = Release ] || exit 0

if ! grep -qs '^API_URL=https://' "$SRCROOT/../.env.production"; then
  echo 'error: Expected an https API_URL in .env.production' >&2
  exit 1
fi

# Only debug builds reach Metro and the dev server over plain HTTP.
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
