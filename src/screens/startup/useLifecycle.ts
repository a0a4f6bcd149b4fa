import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useOnResume } from '@/screens/shared/hooks/useOnResume';
import { clearUp, tick, wake } from '@/services/lifecycle/lifecycle.service';
import { useApp } from '@/stores/useApp';

/** Wakes the app once it has drawn and on every resume, and ticks its clock on the minute. */
export function useLifecycle(): void {
  const app = useApp();
  const [resumes, setResumes] = useState(0);
  useOnResume(() => setResumes(resumes + 1));

  useEffect(() => clearUp(app), [app]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick() {
      const untilNextMinute = millisecondsInMinute - (app.now() % millisecondsInMinute);
      timer = setTimeout(() => {
        tick(app);
        scheduleTick();
      }, untilNextMinute);
    }

    scheduleTick();
    void wake(app);
    return () => clearTimeout(timer);
  }, [app, resumes]);
}
