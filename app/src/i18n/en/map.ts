export const map = {
  credit: '© OpenMapTiles © OpenStreetMap contributors',
  placesCredit: 'Places: GeoNames, OpenStreetMap, Who’s On First, dr5hn',
  unavailable: 'The map could not be shown.',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  myLocation: 'My location',
  pin: 'The shop’s pin',
  near: 'Near {{area, isolate}}',
  noPlace:
    'No area by that name. Try another spelling, or a larger area nearby.',
  country: {
    KW: 'Kuwait',
    BH: 'Bahrain',
    OM: 'Oman',
    JO: 'Jordan',
    TN: 'Tunisia',
    LY: 'Libya',
    IQ: 'Iraq',
  },
  position: {
    timeout:
      'Finding your location took too long. Try again outdoors or by a window.',
    unavailable:
      'Your location could not be found. Check that location is switched on.',
  },
  picker: {
    title: 'Shop location',
    map: 'Map for placing the pin',
    search:
      'Search for an area, or paste a map link, coordinates or a plus code',
    searchShort: 'Area, map link or plus code',
    searchShortest: 'Area or link',
    paste: 'Paste a location',
    nothingCopied: 'Nothing to paste. Copy a map link or coordinates first.',
    putPinHere: 'Put the pin here',
    lookThere: 'Show it on the map',
    wideView: 'This link shows a wide area, not a shop',
    area: 'Your area',
    where: 'Where is your shop’s door?',
    ways: 'Use your location if you are there now, or search for your area and tap the map.',
    findDoorIn: 'Find your door in {{area, isolate}}',
    tapDoor: 'Zoom in, then tap it to place the pin.',
    placed: 'Pin placed',
    inSea: 'In the sea',
    adjust: 'Tap the map, or hold and drag the pin.',
    accurate: 'Your location, accurate to {{distance}}.',
    rough: 'Only accurate to {{distance}}. Check the pin.',
    noStreets:
      'This map has no streets here. Your location or a pasted map link will still be exact.',
    undo: 'Undo',
    confirm: 'Use this location',
    discardTitle: 'Discard the new pin?',
  },
  refused: {
    short_link:
      'A short link holds no coordinates. Open it in your map app, press and hold on your shop, then copy the two numbers that appear and paste them here.',
    link_without_place:
      'This link does not say where the place is. In your map app, press and hold on your shop, then copy the two numbers that appear and paste them here.',
    code_needs_area:
      'Add the area after this plus code, as in 83QG+26 Salmiya.',
    out_of_range:
      'These numbers are out of range. Check that they were copied whole: latitude first, then longitude.',
    not_a_location:
      'Enter an area’s name, a map link, a plus code, or coordinates such as 29.3375, 48.0756.',
  },
  doubt: {
    at_sea: {
      title: 'The pin is in the sea',
      message: 'It is well away from the shore. Is your shop really there?',
    },
    off_the_map: {
      title: 'The pin is outside our map',
      message:
        'We cannot check this spot. If you typed coordinates, make sure that latitude came first.',
    },
    moved_far: {
      title: 'Has your shop moved?',
      message:
        'The pin is {{distance}} from your saved location. Customers will be directed to the new spot.',
    },
    keep: 'Use it anyway',
    lookAgain: 'Look again',
  },
  nearby: {
    map: 'Map of nearby shops',
    locating: 'Finding where you are…',
    search: 'City or area',
    searchHelp: 'Type your city or area to see the shops around it.',
    locate: 'Use my location',
    aroundYou: 'Shops near you',
    aroundPlace: 'Shops near {{area, isolate}}',
    none: 'No shops within {{km, digits}}\u00a0km',
    noneHelp: 'Shops that use Credit Book appear here.',
    offline: 'Nearby needs a connection',
    allShops: 'All nearby shops',
  },
  crop: {
    stage: 'The part of your picture that customers see',
    help: 'Customers see this square. Drag the picture to move it.',
    whole: 'Whole picture',
    fill: 'Fill the square',
    framing: 'How the picture fits',
  },
};
