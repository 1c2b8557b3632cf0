export default {
  tagline: 'Walking directions by the clock.',
  reasons: {
    location: 'Your location shows what is nearby and guides each step.',
    hazards:
      'You hear mapped crosswalks and stairs ahead. Keep using your cane.',
    privacy: 'No account. Nothing about you is stored outside this phone.',
  },
  display: 'Text size and colors',
  displayTitle: 'Display',
  done: 'Done',
  continue: 'Continue',
  openSettings: 'Open system settings',
  openSettingsShort: 'Settings',
  granted: 'Location is on.',
  denied: {
    title: 'Location is off',
    body: 'Around and guidance need your location. Search and Settings still work.',
  },
  approximate: {
    title: 'Precise location is off',
    body: 'An approximate location can be a kilometer off. Turn on precise location for Gilnoon to use Around and guidance.',
  },
  services_off: {
    title: 'Location services are off',
    body: 'To use Around and guidance, turn on Location in the phone settings. On an iPhone it is under Privacy & Security.',
  },
};
