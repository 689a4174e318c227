#!/usr/bin/env bash
# Checks the Nitro binding of modules/analysis without a phone SDK: the generated code is current,
# and the C++ compiles against the Nitro and jsi headers.
set -euo pipefail
cd "$(dirname "$0")/../.."

module_directory=modules/analysis
generated_directory=$module_directory/nitrogen/generated
temporary_directory=$(mktemp -d)
trap 'rm -r "$temporary_directory"' EXIT

(cd $module_directory && npx nitrogen src --out "$temporary_directory/generated" --log-level error)
diff --recursive $generated_directory "$temporary_directory/generated"

# Native builds expose every Nitro header in one flat directory.
mkdir "$temporary_directory/NitroModules"
find node_modules/react-native-nitro-modules/cpp -name '*.hpp' -exec cp {} "$temporary_directory/NitroModules" \;

g++ -std=c++20 -fsyntax-only -Wall -Wextra -Werror -Wno-unknown-pragmas \
  -isystem "$temporary_directory" \
  -isystem node_modules/react-native/ReactCommon/jsi \
  -isystem $generated_directory/shared/c++ \
  -I $module_directory/cpp \
  $module_directory/binding/*.cpp $generated_directory/shared/c++/*.cpp
