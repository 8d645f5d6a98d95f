#!/usr/bin/env bash
# Type-checks each Objective-C++ TurboModule against the codegen output and
# React Native's headers, with GNUstep in place of Apple's Foundation.
set -euo pipefail
cd "$(dirname "$0")/../.."

react_native="$PWD/node_modules/react-native"
output_directory="$(mktemp -d)"
trap 'rm -r "$output_directory"' EXIT

# The command exits with 0 after an error, so the header is the proof of success.
npx react-native codegen --platform ios --source app --outputPath "$output_directory" \
  >"$output_directory/codegen.log"
codegen_directory="$output_directory/build/generated/ios/ReactCodegen"
if [[ ! -e "$codegen_directory/DaydockSpec/DaydockSpec.h" ]]; then
  cat "$output_directory/codegen.log" >&2
  exit 1
fi

# Usage: link_headers <import_prefix> <directory_in_react_native>...
# Repeats the layout that CocoaPods gives the headers.
link_headers() {
  local target_directory="$output_directory/include/$1"
  shift
  mkdir -p "$target_directory"
  for directory in "$@"; do
    ln -sf "$react_native/$directory"/*.h "$target_directory"
  done
}

link_headers FBLazyVector Libraries/FBLazyVector/FBLazyVector
link_headers RCTDeprecation ReactApple/Libraries/RCTFoundation/RCTDeprecation/Exported
link_headers RCTRequired Libraries/Required
link_headers RCTTypeSafety Libraries/TypeSafety
link_headers React React/Base ReactCommon/callinvoker/React ReactCommon/react/bridging/React \
  ReactCommon/react/debug/React ReactCommon/react/timing/React ReactCommon/react/nativemodule/core/React
link_headers ReactCommon ReactCommon/callinvoker/ReactCommon \
  ReactCommon/react/nativemodule/core/ReactCommon \
  ReactCommon/react/nativemodule/core/platform/ios/ReactCommon

# These are imported, but the adapters need nothing from them beyond ForwardDeclarations.h.
for header in UIKit/UIKit.h objc/blocks_runtime.h objc/runtime.h react/bridging/Dynamic.h; do
  install -D /dev/null "$output_directory/include/$header"
done

for adapter in ios/Daydock/*/*.mm; do
  echo "Type-checking $adapter"
  clang -fsyntax-only -x objective-c++ -std=c++20 -fobjc-arc -fblocks -fobjc-runtime=gnustep-2.0 \
    -DNDEBUG -Wall -Wmethod-signatures -Werror \
    -include scripts/ios/ForwardDeclarations.h \
    -isystem "$output_directory/include" -isystem "$codegen_directory" \
    -isystem "$react_native/ReactCommon" -isystem "$react_native/ReactCommon/jsi" \
    -isystem /usr/include/GNUstep -idirafter "$(gcc -print-file-name=include)" \
    "$adapter"
done
