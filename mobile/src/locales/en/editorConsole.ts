export const editorConsole = {
  title: 'Editor console',
  publish: 'Publish',
  withdraw: 'Withdraw',
  status: { draft: 'Draft', published: 'Published', withdrawn: 'Withdrawn' },
  notAllowedMessage: 'Only advisory editors can open this. Ask the Chakara team if you need it.',
  offline: { title: 'No signal', message: 'The editor console needs a signal. Try again when you have one.' },
  loadFailed: 'Could not load the advisories',
  notFound: { title: 'Advisory not found', message: 'Another editor may have published or withdrawn it.' },
  list: {
    new: 'New',
    status: 'Status',
    tabs: { draft: 'Drafts', published: 'Published', withdrawn: 'Withdrawn' },
    allRegions: 'All regions',
    allTypes: 'All types',
    count: {
      draft_one: '{{count}} draft',
      draft_other: '{{count}} drafts',
      published_one: '{{count}} published',
      published_other: '{{count}} published',
      withdrawn_one: '{{count}} withdrawn',
      withdrawn_other: '{{count}} withdrawn'
    },
    selectAll: 'Select all {{total}}',
    selectRegion: 'Select all',
    clearRegion: 'Clear',
    regionSelection: 'Select all in {{region}}',
    source: 'Source: {{agencies}}',
    expiredExcluded_one: '{{count}} expired is left out',
    expiredExcluded_other: '{{count}} expired are left out',
    expired: 'Expired',
    edit: 'Edit {{title}}',
    seeMap: 'See on map',
    seeList: 'See list',
    publishSelection: 'Publish {{total}}',
    withdrawSelection: 'Withdraw {{total}}',
    tooMany: 'Select at most {{limit}} at a time. Go region by region.',
    empty: {
      draft: { title: 'No drafts to review', message: 'Zones that the Chakara team loads appear here.' },
      published: { title: 'Nothing is published', message: 'Publish a draft, and fishers will see it.' },
      withdrawn: { title: 'Nothing is withdrawn', message: 'What you withdraw appears here, ready to publish again.' },
      filtered: { title: 'Nothing matches', message: 'Try another region or type.' }
    },
    showAll: 'Show all'
  },
  preview: {
    count_one: '{{count}} advisory on the map',
    count_other: '{{count}} advisories on the map',
    hint: 'Tap one to check it.',
    regionWide_one: '{{count}} more covers a whole region and is not drawn.',
    regionWide_other: '{{count}} more cover a whole region and are not drawn.'
  },
  publication: {
    title_one: 'Publish {{count}} advisory?',
    title_other: 'Publish {{count}} advisories?',
    regionCount_one: '{{count}} region',
    regionCount_other: '{{count}} regions',
    alertHint: 'Fishing zones, high blooms and warnings also send an alert.',
    confirm: 'Publish now',
    superseded: {
      earlier_zones_one: 'Withdraw {{count}} zone from an earlier day',
      earlier_zones_other: 'Withdraw {{count}} zones from earlier days',
      cloud_cover_one: 'Withdraw {{count}} cloud cover notice',
      cloud_cover_other: 'Withdraw {{count}} cloud cover notices',
      fishing_ban_one: 'Withdraw {{count}} fishing ban notice',
      fishing_ban_other: 'Withdraw {{count}} fishing ban notices'
    },
    supersededHint: {
      earlier_zones: 'Two days are then not counted together.',
      cloud_cover: 'Fishers are being told that there are no zones.',
      fishing_ban: 'Tick this only if the ban is over.'
    },
    mixedDays: 'Fishers will see zones from more than one day together.',
    expired_one: '{{count}} advisory has expired. Fishers will not see it as active.',
    expired_other: '{{count}} advisories have expired. Fishers will not see them as active.'
  },
  withdrawal: {
    title_one: 'Withdraw {{count}} advisory?',
    title_other: 'Withdraw {{count}} advisories?',
    message: 'Fishers stop seeing a withdrawn advisory when their phone next has a signal.',
    draftMessage: 'A withdrawn draft leaves this list. Fishers never see it.'
  },
  result: {
    saved: 'Advisory saved.',
    published_one: '{{count}} advisory published.',
    published_other: '{{count}} advisories published.',
    withdrawn_one: '{{count}} advisory withdrawn.',
    withdrawn_other: '{{count}} advisories withdrawn.'
  },
  form: {
    newTitle: 'New advisory',
    editTitle: 'Edit advisory',
    publishedHint: 'This is published. Fishers get your changes when you save.',
    type: 'Type',
    title: 'Title',
    titleError: 'Enter a title of up to {{limit}} letters.',
    body: 'Text',
    bodyError: 'Keep the text within {{limit}} letters.',
    sourceAgency: 'Source agency',
    sourceAgencyError: 'Enter who issued this, in up to {{limit}} letters.',
    validFrom: 'Valid from',
    validTo: 'Valid to',
    validityError: 'The end must be after the start.',
    depth: 'Depth',
    depthError: 'Enter a depth above 0 m, up to 11000 m.',
    severity: 'Severity',
    currentSpeed: 'Speed',
    currentSpeedError: 'Enter a speed from 0 to 15 knots.',
    currentDirection: 'Flows towards',
    currentDirectionError: 'Enter a direction from 0° to 360°.',
    reason: 'Reason',
    saveDraft: 'Save draft'
  },
  geometry: {
    label: 'Place on the map',
    add: 'Draw or type the place',
    edit: 'Change the place',
    remove: 'Remove the place',
    required: 'Draw or type where this is.',
    regionWideHint: 'Without a place, it covers the whole region.',
    farFromRegion: 'This place is far from {{region}}. Is the region right?',
    shape: 'Shape',
    types: { Point: 'Point', LineString: 'Line', Polygon: 'Area' },
    hints: {
      Point: 'Tap the map to set the point.',
      LineString: 'Tap along the line, from one end to the other.',
      Polygon: 'Tap each corner in turn, around the area.'
    },
    vertex: 'Point {{number}}',
    vertexCount_one: '{{count}} point',
    vertexCount_other: '{{count}} points',
    moveVertex: 'Move point {{number}}: {{position}}',
    removeVertex: 'Remove point {{number}}',
    typeVertex: 'Type a point',
    undo: 'Undo',
    clear: 'Remove all points',
    confirm: 'Use this place',
    error: {
      too_few_vertices_one: 'Add at least {{count}} point.',
      too_few_vertices_other: 'Add at least {{count}} points.',
      too_many_vertices: 'There are too many points. Keep fewer than {{limit}}.',
      outside_chart: 'A point is outside the chart. Move or remove it.',
      self_crossing: 'The edges cross each other. Undo or move a point.'
    }
  }
}
