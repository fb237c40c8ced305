export const widgets = {
  ends: 'Ends {{time}}',
  endsNextDay: 'Ends {{time}} next day',
  noService: 'No service',
  noSchedule: { headline: 'No schedule', footer: 'Choose a schedule to see your service' },
  signedOut: { headline: 'Sign in', footer: 'Open Turnout to see your service' },
  outOfDate: { headline: 'Out of date', footer: 'Open Turnout to load the next days' },
};
