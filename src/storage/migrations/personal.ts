import type { Migrations } from '../database';

/** The personal database holds what the user entered. Backups contain it. */
export const PERSONAL_MIGRATIONS: Migrations = [
  [
    `CREATE TABLE schedule_versions (
      scheduleId TEXT NOT NULL,
      version INTEGER NOT NULL,
      validFrom TEXT NOT NULL,
      weekCount INTEGER NOT NULL,
      weekStartsOn TEXT NOT NULL,
      templates TEXT NOT NULL,
      PRIMARY KEY (scheduleId, version)
    )`,
    `CREATE TABLE schedule_assignments (
      id TEXT PRIMARY KEY,
      scheduleId TEXT NOT NULL,
      scheduleName TEXT NOT NULL,
      validFrom TEXT NOT NULL UNIQUE,
      anchorDate TEXT NOT NULL,
      anchorWeekIndex INTEGER NOT NULL,
      anchorVersion INTEGER NOT NULL
    )`,
    `CREATE TABLE day_overrides (
      date TEXT PRIMARY KEY,
      rotation TEXT NOT NULL,
      reason TEXT NOT NULL,
      swapId TEXT,
      createdAt INTEGER NOT NULL
    )`,
    `CREATE TABLE swap_conflicts (
      date TEXT PRIMARY KEY,
      rotation TEXT NOT NULL,
      reason TEXT NOT NULL,
      swapId TEXT,
      createdAt INTEGER NOT NULL
    )`,
    `CREATE TABLE absences (
      id TEXT PRIMARY KEY,
      startDate TEXT NOT NULL,
      endDate TEXT NOT NULL,
      code TEXT NOT NULL,
      label TEXT NOT NULL,
      minutes INTEGER
    )`,
    `CREATE TABLE holidays (
      id TEXT PRIMARY KEY,
      startDate TEXT NOT NULL,
      endDate TEXT NOT NULL,
      status TEXT NOT NULL,
      sharedWithDepot INTEGER NOT NULL,
      revision TEXT NOT NULL
    )`,
    `CREATE TABLE day_notes (
      id TEXT PRIMARY KEY,
      date TEXT NOT NULL,
      kind TEXT NOT NULL,
      text TEXT NOT NULL,
      updatedAt INTEGER NOT NULL
    )`,
    'CREATE INDEX day_notes_date ON day_notes (date)',
    `CREATE TABLE photos (
      id TEXT PRIMARY KEY,
      date TEXT NOT NULL,
      fileName TEXT NOT NULL,
      caption TEXT NOT NULL,
      createdAt INTEGER NOT NULL
    )`,
    'CREATE INDEX photos_date ON photos (date)',
    'CREATE TABLE tags (id TEXT PRIMARY KEY, name TEXT NOT NULL, color TEXT NOT NULL)',
    'CREATE TABLE day_tags (date TEXT NOT NULL, tagId TEXT NOT NULL, PRIMARY KEY (date, tagId))',
    `CREATE TABLE accounting_entries (
      id TEXT PRIMARY KEY,
      date TEXT NOT NULL,
      type TEXT NOT NULL,
      amount INTEGER NOT NULL,
      minutes INTEGER,
      label TEXT NOT NULL,
      isTaxable INTEGER NOT NULL
    )`,
    `CREATE TABLE pay_rules (
      validFrom TEXT PRIMARY KEY,
      nightStart TEXT NOT NULL,
      nightEnd TEXT NOT NULL,
      dailyMinutes INTEGER NOT NULL,
      allowances TEXT NOT NULL,
      withholdingBasisPoints INTEGER NOT NULL
    )`,
    'CREATE TABLE payslip_checks (month TEXT PRIMARY KEY, paidAmounts TEXT NOT NULL, checkedAt INTEGER NOT NULL)',
    'CREATE TABLE alarm_settings (date TEXT PRIMARY KEY, isEnabled INTEGER NOT NULL, leadMinutes INTEGER)',
    'CREATE TABLE properties (name TEXT PRIMARY KEY, value TEXT NOT NULL)',
  ],
];
