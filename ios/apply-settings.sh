#!/bin/sh
# An Xcode build phase: checks a release's settings, and bundles the optional
# Maps key and Firebase file that AppDelegate looks for.
set -eu

settings="$SRCROOT/../.env.phone"
[ -f "$settings" ] || settings="$settings.example"
resources="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"

setting() {
  sed -nE "s/^(export +)?$1 *=//p" "$settings" | tail -n 1 | tr -d "\"' \r\n"
}

fail() {
  echo "error: $1" >&2
  exit 1
}

if [ "$CONFIGURATION" = Release ]; then
  host=$(setting API_URL | sed -nE 's|^https://([^/:]+).*|\1|p')
  [ -n "$host" ] || fail "A release needs an https API_URL in .env.phone."
  [ "${PASSKEY_DOMAIN:-}" = "$host" ] ||
    fail "Set PASSKEY_DOMAIN = $host in ios/Signing.local.xcconfig."
fi

setting GOOGLE_MAPS_IOS_KEY >"$resources/GoogleMapsKey.txt"

rm -f "$resources/GoogleService-Info.plist"
if [ -f "$SRCROOT/GoogleService-Info.plist" ]; then
  cp "$SRCROOT/GoogleService-Info.plist" "$resources/"
fi
