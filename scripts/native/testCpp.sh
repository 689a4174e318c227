#!/usr/bin/env bash
# Builds and runs the C++ tests of both modules under AddressSanitizer and UBSan.
set -euo pipefail
cd "$(dirname "$0")/../.."

for module_name in analysis media; do
  build_directory=build/$module_name-tests
  target_name=phonolith-$module_name-tests
  cmake -S "modules/$module_name" -B "$build_directory" --log-level=WARNING \
    -DPHONOLITH_TESTS=ON -DPHONOLITH_SANITIZE=ON -DCMAKE_RULE_MESSAGES=OFF
  cmake --build "$build_directory" --target "$target_name" --parallel "$(getconf _NPROCESSORS_ONLN)"
  "$build_directory/$target_name"
done
