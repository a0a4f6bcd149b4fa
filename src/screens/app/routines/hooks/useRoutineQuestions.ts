import { useConfirm } from '@/components/overlays/confirm';
import { formatHour } from '@/lib/time/dateText';
import { useOpenSheet } from '@/screens/shared/hooks/useOpenSheet';
import { listStepsWithoutMember } from '@/services/routines/lineup.service';
import { getSharing, saveSharing } from '@/services/routines/sharing.service';
import { setDayStart } from '@/services/settings/settings.service';
import { useApp } from '@/stores/useApp';

const LATE_DAY_START_HOUR = 4;

/** What a routine may have to ask, each at most once. */
export function useRoutineQuestions() {
  const app = useApp();
  const openSheet = useOpenSheet();
  const confirm = useConfirm();

  /** Left unanswered, a shared step stays once a day. */
  async function askSharing(routineId: string) {
    const isUndecided = () => getSharing(app, routineId).isUndecided;
    if (isUndecided()) await openSheet('Sharing', { routineId });
    if (isUndecided()) saveSharing(app, routineId);
  }

  async function askMembers(routineOrListId: string) {
    for (const { routineId, itemId } of listStepsWithoutMember(app, routineOrListId)) {
      await openSheet('StepMember', { routineId, itemId });
    }
  }

  /** A run after midnight would count for the new day, whose own run would then skip its steps. */
  async function offerLateDay() {
    const { dayStartHour, hasOfferedLateDay } = app.settings.getState();
    const hour = new Date(app.now()).getHours();
    if (hasOfferedLateDay || hour < dayStartHour || hour >= LATE_DAY_START_HOUR) return;

    app.settings.setState({ hasOfferedLateDay: true });
    const start = formatHour(LATE_DAY_START_HOUR, app.status.getState().uses24h);
    const isWanted = await confirm({
      title: 'Still yesterday for you?',
      message: `If your day starts at ${start}, this run counts for yesterday, and today starts fresh. You can change that in Settings.`,
      confirmLabel: `Start my day at ${start}`,
      cancelLabel: 'No, it’s today',
      isHarmless: true,
    });
    if (isWanted) setDayStart(app, LATE_DAY_START_HOUR);
  }

  return { askSharing, askMembers, offerLateDay };
}
