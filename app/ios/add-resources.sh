#!/bin/bash
# An Xcode build phase: adds to the app what is generated, or kept out of the repository.
set -euo pipefail

app="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
mode=release
if [ "$CONFIGURATION" = Debug ]; then mode=debug; fi

# Xcode's PATH has no npm.
PATH="$(dirname "$NODE_BINARY"):$PATH"
(cd "$SRCROOT/../.." && npm run phone:prepare -- ios "$mode")
rsync -a --delete "$SRCROOT/../map-pack/ios/map/" "$app/map/"

firebase_config="$SRCROOT/CreditBook/GoogleService-Info.plist"
if [ -f "$firebase_config" ]; then cp "$firebase_config" "$app/"; fi

# Metro and a local server speak clear-text HTTP, which a release refuses.
if [ "$mode" = debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
