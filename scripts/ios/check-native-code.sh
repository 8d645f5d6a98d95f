#!/usr/bin/env bash
# Checks the native code without Apple's SDK. Needs `swift`, `swiftc`, `clang`
# and the GNUstep Base headers.
set -euo pipefail
cd "$(dirname "$0")/../.."

swift_files=()
while IFS= read -r file; do
  swift_files+=("$file")
done < <(find ios -name '*.swift' -not -path 'ios/Pods/*' -not -path 'ios/build/*' -not -path '*/.build/*')

echo "Checking the syntax and format of ${#swift_files[@]} Swift files"
swiftc -frontend -parse "${swift_files[@]}"
swift format lint --strict "${swift_files[@]}"

bash scripts/ios/check-adapters.sh

echo "Testing DaydockKit"
swift test --package-path ios/DaydockKit --scratch-path build/swift \
  --disable-xctest -Xswiftc -warnings-as-errors
