name: iOS app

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

  map:
    uses: ./.github/workflows/ios-map.yml

  archive:
    needs: [checks, map]
    runs-on: macos-26
    timeout-minutes: 180
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          working-directory: app
          bundler-cache: true
      - run: npm ci
      - uses: actions/download-artifact@v5
        with:
          name: ios-map
      - run: tar -xf ios-map.tar

      - name: Write the optional Firebase config
        env:
          FIREBASE: ${{ secrets.IOS_FIREBASE_CONFIG }}
        run: |
          if [ -n "$FIREBASE" ]; then
            printf %s "$FIREBASE" > app/ios/CreditBook/GoogleService-Info.plist
          fi

      - name: Build an unsigned release archive
        working-directory: app/ios
        run: |
          bundle exec pod install
          xcodebuild archive -workspace CreditBook.xcworkspace -scheme CreditBook \
            -configuration Release -destination generic/platform=iOS \
            -archivePath build/CreditBook.xcarchive \
            CURRENT_PROJECT_VERSION="$GITHUB_RUN_NUMBER" CODE_SIGNING_ALLOWED=NO
          # An artifact loses file modes, which a tarball keeps.
          tar -czf build/CreditBook.xcarchive.tgz -C build CreditBook.xcarchive

      - uses: actions/upload-artifact@v4
        with:
          name: credit-book-ios
          path: app/ios/build/CreditBook.xcarchive.tgz
          if-no-files-found: error
