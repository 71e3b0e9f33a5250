export const chart = {
  label: 'Sea chart',
  scale: 'Scale: {{distance}}',
  attribution: '© OpenStreetMap · Not for navigation',
  error: 'The chart could not be opened.'
}
