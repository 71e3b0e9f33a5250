export const help = {
  title: 'Help',
  position: 'Your position. Read it out on the radio.',
  radioTitle: 'VHF channel {{channel}}',
  radioText:
    'If life is in danger, say “Mayday” three times on the radio. Then say your boat’s name, your position, what is wrong and how many people are on board.',
  vessel: 'Vessel',
  registration: 'Registration number',
  crew: 'Crew',
  coastGuard: 'Coast Guard',
  coastalPolice: 'Coastal police',
  call: 'Call {{name}}, {{number}}',
  diallerFailed: 'Could not open the phone app. Dial {{number}} yourself.',
  sendsNothing: 'This app sends nothing by itself. You must call.',
  needsSignal: 'A phone call needs a mobile signal.'
}
