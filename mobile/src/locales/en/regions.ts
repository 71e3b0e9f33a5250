export const regions = {
  gujarat: 'Gujarat',
  maharashtra: 'Maharashtra',
  goa: 'Goa',
  karnataka: 'Karnataka',
  kerala: 'Kerala',
  'south-tamil-nadu': 'South Tamil Nadu',
  'north-tamil-nadu': 'North Tamil Nadu',
  'south-andhra-pradesh': 'South Andhra Pradesh',
  'north-andhra-pradesh': 'North Andhra Pradesh',
  odisha: 'Odisha',
  'west-bengal': 'West Bengal',
  andaman: 'Andaman',
  nicobar: 'Nicobar',
  lakshadweep: 'Lakshadweep'
}
