export const queue = {
  title: 'Farmers’ queue',
  farmers: 'Farmers',
  number: 'Number',
  typeNumber: 'Type the farmer’s number',
  unknownNumber: 'No farmer has this number',
  findFarmer: 'Find a farmer',
  alreadyRecorded: 'Already {{litres}}',
  usually: 'Usually {{value}}',
  saved: 'Saved for {{name}}',
  pending: 'Not come yet',
  allRecorded: 'Every farmer has come.',
  latestEntries: 'Latest entries',
  empty: {
    title: 'No farmers yet',
    message: 'Add each farmer as a seller. Then take their milk here by their number.',
    action: 'Add a farmer',
  },
};
