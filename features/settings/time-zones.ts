export interface TimeZoneOption {
  timeZone: string;
  label: string;
  description: string;
}

const AUSTRALIAN_TIME_ZONES: TimeZoneOption[] = [
  {
    timeZone: 'Australia/Sydney',
    label: 'Sydney and Canberra',
    description: 'Eastern time, with daylight saving',
  },
  {
    timeZone: 'Australia/Melbourne',
    label: 'Melbourne',
    description: 'Eastern time, with daylight saving',
  },
  {
    timeZone: 'Australia/Brisbane',
    label: 'Brisbane',
    description: 'Eastern time, no daylight saving',
  },
  { timeZone: 'Australia/Perth', label: 'Perth', description: 'Western time, no daylight saving' },
  {
    timeZone: 'Australia/Adelaide',
    label: 'Adelaide',
    description: 'Central time, with daylight saving',
  },
  {
    timeZone: 'Australia/Hobart',
    label: 'Hobart',
    description: 'Eastern time, with daylight saving',
  },
  {
    timeZone: 'Australia/Darwin',
    label: 'Darwin',
    description: 'Central time, no daylight saving',
  },
  {
    timeZone: 'Australia/Broken_Hill',
    label: 'Broken Hill',
    description: 'Central time, with daylight saving',
  },
  {
    timeZone: 'Australia/Lord_Howe',
    label: 'Lord Howe Island',
    description: 'Lord Howe time, with daylight saving',
  },
];

/** The operator's command accepts any IANA zone; an unlisted one is named by its city. */
export function getTimeZoneOption(timeZone: string): TimeZoneOption {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return (
    AUSTRALIAN_TIME_ZONES.find((option) => option.timeZone === timeZone) ?? {
      timeZone,
      label: city,
      description: 'Your current time zone',
    }
  );
}

export function listTimeZoneOptions(savedTimeZone: string): TimeZoneOption[] {
  return [...new Set([...AUSTRALIAN_TIME_ZONES, getTimeZoneOption(savedTimeZone)])];
}
