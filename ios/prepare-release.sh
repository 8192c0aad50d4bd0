#!/bin/sh
# Xcode build phase: checks the settings of a release build and disables cleartext traffic in it.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

case "${API_URL:-}" in
  https://*) ;;
  *)
    echo "error: API_URL is \"${API_URL:-}\"; a release build requires an https:// origin in .env" >&2
    exit 1
    ;;
esac

for setting_name in LINK_HOST GOOGLE_MAPS_IOS_API_KEY GOOGLE_WEB_CLIENT_ID GOOGLE_IOS_CLIENT_ID GOOGLE_IOS_URL_SCHEME; do
  if [ -z "$(printenv "$setting_name")" ]; then
    echo "error: $setting_name is empty; a release build requires it in .env" >&2
    exit 1
  fi
done

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
