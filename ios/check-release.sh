#!/bin/bash
# An Xcode build phase. Fails unless the server address and the map tiles are fit for a release.
set -e

if [[ "$CONFIGURATION" == Debug ]]; then
  exit 0
fi

source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
cd "$SRCROOT/.."
source config/release.env
"$NODE_BINARY" --import tsx scripts/release/main.ts --platform=ios --api-url="$API_URL"
