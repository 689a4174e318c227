#!/usr/bin/env bash
# Builds both release bundles as Gradle and Xcode do, and compiles them to Hermes bytecode.
set -euo pipefail
cd "$(dirname "$0")/../.."

export EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 EXPO_UNSTABLE_HEADLESS=1
output_directory=$(mktemp -d)
trap 'rm -r "$output_directory"' EXIT

case $(uname) in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

for platform in android ios; do
  bundle=$output_directory/$platform.js
  npx expo export:embed --platform $platform --dev false --minify false --entry-file index.js \
    --bundle-output "$bundle" --sourcemap-output "$bundle.map"
  $hermesc -O -w -emit-binary -out "$bundle.hbc" "$bundle"

  node -e '
    const { sources } = JSON.parse(fs.readFileSync(process.argv[1]))
    const developmentSources = sources.filter((source) =>
      /^\/(dev|scripts|test)\//.test(source.replace(process.cwd(), "")))
    assert.deepEqual(developmentSources, [], "The release bundle contains development code")
  ' "$bundle.map"
  echo "$platform: $(wc -c < "$bundle.hbc") bytes of bytecode"
done
