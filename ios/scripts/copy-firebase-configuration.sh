#!/bin/sh
# Crash reporting is optional, so the project does not list this file among its resources.
set -eu

source_path="$SRCROOT/Shelfround/GoogleService-Info.plist"
output_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"

rm -f "$output_directory/GoogleService-Info.plist"
if [ -f "$source_path" ]; then
  mkdir -p "$output_directory"
  cp "$source_path" "$output_directory"
fi
