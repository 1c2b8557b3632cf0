export default {
  saveFailed:
    'Settings could not be saved. They last until you close Gilnoon. Check the free space on this phone.',
  increase: '{{title}}, increase',
  decrease: '{{title}}, decrease',
  preview: 'Sample text',
  theme: {
    title: 'Theme',
    sample: 'Aa',
    dark: {text: 'Dark', label: 'High contrast dark'},
    light: {text: 'Light', label: 'High contrast light'},
    yellow: {text: 'Yellow', label: 'Yellow on black'},
  },
  textScale: {
    title: 'Text size',
    value: '{{value}}%',
    spokenValue: '{{value}} percent',
  },
  speechRate: {
    title: 'Speech rate',
    value: '{{value}}×',
    spokenValue: '{{value}} times',
  },
  announceEveryM: {
    title: 'Announce every',
    value: '{{value}}\u00A0m',
    spokenValue: '{{value}} meters',
  },
  offRouteM: {
    title: 'Off-route alert at',
    value: '{{value}}\u00A0m',
    spokenValue: '{{value}} meters',
  },
  mapVisible: {title: 'Map', on: 'Map on', off: 'Map off'},
  vibration: {title: 'Vibration', on: 'Vibration on', off: 'Vibration off'},
  speechTest: {
    label: 'Hear a test phrase',
    phrase:
      "Directions sound like this: 12 o'clock, 25 meters, then turn right.",
  },
  speechUnavailable: {
    no_engine:
      'This phone has no speech engine, so Gilnoon cannot speak. Install one in the text-to-speech settings.',
    no_voice:
      'This phone has no English voice, so Gilnoon cannot speak. Add one in the text-to-speech settings.',
  },
  patterns: {
    open: 'Try the patterns',
    title: 'Vibration patterns',
    introduction: 'Tap a pattern to feel it.',
    disabled: 'Vibration is off, so guidance will not use these.',
    turn_left: {title: 'Turn left', rhythm: 'Three pulses'},
    turn_right: {title: 'Turn right', rhythm: 'Two pulses'},
    hazard: {title: 'Crosswalk or stairs', rhythm: 'Five quick pulses'},
    off_route: {title: 'Off route', rhythm: 'One long buzz'},
    aligned: {title: 'Facing the route', rhythm: 'One short pulse'},
    arrival: {title: 'Arrived', rhythm: 'Short, then long'},
  },
  serviceAreas: {
    title: 'Service areas',
    introduction:
      'Guidance works within 1\u00A0km of these Seoul stations and in the districts below. Around and Search also work outside them.',
    current: 'You are here',
  },
  about: {
    title: 'About Gilnoon',
    version: 'Version {{version}}',
    limits: {
      title: 'What Gilnoon cannot know',
      paragraphs: [
        'It cannot see traffic, signal lights, roadworks or obstacles, and it never says that it is safe to cross. Keep using your cane or guide dog.',
        'It warns only of the crosswalks and stairs that are on the map. Some are missing, and most buildings have no mapped entrance.',
        'Between tall buildings your location can be tens of meters off, even on the other side of the road. Underground it is lost.',
      ],
    },
    privacy: {
      title: 'Privacy',
      paragraphs: [
        'There is no account, advertising or tracking. Saved places and settings stay on this phone.',
        'To find places and routes, Gilnoon sends its server only coordinates, the chosen entrance and the words you search for. The server does not keep them.',
      ],
    },
    data: {
      title: 'Data credits',
      paragraphs: [
        'Map, paths and places: © OpenStreetMap contributors, Open Database License (openstreetmap.org/\u200Bcopyright).',
        'Crosswalks, audible signals, elevators, toilets, bus stops and stations: Seoul Metropolitan Government (data.seoul.go.kr) and the Korean Public Data Portal (data.go.kr).',
        'District outlines: Statistics Korea SGIS (KOGL Type 1), edited by vuski/admdongkor (CC BY 4.0).',
      ],
    },
    licenses: {
      title: 'Licenses',
      paragraphs: [
        'Gilnoon and React Native: MIT License.',
        'Pretendard typeface, © Kil Hyung-jin: SIL Open Font License 1.1.',
        'Lucide icons: ISC License.',
        'MapLibre Native: BSD 2-Clause License.',
      ],
    },
  },
};
