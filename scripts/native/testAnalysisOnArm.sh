#!/usr/bin/env bash
# Cross-compiles the analysis core for aarch64 and runs its tests under emulation, which covers
# the NEON paths. Requires Debian's g++-aarch64-linux-gnu, qemu-user and doctest-dev.
set -euo pipefail
cd "$(dirname "$0")/../.."

build_directory=build/analysis-aarch64
cmake -S modules/analysis -B "$build_directory" -DPHONOLITH_TESTS=ON \
  -DCMAKE_SYSTEM_NAME=Linux -DCMAKE_SYSTEM_PROCESSOR=aarch64 \
  -DCMAKE_CXX_COMPILER=aarch64-linux-gnu-g++
cmake --build "$build_directory" --target phonolith-analysis-tests --parallel 2
qemu-aarch64 -L /usr/aarch64-linux-gnu "$build_directory/phonolith-analysis-tests" "$@"
