name: Android app

on:
  push:
    tags: ['v*']
  workflow_dispatch:

permissions:
  contents: read

env:
  CREDIT_BOOK_SERVER: ${{ vars.CREDIT_BOOK_SERVER }}
  MAP_COUNTRIES: ${{ vars.MAP_COUNTRIES }}

jobs:
  checks:
    uses: ./.github/workflows/release-checks.yml

  apk:
    needs: checks
    runs-on: ubuntu-24.04
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci
      - run: npm run map:streets

      - name: Write the optional keystore and Firebase config
        env:
          KEYSTORE: ${{ secrets.ANDROID_KEYSTORE_BASE64 }}
          FIREBASE: ${{ secrets.ANDROID_FIREBASE_CONFIG }}
        run: |
          if [ -n "$KEYSTORE" ]; then
            printf %s "$KEYSTORE" | base64 --decode > "$RUNNER_TEMP/release.keystore"
            echo "CREDIT_BOOK_KEYSTORE=$RUNNER_TEMP/release.keystore" >> "$GITHUB_ENV"
          else
            echo '::warning::No keystore is set, so the APK is unsigned.'
          fi
          if [ -n "$FIREBASE" ]; then
            printf %s "$FIREBASE" > app/android/app/google-services.json
          fi

      - name: Build the release APK
        working-directory: app/android
        env:
          CREDIT_BOOK_BUILD: ${{ github.run_number }}
          CREDIT_BOOK_KEYSTORE_PASSWORD: ${{ secrets.CREDIT_BOOK_KEYSTORE_PASSWORD }}
          CREDIT_BOOK_KEY_ALIAS: ${{ secrets.CREDIT_BOOK_KEY_ALIAS }}
          CREDIT_BOOK_KEY_PASSWORD: ${{ secrets.CREDIT_BOOK_KEY_PASSWORD }}
        run: ./gradlew assembleRelease --no-daemon -PreactNativeArchitectures=armeabi-v7a,arm64-v8a

      - uses: actions/upload-artifact@v4
        with:
          name: credit-book-android
          path: app/android/app/build/outputs/apk/release/*.apk
          if-no-files-found: error
