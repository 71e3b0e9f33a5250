export const records = {
  fishCount_one: '{{count}} fish',
  fishCount_other: '{{count}} fish'
}
