export const records = {
  catchLogs: 'Catch logs',
  vessels: 'Vessels',
  logCatch: 'Log catch',
  addVessel: 'Add vessel',
  fishCount_one: '{{count}} fish',
  fishCount_other: '{{count}} fish',
  saveFailed: 'Could not save on this phone. Free some storage space and try again.',
  noCatches: {
    title: 'No catches yet',
    text: 'Log each haul to see your totals by day, month and fish. You need no signal for it.'
  },
  noVessels: {
    title: 'No vessels yet',
    text: 'Add your boat to choose it for a trip and keep its details at hand.'
  },
  download: {
    incomplete: 'Still downloading your records. Some may be missing from lists and totals.',
    failedTitle: 'Records not downloaded yet',
    failedText: 'Your saved records will appear when this phone can reach Chakara. You can add new ones now.'
  },
  notFound: {
    catches: 'Catch not found',
    vessels: 'Vessel not found',
    text: 'It was deleted, or has not reached this phone yet.',
    action: 'Open Records'
  },
  totals: {
    title: 'Catch totals',
    link: 'Totals',
    monthNames: [
      'January',
      'February',
      'March',
      'April',
      'May',
      'June',
      'July',
      'August',
      'September',
      'October',
      'November',
      'December'
    ],
    currentMonth: '{{month}} so far',
    monthAndYear: '{{month}} {{year}}',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    chartLabel: 'Catch by month',
    tripCount_one: '{{count}} trip',
    tripCount_other: '{{count}} trips',
    speciesCount_one: '{{count}} kind of fish',
    speciesCount_other: '{{count}} kinds of fish',
    dominantSpecies: 'Mostly {{species}}',
    onlySpecies: 'All {{species}}',
    noCatches: 'No catch logged',
    bySpecies: 'By fish in {{period}}'
  },
  catchEditor: {
    editTitle: 'Edit catch',
    save: 'Save catch',
    delete: 'Delete catch',
    deleteTitle: 'Delete this catch?',
    deleteText: 'It will be removed from your logs and totals. This cannot be undone.',
    species: 'Fish',
    otherSpecies: 'Other',
    speciesError: 'Choose a fish.',
    speciesNameError: 'Enter a fish name of at most {{max}} letters.',
    weight: 'Weight',
    weightError: 'Enter a weight above 0 kg, up to {{max}} kg.',
    count: 'Count',
    countError: 'Enter a whole number from 1 to {{max}}.',
    time: 'Time',
    timeError: 'Choose a time that has already passed.',
    trip: 'Trip',
    noTrip: 'No trip',
    notes: 'Notes',
    notesError: 'Use at most {{max}} letters.'
  },
  speciesPicker: {
    title: 'Choose a fish',
    search: 'Search, or type any name',
    freeText: 'Use “{{name}}”'
  },
  position: {
    label: 'Position',
    pickerTitle: 'Catch position',
    map: 'Map',
    remove: 'Remove position',
    useGps: 'Use GPS position',
    none: 'No position',
    noneHint: 'You can set it on the map.',
    fromGps: 'From GPS',
    fromGpsWithin: 'From GPS, within {{accuracy}}',
    saveHint: 'You can save without it.',
    deniedPrompt: 'Turn on location to fill in the position from GPS.'
  },
  vesselEditor: {
    editTitle: 'Edit vessel',
    save: 'Save vessel',
    delete: 'Delete vessel',
    deleteTitle: 'Delete this vessel?',
    deleteText: 'Its trips and catches stay in your records.',
    name: 'Vessel name',
    nameError: 'Enter a name of 1 to {{max}} letters.',
    registrationNo: 'Registration number',
    registrationNoError: 'Use at most {{max}} letters and digits.',
    length: 'Length',
    lengthError: 'Enter a length above 0 m, up to {{max}} m.',
    enginePower: 'Engine power',
    enginePowerError: 'Enter a power from 0 to {{max}} hp.',
    gearType: 'Gear type',
    crew: 'Number of crew',
    crewError: 'Enter a whole number from 0 to {{max}}.'
  },
  horsepower: 'hp',
  crewCount_one: '{{count}} crew',
  crewCount_other: '{{count}} crew',
  gearType: {
    gillnet: 'Gillnet',
    trawl: 'Trawl',
    line: 'Hook and line',
    purse_seine: 'Purse seine',
    trap: 'Trap',
    other: 'Other gear'
  }
}
