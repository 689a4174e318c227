#!/usr/bin/env bash
# Checks the phone-only sources of modules/media, android/ and the Skia patch without a phone SDK.
# Requires g++, ktlint, and a JDK at JAVA_HOME.
set -euo pipefail
cd "$(dirname "$0")/../.."

temporary_directory=$(mktemp -d)
trap 'rm -r "$temporary_directory"' EXIT

echo 'Checking that the generated Nitro code is current'
(cd modules/media && npx nitrogen src --out "$temporary_directory/generated" --log-level error)
diff --recursive modules/media/nitrogen/generated "$temporary_directory/generated"

echo 'Checking the JNI binding'
g++ -std=c++20 -fsyntax-only -Wall -Wextra -Werror -I modules/media/cpp \
  -isystem "$JAVA_HOME/include" -isystem "$JAVA_HOME/include/$(uname | tr '[:upper:]' '[:lower:]')" \
  modules/media/android/src/main/cpp/MediaCoreJni.cpp

echo 'Checking the Skia patch'
skia_directory=node_modules/@shopify/react-native-skia/cpp
react_directory=node_modules/react-native/ReactCommon
# The patched header relies on what the library includes before it.
printf '#include <%s>\n' cstdarg optional JsiSkColor.h JsiSkPoint.h JsiSkVertices.h |
  g++ -std=c++20 -fsyntax-only -w -x c++ - \
    -I $skia_directory -I $skia_directory/api -I $skia_directory/jsi -I $skia_directory/rnskia \
    -I $skia_directory/skia -I $skia_directory/utils \
    -I $react_directory/jsi -I $react_directory/callinvoker

echo 'Checking Kotlin'
ktlint 'android/app/src/**/*.kt' 'modules/*/android/src/**/*.kt'
