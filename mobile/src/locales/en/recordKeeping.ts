export const recordKeeping = {
  offTitle: 'Plan trips and log your catch',
  offText:
    'Record-keeping is off. Turn it on to save routes, boats and catches. Only you can see them, and turning it off again deletes nothing.',
  switchLabel: 'Keep my records',
  savedOnPhone: 'Saved on phone',
  rejected: 'Not accepted',
  rejection: {
    too_small:
      'Not accepted: “{{field}}” is too small or too short. It is still on this phone. Correct it and save again.',
    too_big:
      'Not accepted: “{{field}}” is too large or too long. It is still on this phone. Correct it and save again.',
    invalid_value: 'Not accepted: “{{field}}” is not valid. It is still on this phone. Correct it and save again.',
    unknownField: 'Not accepted. It is still on this phone. Check it and save again.'
  }
}
