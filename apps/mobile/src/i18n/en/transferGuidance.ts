export const instructions = {
  clue: [
    'In Clue’s settings, ask to download your data and note the password it shows.',
    'Download the ZIP from Clue’s email, and open it with that password in your Files app or on a computer.',
    'Choose measurements.json here. An older .cluedata backup works too.',
  ],
  flo: [
    'Ask Flo’s support for a copy of your data. The password comes in a separate email.',
    'Open the download with that password in your Files app or on a computer.',
    'Choose the file ending in .json here, not the .txt files.',
  ],
  apple_health: [
    'In the Health app, tap your picture, then Export All Health Data.',
    'Save the export to Files.',
    'Choose export.zip here. Only periods, spotting and symptoms are imported.',
  ],
  drip: ['In drip’s settings, export your data and save the file.', 'Choose that CSV file here.'],
  spreadsheet: [
    'For one row per period, name your columns Start date and End date.',
    'For one row per day, name them Date and Flow. Symptoms, Mood and Notes are optional.',
    'Save the sheet as CSV (in Excel, CSV UTF-8) and choose it here.',
  ],
  tidelle: [
    'In the other account, open Settings, then Import and export.',
    'Tap Everything and save the file.',
    'Choose that file here. Circle posts and share links stay with the other account.',
  ],
  unzip: [
    'Open the ZIP in your Files app or on a computer.',
    'Enter the password that Clue or Flo gave you.',
    'Come back and choose measurements.json for Clue, or the file ending in .json for Flo.',
  ],
} as const;

export const rejections = {
  unknown_format: {
    title: 'We don’t recognise this file',
    message:
      'Nothing was changed. Choose measurements.json from Clue, the .json file from Flo or Tidelle, export.zip from Apple Health, or a CSV file.',
  },
  missing_header: {
    title: 'We couldn’t find the columns',
    message:
      'A spreadsheet needs a row of headings, such as Start date and End date, or Date and Flow. From Flo, choose the .json file.',
  },
  no_records: {
    title: 'There’s nothing to import',
    message: 'This file has no periods or daily logs in it. Try exporting it again.',
  },
  damaged_file: {
    title: 'This file is damaged',
    message: 'It looks cut off or edited. Export or download it again, then choose the new copy.',
  },
  not_utf8: {
    title: 'We can’t read this file’s text',
    message:
      'If it’s a spreadsheet, save it as CSV UTF-8 and try again. Photos and PDFs can’t be imported.',
  },
  too_large: {
    title: 'This file is too large',
    message: 'Tidelle reads files up to 100 MB, and Apple Health exports up to 4 GB.',
  },
  newer_version: {
    title: 'Update Tidelle first',
    message: 'This file comes from a newer version of Tidelle. Update the app, then try again.',
  },
  workbook: {
    title: 'Save this as CSV first',
    message:
      'Open it in your spreadsheet app, save or export it as CSV UTF-8, and choose that copy.',
  },
  encrypted_archive: {
    title: 'This ZIP has a password',
    message: 'Unlock it first, and Tidelle can read the file inside.',
  },
  damaged_archive: {
    title: 'We couldn’t open this ZIP',
    message: 'Unzip it in your Files app and choose the file inside, such as export.xml.',
  },
  read_failed: {
    title: 'We couldn’t open this file',
    message: 'If it’s in a cloud drive, download it to this phone first, then try again.',
  },
} as const;

export const skipReasons = {
  invalid_record: 'Something in it is missing or can’t be read.',
  invalid_date: 'The date is missing or can’t be read.',
  future_date: 'This is in the future.',
  invalid_end: 'The last day doesn’t look right, so only the first day is kept.',
  overlapping_period: 'This period runs into another one.',
  pregnancy: 'Marked as a pregnancy. If a period started on this day, add it in the calendar.',
  unknown_flow: 'We don’t know this flow level. It’s kept as a period day without one.',
  unknown_mood: 'Tidelle has no matching mood.',
  extra_mood: 'A day holds one mood, so the first is kept.',
  extra_symptoms: 'Only the first 100 symptoms are kept.',
  truncated_symptom: 'This symptom is shortened to 40 characters.',
  truncated_note: 'The note is shortened to 500 characters.',
  existing_period: 'You already have this period.',
  existing_entry: 'You already logged this day.',
} as const;
