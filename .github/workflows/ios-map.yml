name: iOS map

# A tag's run can read the cache of main, but not another tag's. So run this on main after changing the map.
on:
  workflow_call:
  workflow_dispatch:

permissions:
  contents: read

env:
  MAP_COUNTRIES: ${{ vars.MAP_COUNTRIES }}

jobs:
  draw:
    runs-on: ubuntu-24.04
    timeout-minutes: 340
    env:
      SHEETS_KEY: ios-sheets-${{ github.run_id }}-${{ github.run_attempt }}
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - run: npm ci
      - run: npm run map:streets
      - run: node tools/setup/browser.mjs

      - uses: actions/cache/restore@v4
        with:
          path: app/map-pack/ios.sheets
          key: ${{ env.SHEETS_KEY }}
          restore-keys: ios-sheets-
      - name: Draw the tiles that the cache lacks
        # Ends before the job does, so that the sheets so far are saved and a rerun goes on from them.
        timeout-minutes: 300
        run: npm run map:pack -- --ios --require-streets
      - uses: actions/cache/save@v4
        if: always()
        with:
          path: app/map-pack/ios.sheets
          key: ${{ env.SHEETS_KEY }}

      - name: Pack the tiles, with the sources that their stamp names
        run: tar -cf ios-map.tar map-sources app/map-pack/ios app/map-pack/ios.stamp
      - uses: actions/upload-artifact@v4
        with:
          name: ios-map
          path: ios-map.tar
          overwrite: true
          if-no-files-found: error
