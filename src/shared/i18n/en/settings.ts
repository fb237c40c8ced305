export const settings = {
  title: 'Settings',
  system: { label: 'System', description: 'Same as this phone' },
  theme: { title: 'Theme', light: 'Light', dark: 'Dark' },
  language: { title: 'Language', ownName: 'English' },
  textSize: {
    title: 'Calendar text size',
    label: 'Text size',
    preview: 'Preview of this week',
    hint: 'Codes and times grow as far as they fit in a day.',
  },
  about: {
    title: 'About and disclaimer',
    version: 'Version {{version}}',
    disclaimer: 'Disclaimer',
    data: 'Your data',
    privateTitle: 'Kept private',
    privateMessage: 'Notes, photos, absences and pay stay on this phone and in your backups.',
    sharedTitle: 'Seen by colleagues',
    sharedMessage: 'Your initials, your swap offers, and the holidays and rotations that you choose to share.',
  },
};
