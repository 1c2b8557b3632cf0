export default {
  title: 'Route',
  currentLocation: 'Current location',
  notChosen: 'Not chosen',
  choose: 'Choose',
  change: 'Change',
  loading: 'Finding a route',
  startGuidance: 'Start',
  starting: 'Starting',
  start: {
    caption: 'From',
    change: 'Change start',
    entranceCaption: 'Leaving by',
    changeEntrance: 'Change exit',
    entranceTitle: 'Leave by which exit?',
  },
  destination: {
    caption: 'To',
    choose: 'Choose destination',
    change: 'Change destination',
    entranceCaption: 'Entrance',
    changeEntrance: 'Change entrance',
    entranceTitle: 'Which entrance?',
  },
  summary: {
    spoken: '{{destination}}: {{length}}. {{crosswalks}}, {{stairs}}.',
    changed: 'The route has changed.',
    crosswalks_one: 'Crosswalk',
    crosswalks_other: 'Crosswalks',
    crosswalkCount_one: '{{count}} crosswalk',
    crosswalkCount_other: '{{count}} crosswalks',
    stairs: 'Mapped stairs',
    stairsCount_zero: 'no mapped stairs',
    stairsCount_one: '{{count}} set of stairs',
    stairsCount_other: '{{count}} sets of stairs',
    preview_one: 'Preview {{count}} step',
    preview_other: 'Preview {{count}} steps',
  },
  note: {
    unmarkedCrossing_one: 'No crosswalk at one road crossing.',
    unmarkedCrossing_other: 'No crosswalk at {{count}} road crossings.',
    roadMedian: '$t(place:roadMedianWarning)',
    entranceUnknown:
      '$t(place:entrance.unknown). $t(place:entrance.unknownDetail)',
    entranceSteps: 'This entrance has steps.',
    underground:
      'Part of the way is below ground, where guidance can lose your location.',
    sharedStreet: 'Part of the way is shared with cars.',
    inferredSidewalk:
      'Some sidewalks are not on the map. The route assumes one beside the road.',
  },
  problem: {
    no_destination: {
      title: 'Choose where to go',
      body: 'Pick a saved place, or search near your start.',
    },
    location_blocked: {
      title: 'Precise location needed',
      body: 'For guidance, turn it on in the system settings. You can still choose a start and preview the route.',
    },
    waiting_for_fix: {
      title: 'Finding your location',
      body: 'It is too uncertain to tell which side of the road you are on. Wait outdoors, or start from a nearby place or subway exit.',
    },
    start_outside: {
      title: 'No guidance here yet',
      body: 'Your start is outside the service areas. Nearby places still work.',
    },
    destination_outside: {
      title: 'No guidance there yet',
      body: 'Your destination is outside the service areas. Nearby places still work.',
    },
    both_outside: {
      title: 'No guidance here yet',
      body: 'Your start and destination are outside the service areas. Nearby places still work.',
    },
    outside_service_area: {
      title: 'No guidance here yet',
      body: 'Your start or destination is outside the service areas. Nearby places still work.',
    },
    already_there: {
      title: 'You are already there',
      body: 'Your destination is only a few steps away.',
    },
    same_position: {
      title: 'Nothing to walk',
      body: 'Your start and destination are in the same spot.',
    },
    offline: {
      title: 'Route unavailable offline',
      body: 'Finding a route needs the internet. Check your connection and try again.',
    },
    no_route: {
      title: 'No walking route found',
      body: 'No mapped path joins these two places within the service areas. Try a closer start or another entrance.',
    },
    server_busy: {
      title: 'Route unavailable right now',
      body: 'The route service could not answer. Try again in a moment.',
    },
  },
  caveat: {
    location_blocked:
      'You can preview this route. To start it, turn on precise location.',
    location_uncertain:
      'Location uncertain. Start is on hold until it is found again.',
    far_from_start: 'You are {{distance}} from this start.',
    farFromStartOffer: 'Preview the steps, or get a route from here.',
    cleared: 'Ready to start.',
  },
  remedy: {
    chooseStart: 'Choose a start',
    chooseDestination: 'Find a place',
    seeServiceAreas: 'See service areas',
    retry: '$t(common:retry)',
    routeFromHere: 'Route from here',
  },
  shortRemedy: {
    chooseStart: 'Pick start',
    chooseDestination: 'Search',
    seeServiceAreas: 'See areas',
    retry: '$t(common:retry)',
  },
  picker: {
    title: {start: 'From', destination: 'To'},
    saved: 'Saved places',
    exits: 'Subway exits nearby',
    nearby: 'Places nearby',
    hint: 'Places that you save appear here too.',
  },
  steps: {
    title: 'Steps',
    number: 'Step {{number}}',
    distanceToNext: '{{distance}} to the next step.',
    readAloud: 'Listen',
    stopReading: 'Stop',
    stopped: 'Stopped reading',
  },
};
