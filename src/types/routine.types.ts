export interface RoutineMember {
  routineId: string;
  itemId: string;
  /** For a list, the member that the routine logs. */
  memberId: string | null;
  sortOrder: number;
  /** Null for the steps that the routine began with. */
  addedAt: number | null;
}
