export interface Journey {
  id: string;
  title: string;
  startedAt: number;
  checkInHours: number;
  status: 'active' | 'closed';
  /** When it was created or last reopened. */
  openedAt: number;
}

export interface JourneyActivity extends Journey {
  lastEntryAt: number | null;
}

export interface JourneyEntry {
  id: string;
  journeyId: string;
  at: number;
  severity: number;
  note: string | null;
}
