export const trips = {
  title: 'Trip',
  newTrip: 'New trip',
  defaultName: 'Fishing trip',
  status: { planned: 'Planned', active: 'Active', completed: 'Completed', cancelled: 'Cancelled' },
  empty: {
    title: 'No trips yet',
    message: 'Plan a route to see its distance, the fishing zones on the way, and the wind and waves.'
  },
  notFound: {
    tripTitle: 'Trip not found',
    tripMessage: 'It was deleted, or is not on this phone yet.',
    zoneTitle: 'Fishing zone not found',
    zoneMessage: 'It was withdrawn, or is not on this phone yet. You can still plan your own route.'
  },
  figures: {
    atSea: 'At sea',
    route: 'Route',
    catch: 'Catch',
    hoursUnit: 'h',
    daysUnit: 'days'
  },
  backBy: 'Back by {{time}}',
  wasDueBack: 'Was due back {{time}}',
  fields: {
    name: 'Trip name',
    vesselId: 'Vessel',
    plannedStart: 'Leave',
    plannedEnd: 'Return',
    actualStart: 'Went out',
    actualEnd: 'Came back',
    waypoints: 'Route',
    notes: 'Notes',
    fuelLitres: 'Fuel used',
    expensesInr: 'Expenses',
    revenueInr: 'Sale value'
  },
  errors: {
    name: 'Enter a name of up to {{maxLength}} letters.',
    text: 'Use up to {{maxLength}} letters.',
    period: 'Return must be after you leave.',
    waypoints: 'Add at least {{minCount}} points to the route.',
    fuel: 'Enter a number from 0 to {{maxLitres}}.',
    amount: 'Enter an amount from ₹0 to {{maxAmount}}.'
  },
  details: 'Trip details',
  noVessel: 'No vessel',
  route: {
    total: '{{unit}} in total',
    addPoint: 'Add point',
    drawOnMap: 'Draw on the map',
    openMap: 'Open the full map',
    empty: 'No points yet. Draw the route on the map, or add each point by its position.',
    locked: 'The route can be changed only while a trip is planned.',
    full: 'A route can have up to {{maxCount}} points.',
    bearingOrigin: 'Each bearing and distance is from the point before.',
    start: 'Start',
    mapHint: 'Tap the map to add a point.',
    undo: 'Undo',
    clear: 'Remove all points',
    startAt: 'Start at {{name}}',
    backToStart: 'Back to start'
  },
  point: {
    title: 'Point {{number}}',
    label: 'Point name',
    positionHint: 'Type degrees, degrees and minutes, or degrees, minutes and seconds.',
    useLandingCentre: 'Use {{name}}',
    edit: 'Edit',
    moveUp: 'Move up',
    moveDown: 'Move down',
    remove: 'Remove',
    removeTitle: 'Remove this point?',
    removeMessage: '“{{name}}” will be taken off the route.'
  },
  forecast: {
    title: 'Worst wind and waves on the way',
    missing: 'There is no forecast for this route and time on this phone. The wind and waves are not known.',
    period_ended: 'The return time has passed. Change it to see the forecast.',
    period_reversed: 'Correct the return time to see the forecast.',
    beyond_range: 'The forecast covers only {{dayCount}} days. Check again closer to the day you leave.',
    routeIncomplete: 'Part of the route has no forecast. It may be worse there.',
    periodIncomplete: 'The forecast ends on {{time}}, before you return. It may be worse after that.',
    windIncomplete: 'The wind forecast is missing for some places or hours.',
    wavesIncomplete: 'The wave forecast is missing for some places or hours.',
    wavesMissing: 'There is no wave forecast for this trip.',
    offset: 'This uses a forecast for a place up to {{distance}} away.'
  },
  advisories: {
    regionWarnings: 'Warnings for this coast',
    alongRoute: 'Along the route',
    crossed: 'Crossed between points',
    zoneCount_one: '{{count}} fishing zone',
    zoneCount_other: '{{count}} fishing zones',
    none: 'No advisories at your points.',
    outdated: 'The advisories on this phone are more than a day old. There may be new ones.',
    notDownloaded: 'Advisories for some or all of this route are not on this phone yet.',
    endBeforeDeparture: 'Some of these end before you leave. Check again on the day.'
  },
  money: {
    profit: 'Profit',
    loss: 'Loss',
    litresUnit: 'litres',
    hint: 'Enter the expenses, with the cost of fuel, and the sale value to see your profit.'
  },
  catches: {
    title: 'Catches',
    add: 'Add catch',
    none: 'No catches logged on this trip.',
    showMore: 'Show more'
  },
  actions: {
    start: 'Start trip',
    end: 'End trip',
    repeat: 'Repeat trip',
    cancel: 'Cancel trip',
    delete: 'Delete trip'
  },
  confirm: {
    notNow: 'Not now',
    keep: 'Keep trip',
    endTitle: 'End this trip?',
    endMessage: 'You can still add catches, expenses and the sale value afterwards.',
    cancelTitle: 'Cancel this trip?',
    cancelMessage: 'It stays in your list as cancelled, and you can repeat it later.',
    deleteTitle: 'Delete this trip?',
    deleteActiveTitle: 'Delete the trip you are on?',
    deleteMessage: 'This cannot be undone. Its catches stay in your catch logs.',
    replaceTitle: 'Another trip is active',
    replaceMessage: '“{{name}}” has not ended. End it now and start this trip?',
    replace: 'End it and start'
  },
  deleted: 'This trip has been deleted. Save it to bring it back.'
}
